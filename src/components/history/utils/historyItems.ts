import type { Transaction } from '../../../api';
import { getDayKey } from '../../../utils';

export interface HistoryItem {
  key: string;
  /** A heading names the day of its transaction, the first of that day. */
  type: 'heading' | 'transaction';
  transaction: Transaction;
}

/** Inserts a heading before the first transaction of each Kigali day. */
export function createHistoryItems(
  transactions: readonly Transaction[]
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDayKey: string | undefined;
  for (const transaction of transactions) {
    const dayKey = getDayKey(transaction.createdAt);
    if (dayKey !== previousDayKey) {
      items.push({ key: dayKey, type: 'heading', transaction });
      previousDayKey = dayKey;
    }
    items.push({ key: transaction.id, type: 'transaction', transaction });
  }
  return items;
}
