import type { PaymentType } from '../../../api';
import type { KeyValueStorage } from '../../../services';

const ITEM_NAME = 'guestPurchases';
const MAX_PURCHASE_COUNT = 10;

export interface StoredPurchase {
  /** The idempotency key, which also reads the result. */
  key: string;
  type: PaymentType;
  account: string;
  amount: number;
  createdAt: string;
  /** The guest has closed its final result. */
  isDismissed: boolean;
  /** Known once it is dismissed. */
  hasFailed?: boolean;
}

export type PurchaseStore = ReturnType<typeof createPurchaseStore>;

/** Holds the newest guest purchases of this phone, across restarts. */
export function createPurchaseStore(storage: KeyValueStorage) {
  async function listPurchases(): Promise<StoredPurchase[]> {
    return JSON.parse((await storage.getItem(ITEM_NAME)) ?? '[]');
  }

  async function updatePurchases(
    update: (purchases: StoredPurchase[]) => StoredPurchase[]
  ) {
    const purchases = update(await listPurchases());
    await storage.setItem(ITEM_NAME, JSON.stringify(purchases));
  }

  // A failed removal or dismissal only shows the purchase's result again.
  const ignoreError = () => undefined;

  return {
    listPurchases,
    addPurchase: (purchase: StoredPurchase) =>
      updatePurchases((purchases) =>
        [purchase, ...purchases].slice(0, MAX_PURCHASE_COUNT)
      ),
    removePurchase: (key: string) =>
      updatePurchases((purchases) =>
        purchases.filter((purchase) => purchase.key !== key)
      ).catch(ignoreError),
    dismissPurchase: (key: string, hasFailed: boolean) =>
      updatePurchases((purchases) =>
        purchases.map((purchase) =>
          purchase.key === key
            ? { ...purchase, isDismissed: true, hasFailed }
            : purchase
        )
      ).catch(ignoreError),
  };
}
