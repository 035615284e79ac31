import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store';
import { OutcomeScreen } from './components/OutcomeScreen';
import { StatusMessage } from './components/StatusMessage';

/** Shown while PaymentProvider resolves a key; the provider then replaces it. */
export function CheckingScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <OutcomeScreen isFinal={false} isCentered>
      <StatusMessage
        color="warning"
        title={t('payment.checking.title')}
        message={t(
          isOffline ? 'payment.checking.offline' : 'payment.checking.message'
        )}
      />
    </OutcomeScreen>
  );
}
