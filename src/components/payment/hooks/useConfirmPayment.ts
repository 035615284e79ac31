import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credential, PaymentDetails } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useServices } from '../../../services';
import { isCredentialError } from '../../auth';
import { useErrorMessage } from '../../common';
import { usePaymentContext } from '../PaymentProvider';
import { useGoHome } from './useGoHome';
import { useQuote } from './useQuote';

export function useConfirmPayment(details: PaymentDetails) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const navigation = useRootNavigation();
  const goHome = useGoHome();
  const { random } = useServices();
  const { submitPayment, showOutcome, hasUnresolvedPayment } =
    usePaymentContext();
  const { quote, quoteError, refreshQuote } = useQuote(details);
  const [idempotencyKey] = useState(() => random.createUuid());
  // Fixed when the sheet opens, so that a later quote cannot change it unseen.
  const [approvedTotal, setApprovedTotal] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [submitError, setSubmitError] = useState<string>();
  const isSubmittingRef = useRef(false);

  // A notification can open a screen under the sheet, which would then seem to
  // ask for the PIN of that screen.
  useEffect(
    () => navigation.addListener('blur', () => setIsSheetOpen(false)),
    [navigation]
  );

  function openSheet(total: number) {
    setApprovedTotal(total);
    setSubmitError(undefined);
    setIsSheetOpen(true);
  }

  function closeSheet() {
    setIsSheetOpen(false);
    if (isSubmittingRef.current) {
      goHome();
    }
  }

  /** Rejects with a credential error, which the PIN sheet displays. */
  async function submitCredential(credential: Credential) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const result = await submitPayment(idempotencyKey, {
      details,
      expectedTotal: approvedTotal,
      credential,
    });
    isSubmittingRef.current = false;

    if (result.status === 'busy') {
      setIsSheetOpen(false);
    } else if (result.status === 'storageFailed') {
      setIsSheetOpen(false);
      setSubmitError(t('payment.confirm.storageFailed'));
    } else if (result.status !== 'refused' || !navigation.isFocused()) {
      setIsSheetOpen(false);
      showOutcome(result);
    } else if (isCredentialError(result.error)) {
      throw result.error;
    } else {
      setIsSheetOpen(false);
      setSubmitError(getErrorMessage(result.error));
      refreshQuote();
    }
  }

  return {
    quote,
    quoteError,
    refreshQuote,
    submitError,
    clearSubmitError: () => setSubmitError(undefined),
    isBlockedByEarlierPayment: hasUnresolvedPayment && !isSheetOpen,
    approvedTotal,
    isSheetOpen,
    openSheet,
    closeSheet,
    submitCredential,
  };
}
