import { useTranslation } from 'react-i18next';
import type { LoanSummary } from '../../../api';
import { AppText, BrandCard, LargeAmount } from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { ProgressSegments } from './ProgressSegments';

interface LoanProgressCardProps {
  loan: LoanSummary;
}

export function LoanProgressCard({ loan }: LoanProgressCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useLoanFormat();
  const { nextDue, termMonths, paidInstallmentCount } = loan;
  const counts = { paidCount: paidInstallmentCount, termMonths };

  return (
    <BrandCard>
      <AppText variant="secondary" color="textOnBrand" align="center">
        {t(nextDue ? 'loans.detail.leftToPay' : 'loans.detail.repaidInFull')}
      </AppText>
      <LargeAmount
        amount={nextDue ? loan.outstandingAmount : loan.totalAmount}
        testID="loan-amount"
      />
      <ProgressSegments loan={loan} />
      <AppText variant="secondary" color="textOnBrand" align="center">
        {nextDue && !nextDue.isLate
          ? t('loans.detail.progressWithNext', {
              ...counts,
              date: formatDay(nextDue.dueDate),
            })
          : t('loans.detail.progress', counts)}
      </AppText>
    </BrandCard>
  );
}
