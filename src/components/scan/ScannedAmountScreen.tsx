import type { RootScreenProps } from '../../navigation/stack';
import { AmountEntry } from '../payment';
import { QUICK_AMOUNTS } from './utils/quickAmounts';

export function ScannedAmountScreen({
  route,
}: RootScreenProps<'ScannedAmount'>) {
  return <AmountEntry draft={route.params} quickAmounts={QUICK_AMOUNTS} />;
}
