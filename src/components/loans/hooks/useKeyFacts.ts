import { skipToken } from '@reduxjs/toolkit/query';
import { api, useGetLoanKeyFactsQuery, type LoanProduct } from '../../../api';
import { parseAmount } from '../../../utils';
import { useDebouncedValue } from '../../common';
import type { ApplicationValues } from '../utils/application';

// Otherwise the response for every amount ever typed would stay cached.
api.enhanceEndpoints({
  endpoints: { getLoanKeyFacts: { keepUnusedDataFor: 0 } },
});

/** Returns key facts only while they are those of the form's amount and term. */
export function useKeyFacts(
  { id, minAmount, maxAmount }: LoanProduct,
  { amount: amountText = '', termMonths }: ApplicationValues
) {
  const { amount = 0 } = parseAmount(amountText);
  const debouncedAmount = useDebouncedValue(amount);

  const isInRange = amount >= minAmount && amount <= maxAmount;
  const isRequested = isInRange && amount === debouncedAmount;
  const { currentData, error, refetch } = useGetLoanKeyFactsQuery(
    isRequested ? { id, amount, termMonths } : skipToken
  );

  return {
    keyFacts: currentData,
    isLoading: isInRange && !currentData && !error,
    error,
    refetch,
  };
}

export type KeyFactsQuery = ReturnType<typeof useKeyFacts>;
