import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useCreateQuoteMutation, type PaymentDetails } from '../../../api';
import {
  selectSessionStatus,
  useAppSelector,
  useIsOffline,
} from '../../../store';
import { useCachedBalance } from './useCachedBalance';

/** Quotes again on return to the screen, on unlock, on reconnection and on a new balance. */
export function useQuote(paymentDetails: PaymentDetails) {
  const [createQuote, { data, error, isLoading }] = useCreateQuoteMutation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isLocked = useAppSelector(selectSessionStatus) === 'locked';
  const balance = useCachedBalance();

  const refreshQuote = useCallback(() => {
    createQuote({ paymentDetails });
  }, [createQuote, paymentDetails]);

  useEffect(() => {
    if (isFocused && !isLocked && !isOffline) {
      refreshQuote();
    }
  }, [isFocused, isLocked, isOffline, balance, refreshQuote]);

  return {
    quote: isLoading || error ? undefined : data,
    quoteError: error,
    refreshQuote,
  };
}
