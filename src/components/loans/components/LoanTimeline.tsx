import { useTranslation } from 'react-i18next';
import type { Loan, LoanStatus } from '../../../api';
import { formatDateTime } from '../../../utils';
import { Timeline, useLanguage, type TimelineStep } from '../../common';

type RemainingStep = 'review' | 'decision' | 'disbursement' | 'repayment';

const remainingSteps: Partial<Record<LoanStatus, RemainingStep[]>> = {
  submitted: ['review', 'decision', 'disbursement'],
  under_review: ['decision', 'disbursement'],
  disbursed: ['repayment'],
};

export function LoanTimeline({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const language = useLanguage();

  const pastSteps = loan.timeline.map(({ status, at }): TimelineStep => ({
    title: t(`loans.timeline.${status}`),
    subtitle: formatDateTime(at, language),
    state: ['rejected', 'cancelled'].includes(status) ? 'failed' : 'done',
  }));
  const futureSteps = (remainingSteps[loan.summary.status] ?? []).map(
    (step, index): TimelineStep => ({
      title: t(`loans.timeline.${step}`),
      state: index === 0 ? 'current' : 'upcoming',
    })
  );

  return <Timeline steps={[...pastSteps, ...futureSteps]} />;
}
