import { useTranslation } from 'react-i18next';
import { useCancelDeletionMutation } from '../../../api';
import { useIsOffline } from '../../../store';
import { Button, Notice, useErrorMessage } from '../../common';

interface CancelDeletionButtonProps {
  onCancelled: () => void;
}

export function CancelDeletionButton({
  onCancelled,
}: CancelDeletionButtonProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [cancelDeletion, { error, isLoading }] = useCancelDeletionMutation();

  async function submitCancellation() {
    if (!(await cancelDeletion()).error) {
      onCancelled();
    }
  }

  return (
    <>
      {error && !isOffline ? (
        <Notice tone="error" message={getErrorMessage(error)} />
      ) : null}
      <Button
        label={t('deletion.cancel')}
        onPress={submitCancellation}
        isLoading={isLoading}
        disabledReason={
          isOffline ? t('common.offline.disabledReason') : undefined
        }
      />
    </>
  );
}
