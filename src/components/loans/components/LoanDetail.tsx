import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Loan } from '../../../api';
import { Notice, SectionHeader } from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { LoanProgressCard } from './LoanProgressCard';
import { LoanRecord } from './LoanRecord';
import { LoanTermsLink } from './LoanTermsLink';
import { LoanTimeline } from './LoanTimeline';
import { Schedule } from './Schedule';
import { StandingOrderCard } from './StandingOrderCard';

export function LoanDetail({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { formatDay, formatFrancs } = useLoanFormat();
  const { nextDue } = loan.summary;

  return (
    <>
      <LoanProgressCard loan={loan.summary} />
      {nextDue?.isLate && (
        <Notice
          tone="error"
          message={t('loans.detail.late', {
            amount: formatFrancs(nextDue.amount),
            date: formatDay(nextDue.dueDate),
          })}
        />
      )}
      {nextDue ? (
        <StandingOrderCard loan={loan} />
      ) : (
        <Notice tone="success" message={t('loans.detail.closed')} />
      )}
      <Schedule
        installments={loan.installments}
        action={<LoanTermsLink loan={loan} />}
      />
      <LoanRecord loan={loan} />
      <View>
        <SectionHeader title={t('loans.timeline.title')} />
        <LoanTimeline loan={loan} />
      </View>
    </>
  );
}
