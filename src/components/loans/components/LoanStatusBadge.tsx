import { useTranslation } from 'react-i18next';
import type { LoanStatus } from '../../../api';
import type { ColorName } from '../../../theme';
import { StatusBadge } from '../../common';

const statusColors: Record<LoanStatus | 'late', ColorName> = {
  submitted: 'warning',
  under_review: 'warning',
  approved: 'success',
  rejected: 'error',
  cancelled: 'textSecondary',
  disbursed: 'accent',
  closed: 'success',
  late: 'error',
};

interface LoanStatusBadgeProps {
  status: LoanStatus;
  isLate?: boolean;
}

export function LoanStatusBadge({ status, isLate }: LoanStatusBadgeProps) {
  const { t } = useTranslation();
  const key = isLate ? 'late' : status;
  return (
    <StatusBadge label={t(`loans.status.${key}`)} color={statusColors[key]} />
  );
}
