import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { AmountRow, CounterpartyBadge, TransactionAmount } from '../../common';
import { getRowLabels } from '../utils/rowLabels';

interface TransactionRowProps {
  transaction: Transaction;
  /** The time or the day, depending on the list's headings. */
  timeLabel: string;
}

function TransactionRowView({ transaction, timeLabel }: TransactionRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, type, counterpartyName } = transaction;
  const { title, detail } = getRowLabels(transaction, t);

  return (
    <AmountRow
      title={title}
      subtitle={`${detail} · ${timeLabel}`}
      leading={<CounterpartyBadge type={type} name={counterpartyName} />}
      trailing={<TransactionAmount transaction={transaction} />}
      onPress={() => navigation.navigate('Result', { transactionId: id })}
      testID="transaction-row"
    />
  );
}

// Compared by value: a new first row gives every other row a new object.
export const TransactionRow = memo(
  TransactionRowView,
  (previous, next) => copyWithStructuralSharing(previous, next) === previous
);
