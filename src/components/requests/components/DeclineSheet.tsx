import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeclineReason } from '../../../api';
import { AppText, BottomSheet, IconBadge, ListRow } from '../../common';

const OPTIONS = [
  { reason: 'unknown_requester', icon: CircleQuestionMark },
  { reason: 'wrong_amount', icon: Banknote },
  { reason: 'already_paid', icon: CircleCheck },
  { reason: 'cannot_pay_now', icon: Clock },
  { reason: 'not_owed', icon: X },
] as const;

interface DeclineSheetProps {
  isOpen: boolean;
  onClose: () => void;
  requesterName: string;
  onSelect: (reason: DeclineReason) => void;
}

export function DeclineSheet({
  requesterName,
  onSelect,
  ...sheetProps
}: DeclineSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet {...sheetProps} title={t('requests.declineTitle')}>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('requests.declineHint', { name: requesterName })}
      </AppText>
      <View>
        {OPTIONS.map(({ reason, icon }) => (
          <ListRow
            key={reason}
            title={t(`requests.declineReasons.${reason}`)}
            leading={<IconBadge icon={icon} size={36} />}
            onPress={() => onSelect(reason)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
