export { AmountEntry } from './components/AmountEntry';
export { CodePaymentEntry } from './components/CodePaymentEntry';
export { CheckingScreen } from './CheckingScreen';
export { AmountStep } from './components/AmountStep';
export { MAX_NOTE_LENGTH } from './components/NoteButton';
export { OutcomeScreen } from './components/OutcomeScreen';
export { PaymentEntry } from './components/PaymentEntry';
export {
  PhoneFields,
  resolvePhone,
  type PhoneValues,
} from './components/PhoneFields';
export { PhonePaymentEntry } from './components/PhonePaymentEntry';
export { QuoteSummary } from './components/QuoteSummary';
export { QuoteWarning } from './components/QuoteWarning';
export { Receipt } from './components/Receipt';
export { RecipientCard } from './components/RecipientCard';
export { ReferenceText } from './components/ReferenceText';
export { StatusMessage } from './components/StatusMessage';
export { useAmountInput } from './hooks/useAmountInput';
export { NotPaidOutcome } from './NotPaidScreen';
export { useTransaction } from './hooks/useTransaction';
export { useCatalog } from './hooks/useCatalog';
export { renderPaymentLayout } from './PaymentProvider';
export { paymentScreens, type PaymentParamList } from './screens';
export type { EntryOverrides, EntryStep, PaymentDraft } from './types';
export { useHasStoredPaymentKey } from './hooks/useHasStoredPaymentKey';
