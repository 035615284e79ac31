import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  toApiError,
  useRequestDeletionMutation,
  type Credential,
} from '../../../api';
import { PinSheet } from '../../auth';
import { SubmitButton } from '../../common';

export function RequestDeletionButton() {
  const { t } = useTranslation();
  const [requestDeletion] = useRequestDeletionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function submitPin({ pin = '' }: Credential) {
    const { error } = await requestDeletion({ pinAuthorization: { pin } });
    // The refetched status names a new blocker.
    if (error && toApiError(error).code !== 'deletion_blocked') {
      throw error;
    }
    setIsSheetOpen(false);
  }

  return (
    <>
      <SubmitButton
        variant="danger"
        label={t('deletion.request')}
        onPress={() => setIsSheetOpen(true)}
      />
      <PinSheet
        isPinOnly
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('deletion.pinTitle')}
        onSubmit={submitPin}
      />
    </>
  );
}
