import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import type { TransactionType } from '../../api';
import type { ColorName } from '../../theme';
import { formatPhoneNumber, groupDigits } from '../../utils';

/** The icon of each transaction type, to spread into an IconBadge. */
export const transactionIcons: Record<
  TransactionType,
  { icon: LucideIcon; color: ColorName }
> = {
  topup: { icon: Plus, color: 'success' },
  airtime: { icon: Smartphone, color: 'accent' },
  electricity: { icon: Zap, color: 'brandGold' },
};

const accountFormatters: Record<TransactionType, (account: string) => string> =
  {
    topup: formatPhoneNumber,
    airtime: formatPhoneNumber,
    electricity: groupDigits,
  };

/** Formats a transaction's counterparty or a payment's account. */
export function formatAccount(type: TransactionType, account: string): string {
  return accountFormatters[type](account);
}
