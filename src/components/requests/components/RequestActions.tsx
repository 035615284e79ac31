import type { PaymentRequest } from '../../../api';
import { CancelButton } from './CancelButton';
import { PayerActions } from './PayerActions';

/** The buttons for the user's role. A request that has an answer has none. */
export function RequestActions({ request }: { request: PaymentRequest }) {
  const { id, role, status } = request;

  if (role === 'requester') {
    return status === 'pending' ? <CancelButton requestId={id} /> : null;
  }
  return status === 'pending' || status === 'expired' ? (
    <PayerActions request={request} />
  ) : null;
}
