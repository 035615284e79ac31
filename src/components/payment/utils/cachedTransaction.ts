import {
  api,
  type Home,
  type SavedRecipientList,
  type Transaction,
  type TransactionPage,
  type TransactionStatus,
} from '../../../api';
import type { RootState } from '../../../store';

/** The fields in which a cached response lists transactions. */
type TransactionLists = Partial<Home & SavedRecipientList> & {
  pages?: Partial<TransactionPage>[];
};

interface CachedTransaction {
  transaction?: Transaction;
  fetchedAtMs?: number;
}

/** A status only moves to a higher rank, so that copy is the newer one. */
const STATUS_RANKS: Record<TransactionStatus, number> = {
  pending: 0,
  success: 1,
  failed: 1,
  reversed: 2,
};

function listTransactions(lists: TransactionLists) {
  return [
    lists.lastElectricityPurchase,
    ...(lists.recentTransactions ?? []),
    ...(lists.savedRecipients ?? []).map((saved) => saved.lastPurchase),
    ...(lists.pages ?? []).flatMap((page) => page.items ?? []),
  ];
}

/**
 * Finds the newest copy of a transaction: its own response, or a row of Home,
 * History or a saved meter.
 */
export function selectCachedTransaction(
  state: RootState,
  id: string
): CachedTransaction {
  const response = api.endpoints.getTransaction.select({ id })(state);
  let newest: CachedTransaction = {
    transaction: response.data,
    fetchedAtMs: response.fulfilledTimeStamp,
  };
  for (const query of Object.values(state.api.queries)) {
    const transaction = listTransactions(query?.data ?? {}).find(
      (listed) => listed?.id === id
    );
    const newestRank = newest.transaction
      ? STATUS_RANKS[newest.transaction.status]
      : -1;
    if (transaction && STATUS_RANKS[transaction.status] > newestRank) {
      newest = { transaction, fetchedAtMs: query?.fulfilledTimeStamp };
    }
  }
  return newest;
}
