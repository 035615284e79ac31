export { PaymentEntry } from './components/PaymentEntry';
export { PhonePaymentEntry } from './components/PhonePaymentEntry';
export { renderPaymentLayout } from './PaymentProvider';
export { paymentScreens, type PaymentParamList } from './screens';
export type { PaymentDraft } from './types';
