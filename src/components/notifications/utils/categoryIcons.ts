import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { NotificationCategory } from '../../../api';
import type { ColorName } from '../../../theme';

export const categoryIcons: Record<
  NotificationCategory,
  { icon: LucideIcon; color: ColorName }
> = {
  transactions: { icon: ArrowLeftRight, color: 'accent' },
  loans: { icon: HandCoins, color: 'success' },
  requests: { icon: Inbox, color: 'warning' },
  promotions: { icon: Megaphone, color: 'brandGold' },
  account: { icon: ShieldCheck, color: 'textSecondary' },
  support: { icon: MessageCircle, color: 'accent' },
};
