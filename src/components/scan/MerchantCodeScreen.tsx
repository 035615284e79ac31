import { useTranslation } from 'react-i18next';
import { CodePaymentEntry } from '../payment';
import { QUICK_AMOUNTS } from './utils/quickAmounts';

export function MerchantCodeScreen() {
  const { t } = useTranslation();

  return (
    <CodePaymentEntry
      type="merchant"
      hint={t('scan.codeHint')}
      quickAmounts={QUICK_AMOUNTS}
    />
  );
}
