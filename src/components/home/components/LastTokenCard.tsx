import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import {
  Card,
  formatAccount,
  IconBadge,
  ListRow,
  transactionIcons,
} from '../../common';

interface LastTokenCardProps {
  purchase: Transaction;
  timeLabel: string;
}

function LastTokenCardView({ purchase, timeLabel }: LastTokenCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const meter =
    purchase.nickname ?? formatAccount(purchase.type, purchase.counterparty);

  return (
    <Card>
      <ListRow
        title={t('home.lastToken')}
        subtitle={`${meter} · ${timeLabel}`}
        leading={<IconBadge {...transactionIcons.electricity} size={36} />}
        hasChevron
        onPress={() =>
          navigation.navigate('Result', { transactionId: purchase.id })
        }
      />
    </Card>
  );
}

export const LastTokenCard = memo(LastTokenCardView);
