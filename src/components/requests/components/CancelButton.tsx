import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCancelPaymentRequestMutation } from '../../../api';
import { spacing } from '../../../theme';
import { ErrorNotice, SubmitButton, useAnnouncement } from '../../common';

interface CancelButtonProps {
  requestId: string;
}

export function CancelButton({ requestId }: CancelButtonProps) {
  const { t } = useTranslation();
  const [cancelRequest, { isLoading, isSuccess, error }] =
    useCancelPaymentRequestMutation();
  useAnnouncement(isSuccess ? t('requests.status.cancelled') : undefined);

  return (
    <View style={styles.container}>
      <ErrorNotice error={error} />
      <SubmitButton
        label={t('requests.cancel')}
        variant="secondary"
        onPress={() => cancelRequest({ id: requestId })}
        isLoading={isLoading}
        disabled={isSuccess}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.sm },
});
