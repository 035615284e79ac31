import type {
  LookupRecipientApiArg,
  PaymentDetails,
  Recipient,
} from '../../api';

/** What an entry form produces: a payment without its amount. */
export interface PaymentDraft {
  details: Omit<PaymentDetails, 'amount'>;
  recipientName?: string;
}

/** What the step after the recipient's form receives. */
export interface EntryStep {
  title: string;
  onBack: () => void;
  draft: PaymentDraft;
  onChangeRecipient: () => void;
}

/** Replaces the parts of an entry that need an account. */
export interface EntryOverrides {
  lookupRecipient?: (
    arg: LookupRecipientApiArg
  ) => Promise<{ data?: Recipient; error?: unknown }>;
  /** Receives the complete payment, in place of Confirm. */
  onContinue?: (payment: PaymentDraft & { details: PaymentDetails }) => void;
}
