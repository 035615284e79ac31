import type { Transaction } from '../../api';

/** A cash-out that ends without a withdrawal has the status `failed` in the API. */
export function getDisplayStatus({
  type,
  status,
  failureReason,
}: Pick<Transaction, 'type' | 'status' | 'failureReason'>) {
  if (type === 'cashout' && status === 'failed') {
    return failureReason === 'cashout_expired' ? 'expired' : 'cancelled';
  }
  return status;
}
