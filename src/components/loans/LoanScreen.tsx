import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetLoanQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { Button, QueryScreen, useLanguage } from '../common';
import { ApplicationDetail } from './components/ApplicationDetail';
import { LoanDetail } from './components/LoanDetail';
import { RepaySheet } from './components/RepaySheet';

export function LoanScreen({ navigation, route }: RootScreenProps<'Loan'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useGetLoanQuery({ id: route.params.loanId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = query.currentData?.summary;

  return (
    <QueryScreen
      query={query}
      title={summary?.productName[language] ?? t('loans.detail.title')}
      onBack={navigation.goBack}
      footer={
        summary?.nextDue && (
          <>
            <Button
              label={t('loans.repay.action')}
              onPress={() => setIsSheetOpen(true)}
            />
            <RepaySheet
              loan={summary}
              isOpen={isSheetOpen}
              onClose={() => setIsSheetOpen(false)}
            />
          </>
        )
      }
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
