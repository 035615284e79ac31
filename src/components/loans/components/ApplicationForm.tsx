import { useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { LoanProduct } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { PinSheet } from '../../auth';
import {
  ErrorNotice,
  FieldError,
  Notice,
  RefreshError,
  Screen,
  SubmitButton,
  useDiscardPrompt,
  useScreenBack,
} from '../../common';
import { useApplicationSubmission } from '../hooks/useApplicationSubmission';
import { useKeyFacts } from '../hooks/useKeyFacts';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { hasDetails, type ApplicationValues } from '../utils/application';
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
  const [isSendRefused, setIsSendRefused] = useState(false);
  const hasUnsavedInput = !submission.isSent && hasDetails(values);
  const { requestLeave, discardSheet } = useDiscardPrompt({
    hasUnsavedInput,
    onLeave: navigation.goBack,
    message: t('loans.apply.discardWarning'),
  });
  const hasPreviousStep = !isTermsStep && !submission.isSent;
  const goBack = hasPreviousStep ? () => setIsTermsStep(true) : requestLeave;
  useScreenBack(goBack, hasPreviousStep || hasUnsavedInput);

  function submitStep() {
    setIsSendRefused(!isTermsStep && Boolean(hasValidationErrors));
    if (hasValidationErrors) {
      // Marks the step's fields as touched, which shows their errors.
      form.submit();
    } else if (isTermsStep) {
      setIsTermsStep(false);
    } else if (keyFacts) {
      submission.openSheet(values);
    }
  }

  // The business form is long, so its invalid field may be out of sight.
  const isIncomplete =
    product.isBusiness && isSendRefused && !isTermsStep && hasValidationErrors;
  const refusal =
    submission.error ?? (submission.isSent ? undefined : product.refusal);

  return (
    <>
      <Screen
        // Each step starts at the top of its own scroll view.
        key={String(isTermsStep)}
        title={product.name[language]}
        onBack={goBack}
        footer={
          <>
            {isIncomplete && (
              <FieldError message={t('loans.apply.incomplete')} />
            )}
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
      {discardSheet}
    </>
  );
}
