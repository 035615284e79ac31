import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Inbox from 'lucide-react-native/icons/inbox';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import type { Transaction, TransactionType } from '../../api';
import { i18n, type Language } from '../../i18n';
import type { ColorName } from '../../theme';
import { formatPhoneNumber, getMonthLabels, groupDigits } from '../../utils';

interface TransactionIcon {
  icon: LucideIcon;
  color: ColorName;
}

/** A payout names its month, and a sponsored fee its loan's reference. */
function formatPartnerFeeSubject(subject: string): string {
  return /^\d{4}-\d{2}$/.test(subject)
    ? getMonthLabels(subject, i18n.language as Language).label
    : subject;
}

/** A type's wording is in `history.types` and `payment.types`. */
const appearances: Record<
  TransactionType,
  TransactionIcon & {
    format: (account: string) => string;
    /** The field that names a transaction better than its type does. */
    subjectField?: 'counterpartyName' | 'description';
  }
> = {
  topup: { icon: Plus, color: 'success', format: formatPhoneNumber },
  loan_disbursement: { icon: HandCoins, color: 'success', format: String },
  loan_repayment: { icon: HandCoins, color: 'accent', format: String },
  partner_fee: {
    icon: Handshake,
    color: 'brandGold',
    format: formatPartnerFeeSubject,
  },
  transfer: {
    icon: Send,
    color: 'warning',
    format: (account) =>
      account.startsWith('+')
        ? formatPhoneNumber(account)
        : groupDigits(account),
  },
  request_pay: {
    icon: Inbox,
    color: 'warning',
    format: (account) =>
      account.startsWith('+') ? formatPhoneNumber(account) : account,
  },
  closing_transfer: { icon: Send, color: 'warning', format: formatPhoneNumber },
  airtime: { icon: Smartphone, color: 'accent', format: formatPhoneNumber },
  bundle: {
    icon: Wifi,
    color: 'accent',
    format: formatPhoneNumber,
    subjectField: 'description',
  },
  tax: { icon: Landmark, color: 'brandGold', format: String },
  electricity: { icon: Zap, color: 'brandGold', format: groupDigits },
  merchant: {
    icon: Store,
    color: 'warning',
    format: String,
    subjectField: 'counterpartyName',
  },
  reversal: { icon: Undo2, color: 'accent', format: String },
  cashout: { icon: Banknote, color: 'success', format: String },
};

/** The icon of each transaction type, to spread into an IconBadge. */
export const transactionIcons: Record<TransactionType, TransactionIcon> =
  appearances;

/** Formats a transaction's counterparty or a payment's account. */
export function formatAccount(type: TransactionType, account: string): string {
  return appearances[type].format(account);
}

/** Returns the shop or product that a transaction is known by, if any. */
export function getSubject(transaction: Transaction): string | undefined {
  const { subjectField } = appearances[transaction.type];
  return subjectField && transaction[subjectField];
}
