import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { discardResponses, useAppDispatch, useIsOffline } from '../../store';
import { Button, Notice, Screen } from '../common';
import { StatusMessage, useHasStoredPaymentKey } from '../payment';

interface CrashScreenProps {
  /** An earlier restart did not prevent this error. */
  isRepeated: boolean;
  onRestart: () => void;
}

export function CrashScreen({ isRepeated, onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const hasUnresolvedPayment = useHasStoredPaymentKey();

  function restartApp() {
    // A cached response may be the cause. Offline it cannot be replaced, so the
    // first restart keeps it, unless it could block the check of a payment.
    if (!isOffline || isRepeated || hasUnresolvedPayment) {
      dispatch(discardResponses());
    }
    onRestart();
  }

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          label={t(
            hasUnresolvedPayment ? 'crash.checkPayment' : 'crash.restart'
          )}
          icon={RotateCw}
          onPress={restartApp}
        />
      }
    >
      <StatusMessage
        icon={TriangleAlert}
        color="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      {hasUnresolvedPayment ? (
        <Notice tone="warning" message={t('crash.unresolvedPayment')} />
      ) : (
        <Notice tone="info" message={t('crash.checkHistory')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
