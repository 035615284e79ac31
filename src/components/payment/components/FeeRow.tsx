import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../utils';
import { DetailRow, useLanguage } from '../../common';

export function FeeRow({ fee }: { fee: number }) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <DetailRow
      label={t('payment.fee')}
      value={fee === 0 ? t('common.free') : formatAmount(fee, language)}
    />
  );
}
