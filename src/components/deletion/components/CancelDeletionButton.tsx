import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useCancelDeletionMutation } from '../../../api';
import { useIsOffline } from '../../../store';
import { ErrorNotice, SubmitButton } from '../../common';

interface CancelDeletionButtonProps {
  onCancelled: () => void;
}

export function CancelDeletionButton({
  onCancelled,
}: CancelDeletionButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [cancelDeletion, { error, isLoading }] = useCancelDeletionMutation();

  async function submitCancellation() {
    if (!(await cancelDeletion()).error) {
      AccessibilityInfo.announceForAccessibility(t('deletion.cancelled'));
      onCancelled();
    }
  }

  return (
    <>
      {error && !isOffline && <ErrorNotice error={error} />}
      <SubmitButton
        label={t('deletion.cancel')}
        onPress={submitCancellation}
        isLoading={isLoading}
      />
    </>
  );
}
