import { useTranslation } from 'react-i18next';
import type { PaymentRequest } from '../../../api';
import { formatDateTime } from '../../../utils';
import { AppText, useLanguage } from '../../common';

/** The reason, the payer's answer and the date that matters for the status. */
export function RequestDetails({ request }: { request: PaymentRequest }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, reason, declineReason, createdAt, expiresAt } = request;
  const timeLabel =
    status === 'pending' || status === 'expired'
      ? t(status === 'pending' ? 'requests.expiresAt' : 'requests.expiredAt', {
          date: formatDateTime(expiresAt, language),
        })
      : t('requests.createdAt', { date: formatDateTime(createdAt, language) });

  return (
    <>
      <AppText>{reason}</AppText>
      {declineReason && (
        <AppText variant="secondary" color="textSecondary">
          {t('requests.declineAnswer', {
            reason: t(`requests.declineReasons.${declineReason}`),
          })}
        </AppText>
      )}
      <AppText variant="secondary" color="textSecondary">
        {timeLabel}
      </AppText>
    </>
  );
}
