import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLookupRecipientMutation } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useErrorMessage } from '../../common';
import { parsePaymentCode, type PaymentCodeError } from '../utils/paymentCode';

/** Turns the camera's reports into one lookup and one payment screen. */
export function useScannedCode() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const navigation = useRootNavigation();
  const [lookupRecipient, lookup] = useLookupRecipientMutation();
  const [failure, setFailure] = useState<{
    codeError?: PaymentCodeError;
    lookupError?: unknown;
  }>();
  // Refs, because the camera reports a code many times before the next render.
  const lastTextRef = useRef<string>(undefined);
  const isBusyRef = useRef(false);

  const resumeScanning = useCallback(() => {
    lastTextRef.current = undefined;
    isBusyRef.current = false;
    setFailure(undefined);
  }, []);
  useFocusEffect(resumeScanning);

  async function readCode(text: string) {
    if (isBusyRef.current || text === lastTextRef.current) {
      return;
    }
    lastTextRef.current = text;
    const { target, amount, error: codeError } = parsePaymentCode(text);
    if (!target) {
      setFailure({ codeError });
      return;
    }
    setFailure(undefined);
    isBusyRef.current = true;
    const { data: recipient, error } = await lookupRecipient({
      paymentTarget: target,
    });
    if (!navigation.isFocused()) {
      return;
    }
    if (!recipient) {
      isBusyRef.current = false;
      setFailure({ lookupError: error });
    } else if (amount) {
      navigation.navigate('Confirm', {
        details: { target, amount },
        recipientName: recipient.name,
      });
    } else {
      navigation.navigate('ScannedAmount', {
        details: { target },
        recipientName: recipient.name,
      });
    }
  }

  const errorMessage =
    failure &&
    (failure.codeError
      ? t(`scan.errors.${failure.codeError}`)
      : getErrorMessage(failure.lookupError));

  return {
    readCode,
    resumeScanning,
    errorMessage,
    isLookingUp: lookup.isLoading,
  };
}
