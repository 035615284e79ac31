import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { useErrorMessage } from '../common';
import { OutcomeScreen } from './components/OutcomeScreen';
import { StatusMessage } from './components/StatusMessage';

/** The outcome of a voided key, or of a refusal that arrives after Back. */
export function NotPaidScreen({ route }: RootScreenProps<'NotPaid'>) {
  return <NotPaidOutcome error={route.params.error} />;
}

export function NotPaidOutcome({ error }: { error?: ApiError }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <OutcomeScreen isFinal isCentered>
      <StatusMessage
        icon={ShieldCheck}
        title={t('payment.notPaid.title')}
        message={error ? getErrorMessage(error) : t('payment.notPaid.message')}
      />
    </OutcomeScreen>
  );
}
