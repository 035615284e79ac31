import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../common';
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
  onSubmit,
  isPinOnly,
  biometricTitle,
  ...sheetProps
}: PinSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} hasLightBackdrop>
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
