import { useTranslation } from 'react-i18next';
import { selectUser, useAppSelector } from '../../../store';
import { BottomSheet } from '../../common';
import { usePinLockSeconds } from '../hooks/usePinLockSeconds';
import { PinPrompt, type PinPromptProps } from './PinPrompt';

interface PinSheetProps extends Pick<PinPromptProps, 'onSubmit'> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** For the actions that a biometric key cannot authorize. */
  isPinOnly?: boolean;
  /** Names the action in the system's biometric prompt. */
  biometricTitle?: string;
}

/** Asks the signed-in user to authorize an action. */
export function PinSheet({
  title,
  onSubmit,
  isPinOnly,
  biometricTitle,
  ...sheetProps
}: PinSheetProps) {
  const { t } = useTranslation();
  const phone = useAppSelector((state) => selectUser(state)?.phone);
  const isLocked = usePinLockSeconds(phone) > 0;
  return (
    <BottomSheet
      {...sheetProps}
      title={isLocked ? t('auth.pin.lockedTitle') : title}
      hasLightBackdrop
    >
      <PinPrompt
        onSubmit={onSubmit}
        biometricTitle={
          isPinOnly
            ? undefined
            : (biometricTitle ?? t('auth.biometrics.confirm'))
        }
      />
    </BottomSheet>
  );
}
