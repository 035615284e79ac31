import { useTranslation } from 'react-i18next';
import { AppText } from '../../common';

/** The reference of a payment that has no receipt yet. */
export function ReferenceText({ reference }: { reference: string }) {
  const { t } = useTranslation();

  return (
    <AppText
      selectable
      variant="secondary"
      color="textSecondary"
      align="center"
    >
      {`${t('payment.receipt.reference')} ${reference}`}
    </AppText>
  );
}
