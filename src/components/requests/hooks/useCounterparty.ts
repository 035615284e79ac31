import { useTranslation } from 'react-i18next';
import type { PaymentRequest } from '../../../api';
import { formatAccount } from '../../common';

/** Returns the name, the account and the avatar color of a request's other party. */
export function useCounterparty({
  counterparty,
  counterpartyName,
  isFromMerchant,
}: PaymentRequest) {
  const { t } = useTranslation();
  const account = formatAccount('request_pay', counterparty);

  return {
    name: counterpartyName,
    account: isFromMerchant
      ? `${t('requests.merchant')} · ${account}`
      : account,
    color: isFromMerchant ? 'warning' : 'accent',
  } as const;
}
