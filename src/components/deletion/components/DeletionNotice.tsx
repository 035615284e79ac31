import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../navigation/stack';
import { selectUser, useAppSelector } from '../../../store';
import { formatDate } from '../../../utils';
import { Notice, useLanguage } from '../../common';

/** Shown while a deletion request can be cancelled. */
export function DeletionNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const dueAt = useAppSelector((state) => selectUser(state)?.deletionDueAt);

  return dueAt ? (
    <Notice
      tone="warning"
      message={t('deletion.notice', { date: formatDate(dueAt, language) })}
      action={{
        label: t('deletion.review'),
        onPress: () => navigation.navigate('Deletion'),
      }}
    />
  ) : null;
}
