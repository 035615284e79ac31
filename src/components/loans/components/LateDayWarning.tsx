import { useTranslation } from 'react-i18next';
import type { Loan } from '../../../api';
import { Notice } from '../../common';

interface LateDayWarningProps {
  loan: Loan;
  dayOfMonth: number;
}

/** Warns about a standing order whose day is after the installments' due day. */
export function LateDayWarning({ loan, dayOfMonth }: LateDayWarningProps) {
  const { t } = useTranslation();
  const dueDay = loan.dueDayOfMonth;
  if (dueDay === undefined || dayOfMonth <= dueDay) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('loans.standingOrder.lateDay', { day: dayOfMonth, dueDay })}
    />
  );
}
