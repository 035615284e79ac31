import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../navigation/stack';
import { selectUser, useAppSelector } from '../../../store';
import { Notice, useLanguage } from '../../common';
import { formatUnbrokenDate } from '../utils/date';

/** Shown while a deletion request can be cancelled. */
export function DeletionNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const dueAt = useAppSelector((state) => selectUser(state)?.deletionDueAt);

  return dueAt ? (
    <Notice
      tone="warning"
      message={t('deletion.notice', {
        date: formatUnbrokenDate(dueAt, language),
      })}
      action={{
        label: t('deletion.review'),
        onPress: () => navigation.navigate('Deletion'),
      }}
    />
  ) : null;
}
