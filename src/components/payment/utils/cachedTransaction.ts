import type { Home, Transaction, TransactionPage } from '../../../api';
import type { RootState } from '../../../store';

/** The fields in which a cached response lists transactions. */
type TransactionLists = Partial<Home> & { pages?: Partial<TransactionPage>[] };

/** Finds a transaction in the cached responses of Home and History. */
export function selectListedTransaction(
  state: RootState,
  transactionId: string
): Transaction | undefined {
  const matches = Object.values(state.api.queries)
    .flatMap((query) => {
      const lists = (query?.data ?? {}) as TransactionLists;
      return [
        lists.lastElectricityPurchase,
        ...(lists.recentTransactions ?? []),
        ...(lists.pages ?? []).flatMap((page) => page.items ?? []),
      ];
    })
    .filter((transaction) => transaction?.id === transactionId);
  return matches.find((match) => match?.status !== 'pending') ?? matches[0];
}
