import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';

interface DiscardPromptOptions {
  hasUnsavedInput: boolean;
  onLeave: () => void;
  /** Says what is lost, when that is not all of the input. */
  message?: string;
}

/** `requestLeave` calls `onLeave`, after a confirmation in `discardSheet` if input would be lost. */
export function useDiscardPrompt({
  hasUnsavedInput,
  onLeave,
  message,
}: DiscardPromptOptions) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return {
    requestLeave: () => (hasUnsavedInput ? setIsOpen(true) : onLeave()),
    discardSheet: (
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={() => {
          setIsOpen(false);
          onLeave();
        }}
        title={t('common.discard.title')}
        message={message ?? t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        closeLabel={t('common.discard.close')}
      />
    ),
  };
}
