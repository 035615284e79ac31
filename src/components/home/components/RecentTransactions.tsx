import type { Transaction } from '../../../api';
import { formatRecentTime } from '../../../utils';
import { useLanguage } from '../../common';
import { NoTransactions, TransactionRow } from '../../history';

interface RecentTransactionsProps {
  transactions: readonly Transaction[];
}

export function RecentTransactions({ transactions }: RecentTransactionsProps) {
  const language = useLanguage();

  if (transactions.length === 0) {
    return <NoTransactions />;
  }
  return transactions.map((transaction) => (
    <TransactionRow
      key={transaction.id}
      transaction={transaction}
      timeLabel={formatRecentTime(transaction.createdAt, language)}
    />
  ));
}
