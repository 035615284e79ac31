import { PaymentEntry } from '../payment';
import { TransferFields } from './components/TransferFields';
import { createTransferDetails, INITIAL_VALUES } from './utils/transferValues';

const QUICK_AMOUNTS = [1_000, 5_000, 10_000, 20_000];

export function SendScreen() {
  return (
    <PaymentEntry
      type="transfer"
      initialValues={INITIAL_VALUES}
      createDetails={createTransferDetails}
      requiresLookup
      allowsNote
      quickAmounts={QUICK_AMOUNTS}
    >
      <TransferFields />
    </PaymentEntry>
  );
}
