import type { PaymentDetails } from '../../../api';
import type { StoredPurchase } from './purchaseStore';

const DUPLICATE_WINDOW_MS = 5 * 60_000;

/** The server has no history of a guest, so the phone's purchases are compared. */
export function hasDuplicatePurchase(
  purchases: readonly StoredPurchase[],
  { target, amount }: PaymentDetails
): boolean {
  return purchases.some(
    (purchase) =>
      !purchase.hasFailed &&
      purchase.account === target.account &&
      purchase.amount === amount &&
      Date.now() - Date.parse(purchase.createdAt) <= DUPLICATE_WINDOW_MS
  );
}
