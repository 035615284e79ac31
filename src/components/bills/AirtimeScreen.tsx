import { PhonePaymentEntry, type EntryOverrides } from '../payment';

const QUICK_AMOUNTS = [500, 1_000, 2_000, 5_000];

export function AirtimeScreen() {
  return <AirtimeEntry />;
}

export function AirtimeEntry(overrides: EntryOverrides) {
  return (
    <PhonePaymentEntry
      {...overrides}
      type="airtime"
      quickAmounts={QUICK_AMOUNTS}
    />
  );
}
