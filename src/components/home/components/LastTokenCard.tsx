import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { formatRecentTime } from '../../../utils';
import {
  Card,
  formatAccount,
  IconBadge,
  ListRow,
  transactionIcons,
  useLanguage,
} from '../../common';

interface LastTokenCardProps {
  purchase: Transaction;
}

export function LastTokenCard({ purchase }: LastTokenCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const meter =
    purchase.nickname ?? formatAccount(purchase.type, purchase.counterparty);

  return (
    <Card>
      <ListRow
        title={t('home.lastToken')}
        subtitle={`${meter} · ${formatRecentTime(purchase.createdAt, language)}`}
        leading={<IconBadge {...transactionIcons.electricity} size={36} />}
        hasChevron
        onPress={() =>
          navigation.navigate('Result', { transactionId: purchase.id })
        }
      />
    </Card>
  );
}
