import { useTranslation } from 'react-i18next';
import type { LoanSummary } from '../../../api';
import { formatDayAndMonth } from '../../../utils';
import { AppText, BrandCard, LargeAmount, useLanguage } from '../../common';
import { ProgressSegments } from './ProgressSegments';

interface LoanProgressCardProps {
  loan: LoanSummary;
}

export function LoanProgressCard({ loan }: LoanProgressCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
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
              date: formatDayAndMonth(nextDue.dueDate, language),
            })
          : t('loans.detail.progress', counts)}
      </AppText>
    </BrandCard>
  );
}
