import type { RootScreenProps } from '../../navigation/stack';
import { PhonePaymentEntry } from './components/PhonePaymentEntry';

const QUICK_AMOUNTS = [1_000, 5_000, 10_000, 20_000];

export function AddMoneyScreen({ route }: RootScreenProps<'AddMoney'>) {
  return (
    <PhonePaymentEntry
      type="topup"
      initialAmount={route.params?.amount}
      quickAmounts={QUICK_AMOUNTS}
    />
  );
}
