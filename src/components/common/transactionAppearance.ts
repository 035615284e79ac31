import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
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
  loan_disbursement: { icon: HandCoins, color: 'success' },
  loan_repayment: { icon: HandCoins, color: 'accent' },
  partner_fee: { icon: Handshake, color: 'brandGold' },
  transfer: { icon: Send, color: 'warning' },
  request_pay: { icon: Inbox, color: 'warning' },
  airtime: { icon: Smartphone, color: 'accent' },
  electricity: { icon: Zap, color: 'brandGold' },
};

const accountFormatters: Record<TransactionType, (account: string) => string> =
  {
    topup: formatPhoneNumber,
    loan_disbursement: String,
    loan_repayment: String,
    partner_fee: String,
    transfer: (account) =>
      account.startsWith('+')
        ? formatPhoneNumber(account)
        : groupDigits(account),
    request_pay: (account) =>
      account.startsWith('+') ? formatPhoneNumber(account) : account,
    airtime: formatPhoneNumber,
    electricity: groupDigits,
  };

/** Formats a transaction's counterparty or a payment's account. */
export function formatAccount(type: TransactionType, account: string): string {
  return accountFormatters[type](account);
}
