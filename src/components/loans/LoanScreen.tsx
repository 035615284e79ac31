import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetLoanQuery, type Loan, type LoanStatus } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { Button, QueryScreen, SubmitButton, useLanguage } from '../common';
import { ApplicationDetail } from './components/ApplicationDetail';
import { LoanDetail } from './components/LoanDetail';
import { RepaySheet } from './components/RepaySheet';

const ENDED_STATUSES: LoanStatus[] = ['rejected', 'cancelled', 'closed'];

export function LoanScreen({ navigation, route }: RootScreenProps<'Loan'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useGetLoanQuery({ id: route.params.loanId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderFooter({ summary, productId }: Loan) {
    if (summary.nextDue) {
      return (
        <>
          <SubmitButton
            label={t('loans.repay.action')}
            onPress={() => setIsSheetOpen(true)}
          />
          <RepaySheet
            loan={summary}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      );
    }
    return ENDED_STATUSES.includes(summary.status) ? (
      <Button
        label={t('loans.application.applyAgain')}
        onPress={() => navigation.replace('ApplyForLoan', { productId })}
      />
    ) : undefined;
  }

  return (
    <QueryScreen
      query={query}
      cardHeights={[156, 64, 280]}
      title={
        query.currentData?.summary.productName[language] ??
        t('loans.detail.title')
      }
      onBack={navigation.goBack}
      footer={query.currentData && renderFooter(query.currentData)}
    >
      {(loan) =>
        loan.installments.length > 0 ? (
          <LoanDetail loan={loan} />
        ) : (
          <ApplicationDetail loan={loan} />
        )
      }
    </QueryScreen>
  );
}
