import { useTranslation } from 'react-i18next';
import { parsePhoneNumber } from '../../utils';
import { PaymentEntry, type PaymentDraft } from '../payment';
import { RequestFields } from './components/RequestFields';
import { useSendRequest } from './hooks/useSendRequest';

interface RequestValues {
  account?: string;
  reason?: string;
}

const INITIAL_VALUES: RequestValues = {};
const QUICK_AMOUNTS = [1_000, 2_000, 5_000, 10_000];

/** The payer is looked up as the recipient of a transfer between users would be. */
function createDetails({
  account = '',
  reason,
}: RequestValues): PaymentDraft['details'] {
  const phone = parsePhoneNumber(account).phone ?? account;
  return {
    target: { type: 'transfer', destination: 'user', account: phone },
    note: reason,
  };
}

export function RequestMoneyScreen() {
  const { t } = useTranslation();
  const { sendRequest, isLoading, error } = useSendRequest();

  return (
    <PaymentEntry
      type="request_pay"
      title={t('requests.create.title')}
      initialValues={INITIAL_VALUES}
      createDetails={createDetails}
      requiresLookup
      quickAmounts={QUICK_AMOUNTS}
      onContinue={({ details }) => sendRequest(details)}
      continueState={{ label: t('requests.create.submit'), isLoading, error }}
    >
      <RequestFields />
    </PaymentEntry>
  );
}
