import { useTranslation } from 'react-i18next';
import type { PaymentRequestStatus } from '../../../api';
import type { ColorName } from '../../../theme';
import { StatusBadge } from '../../common';

const requestStatusColors: Record<PaymentRequestStatus, ColorName> = {
  pending: 'warning',
  approved: 'success',
  declined: 'error',
  cancelled: 'textSecondary',
  expired: 'textSecondary',
};

export function RequestStatusBadge({
  status,
}: {
  status: PaymentRequestStatus;
}) {
  const { t } = useTranslation();
  return (
    <StatusBadge
      label={t(`requests.status.${status}`)}
      color={requestStatusColors[status]}
    />
  );
}
