import { PhonePaymentEntry } from '../payment';
import { BundleStep } from './components/BundleStep';

export function BundlesScreen() {
  return (
    <PhonePaymentEntry
      type="bundle"
      renderAmountStep={(step) => <BundleStep {...step} />}
    />
  );
}
