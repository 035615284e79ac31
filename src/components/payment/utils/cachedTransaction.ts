import type {
  Home,
  SavedRecipientList,
  Transaction,
  TransactionPage,
} from '../../../api';
import type { RootState } from '../../../store';

/** The fields in which a cached response lists transactions. */
type TransactionLists = Partial<Home & SavedRecipientList> & {
  pages?: Partial<TransactionPage>[];
};

/** Finds a transaction in the cached responses of Home, History and saved meters. */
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
        ...(lists.savedRecipients ?? []).map((saved) => saved.lastPurchase),
        ...(lists.pages ?? []).flatMap((page) => page.items ?? []),
      ];
    })
    .filter((transaction) => transaction?.id === transactionId);
  return matches.find((match) => match?.status !== 'pending') ?? matches[0];
}
