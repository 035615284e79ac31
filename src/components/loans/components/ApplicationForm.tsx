import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { LoanProduct } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { PinSheet } from '../../auth';
import {
  ConfirmSheet,
  ErrorNotice,
  Notice,
  RefreshError,
  Screen,
  SubmitButton,
} from '../../common';
import { useApplicationSubmission } from '../hooks/useApplicationSubmission';
import { useKeyFacts } from '../hooks/useKeyFacts';
import { useLoanFormat } from '../hooks/useLoanFormat';
import type { ApplicationValues } from '../utils/application';
import { DetailsFields } from './DetailsFields';
import { KeyFacts } from './KeyFacts';
import { TermsFields } from './TermsFields';

/** Two steps, the terms and then the details, each above the key facts. */
export function ApplicationForm({ product }: { product: LoanProduct }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { language, formatFrancs } = useLoanFormat();
  const form = useForm<ApplicationValues>();
  const { values = { termMonths: 0 }, hasValidationErrors } =
    useFormState<ApplicationValues>();
  const keyFactsQuery = useKeyFacts(product, values);
  const submission = useApplicationSubmission(product, keyFactsQuery);
  const { keyFacts, isLoading } = keyFactsQuery;
  const [isTermsStep, setIsTermsStep] = useState(true);
  const [leaveScreen, setLeaveScreen] = useState<() => void>();
  const hasTypedText = Boolean(values.purpose ?? values.businessName);

  usePreventRemove(
    !submission.isSent && (!isTermsStep || hasTypedText),
    ({ data: { action } }) => {
      const leave = () => navigation.dispatch(action);
      if (action.type !== 'GO_BACK' && action.type !== 'POP') {
        leave();
      } else if (isTermsStep) {
        setLeaveScreen(() => leave);
      } else {
        setIsTermsStep(true);
      }
    }
  );

  function submitStep() {
    if (hasValidationErrors) {
      // Marks the step's fields as touched, which shows their errors.
      form.submit();
    } else if (isTermsStep) {
      setIsTermsStep(false);
    } else if (keyFacts) {
      submission.openSheet(values);
    }
  }

  const refusal =
    submission.error ?? (submission.isSent ? undefined : product.refusal);

  return (
    <>
      <Screen
        // Each step starts at the top of its own scroll view.
        key={String(isTermsStep)}
        title={product.name[language]}
        onBack={navigation.goBack}
        footer={
          <>
            <ErrorNotice error={refusal} />
            {submission.isOutcomeUnknown && !refusal && (
              <Notice
                tone="warning"
                message={t('loans.apply.unknownOutcome')}
              />
            )}
            <RefreshError
              error={keyFactsQuery.error}
              onRetry={keyFactsQuery.refetch}
            />
            <SubmitButton
              label={t(isTermsStep ? 'common.continue' : 'loans.apply.submit')}
              onPress={submitStep}
              isLoading={submission.isBusy || isLoading}
              disabled={
                Boolean(product.refusal) || (!hasValidationErrors && !keyFacts)
              }
            />
          </>
        }
      >
        {isTermsStep ? (
          <TermsFields product={product} />
        ) : (
          <DetailsFields isBusiness={product.isBusiness} />
        )}
        <KeyFacts keyFacts={keyFacts} isLoading={isLoading} />
      </Screen>
      <PinSheet
        isOpen={submission.isSheetOpen}
        onClose={submission.closeSheet}
        title={t('loans.apply.pinTitle', {
          amount: formatFrancs(submission.application?.amount ?? 0),
          total: formatFrancs(submission.application?.expectedTotalAmount ?? 0),
        })}
        onSubmit={submission.submitCredential}
      />
      <ConfirmSheet
        isOpen={Boolean(leaveScreen)}
        onClose={() => setLeaveScreen(undefined)}
        onConfirm={() => leaveScreen?.()}
        title={t('loans.discard.title')}
        message={t('loans.discard.message')}
        confirmLabel={t('loans.discard.confirm')}
        closeLabel={t('loans.discard.close')}
      />
    </>
  );
}
