import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { selectIsBalanceHidden, useAppSelector } from '../../../store';
import {
  AmountText,
  formatAccount,
  IconBadge,
  ListRow,
  StatusBadge,
  statusColors,
  transactionIcons,
} from '../../common';

interface TransactionRowProps {
  transaction: Transaction;
  /** The time or the day, depending on the list's headings. */
  timeLabel: string;
}

function TransactionRowView({ transaction, timeLabel }: TransactionRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isHidden = useAppSelector(selectIsBalanceHidden);
  const { id, type, status, direction, counterparty, amount, fee } =
    transaction;
  const isCredit = direction === 'in';

  return (
    <ListRow
      title={t(`history.types.${type}`)}
      subtitle={`${formatAccount(type, counterparty)} · ${timeLabel}`}
      leading={<IconBadge {...transactionIcons[type]} />}
      trailing={
        <>
          <AmountText
            amount={isCredit ? amount : amount + fee}
            sign={isCredit ? 'credit' : 'debit'}
            isVoid={status === 'failed'}
            isHidden={isHidden}
          />
          {status !== 'success' && (
            <StatusBadge
              label={t(`common.status.${status}`)}
              color={statusColors[status]}
            />
          )}
        </>
      }
      onPress={() => navigation.navigate('Result', { transactionId: id })}
      testID="transaction-row"
    />
  );
}

export const TransactionRow = memo(TransactionRowView);
