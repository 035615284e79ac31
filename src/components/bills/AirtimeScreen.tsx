import { PhonePaymentEntry } from '../payment';

const QUICK_AMOUNTS = [500, 1_000, 2_000, 5_000];

export function AirtimeScreen() {
  return <PhonePaymentEntry type="airtime" quickAmounts={QUICK_AMOUNTS} />;
}
