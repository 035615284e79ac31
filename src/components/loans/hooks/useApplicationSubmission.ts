import { useEffect, useState } from 'react';
import {
  isRefusal,
  toApiError,
  useApplyForLoanMutation,
  type ApiError,
  type Credential,
  type LoanProduct,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { isCredentialError } from '../../auth';
import {
  createApplication,
  findBlockingLoanId,
  type ApplicationValues,
  type UnsignedApplication,
} from '../utils/application';
import type { KeyFactsQuery } from './useKeyFacts';

const TERMS_CHANGED: ApiError = { code: 'loan_terms_changed', params: {} };

/** From the completed form, through the PIN sheet, to the application's screen. */
export function useApplicationSubmission(
  product: LoanProduct,
  { keyFacts, refetch }: KeyFactsQuery
) {
  const navigation = useRootNavigation();
  const [applyForLoan, { data: loan, isLoading: isSending }] =
    useApplyForLoanMutation();
  const [application, setApplication] = useState<UnsignedApplication>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isChecking, setIsChecking] = useState(false);
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const [error, setError] = useState<ApiError>();

  // After a lost response, an open application for the product is this one.
  // The overview reports it, because every attempt invalidates the overview.
  const isRecovered =
    isOutcomeUnknown && product.refusal?.code === 'loan_application_open';
  const submittedLoanId = isRecovered
    ? findBlockingLoanId(product)
    : loan?.summary.id;

  useEffect(() => {
    if (submittedLoanId) {
      navigation.replace('Loan', { loanId: submittedLoanId });
    }
  }, [navigation, submittedLoanId]);

  /** Asks for the PIN only if the server still gives the displayed key facts. */
  async function openSheet(values: ApplicationValues) {
    setError(undefined);
    setIsChecking(true);
    const { data: latest, isError } = await refetch();
    setIsChecking(false);
    if (isError || !latest) {
      return;
    }
    // RTK Query keeps the reference of a response whose content is unchanged.
    if (latest !== keyFacts) {
      setError(TERMS_CHANGED);
      return;
    }
    setApplication(createApplication(product, latest, values));
    setIsSheetOpen(true);
  }

  /** Rejects with a credential error, which the PIN sheet displays. */
  async function submitCredential(credential: Credential) {
    if (!application) {
      return;
    }
    const result = await applyForLoan({
      loanApplication: { ...application, credential },
    });
    if (isCredentialError(result.error)) {
      throw result.error;
    }
    setIsSheetOpen(false);
    if (!result.error) {
      return;
    }
    const failure = toApiError(result.error);
    if (!isRefusal(failure)) {
      setIsOutcomeUnknown(true);
    } else if (failure.code !== 'loan_application_open') {
      setError(failure);
      refetch();
    }
  }

  return {
    application,
    error,
    isBusy: isChecking || isSending,
    isSent: isOutcomeUnknown || Boolean(loan),
    isOutcomeUnknown,
    isSheetOpen,
    openSheet,
    closeSheet: () => setIsSheetOpen(false),
    submitCredential,
  };
}
