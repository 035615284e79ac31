import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api';
import { selectIsBalanceHidden, useAppSelector } from '../../store';
import { AmountText } from './AmountText';
import { getDisplayStatus } from './getDisplayStatus';
import { StatusBadge, statusColors } from './StatusBadge';

interface TransactionAmountProps {
  transaction: Transaction;
}

/** The end of a transaction's row: its signed total, and any unusual status. */
export function TransactionAmount({ transaction }: TransactionAmountProps) {
  const { t } = useTranslation();
  const isHidden = useAppSelector(selectIsBalanceHidden);
  const { status, direction, amount, fee } = transaction;
  const isCredit = direction === 'in';
  const displayStatus = getDisplayStatus(transaction);

  return (
    <>
      <AmountText
        amount={isCredit ? amount : amount + fee}
        sign={isCredit ? 'credit' : 'debit'}
        isVoid={status === 'failed'}
        isHidden={isHidden}
      />
      {status !== 'success' && (
        <StatusBadge
          label={t(`common.status.${displayStatus}`)}
          color={statusColors[displayStatus]}
        />
      )}
    </>
  );
}
