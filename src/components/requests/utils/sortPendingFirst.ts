import type { PaymentRequest } from '../../../api';

/** Moves the pending requests to the top, and otherwise keeps the order. */
export function sortPendingFirst(requests: readonly PaymentRequest[]) {
  return [
    ...requests.filter(({ status }) => status === 'pending'),
    ...requests.filter(({ status }) => status !== 'pending'),
  ];
}
