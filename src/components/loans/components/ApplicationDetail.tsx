import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCancelLoanMutation, type Loan } from '../../../api';
import { spacing } from '../../../theme';
import {
  ConfirmSheet,
  ErrorNotice,
  LargeAmount,
  Notice,
  SubmitButton,
  useAnnouncement,
} from '../../common';
import { LoanRecord } from './LoanRecord';
import { LoanStatusBadge } from './LoanStatusBadge';
import { LoanTimeline } from './LoanTimeline';

export function ApplicationDetail({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const [cancelLoan, { error, isLoading }] = useCancelLoanMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, status, amount } = loan.summary;
  const isUndecided = status === 'submitted' || status === 'under_review';
  // A rejection is announced by its error notice.
  useAnnouncement(
    status === 'rejected' ? undefined : t(`loans.status.${status}`)
  );

  function cancelApplication() {
    setIsSheetOpen(false);
    cancelLoan({ id });
  }

  return (
    <>
      <View>
        <LargeAmount
          amount={amount}
          color={isUndecided ? 'text' : 'textSecondary'}
        />
        <View style={styles.status} testID="application-status">
          <LoanStatusBadge status={status} />
        </View>
      </View>
      {isUndecided && <Notice message={t('loans.application.waiting')} />}
      {status === 'cancelled' && (
        <Notice message={t('loans.application.cancelled')} />
      )}
      {loan.rejectionReason ? (
        <Notice
          tone="error"
          message={t('loans.application.rejected', {
            reason: loan.rejectionReason,
          })}
        />
      ) : null}
      <LoanTimeline loan={loan} />
      {isUndecided && (
        <>
          <ErrorNotice error={error} />
          <SubmitButton
            variant="secondary"
            label={t('loans.application.cancel')}
            onPress={() => setIsSheetOpen(true)}
            isLoading={isLoading}
          />
        </>
      )}
      <LoanRecord loan={loan} />
      <ConfirmSheet
        isOpen={isSheetOpen && isUndecided}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={cancelApplication}
        title={t('loans.cancel.title')}
        message={t('loans.cancel.message')}
        confirmLabel={t('loans.cancel.confirm')}
        closeLabel={t('loans.cancel.close')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
});
