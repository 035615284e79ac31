import { BottomSheet } from '../../common';
import { PinPrompt, type PinPromptProps } from './PinPrompt';

interface PinSheetProps extends Pick<PinPromptProps, 'onSubmit'> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** Asks the signed-in user to authorize an action. */
export function PinSheet({ onSubmit, ...sheetProps }: PinSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <PinPrompt onSubmit={onSubmit} />
    </BottomSheet>
  );
}
