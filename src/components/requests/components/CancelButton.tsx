import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCancelPaymentRequestMutation } from '../../../api';
import { useIsOffline } from '../../../store';
import { spacing } from '../../../theme';
import { Button, Notice, useErrorMessage } from '../../common';

interface CancelButtonProps {
  requestId: string;
}

export function CancelButton({ requestId }: CancelButtonProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [cancelRequest, { isLoading, error }] =
    useCancelPaymentRequestMutation();

  return (
    <View style={styles.container}>
      {error ? <Notice tone="error" message={getErrorMessage(error)} /> : null}
      <Button
        label={t('requests.cancel')}
        variant="secondary"
        onPress={() => cancelRequest({ id: requestId })}
        isLoading={isLoading}
        disabledReason={
          isOffline ? t('common.offline.disabledReason') : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.sm },
});
