import type { PaymentDetails } from '../../api';

/** What an entry form produces: a payment without its amount. */
export interface PaymentDraft {
  details: Omit<PaymentDetails, 'amount'>;
  recipientName?: string;
}
