import { useState } from 'react';
import {
  useSaveStandingOrderMutation,
  type Credential,
  type Loan,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { formatNumber, parseAmount } from '../../../utils';
import { isCredentialError } from '../../auth';
import { useLanguage } from '../../common';

export const MAX_DAY_OF_MONTH = 28;

export interface StandingOrderValues {
  amount?: string;
  dayOfMonth: number;
}

export function useStandingOrderForm(loan: Loan) {
  const navigation = useRootNavigation();
  const language = useLanguage();
  const [saveOrder, { error }] = useSaveStandingOrderMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The last installment is the largest, so this default covers each of them.
  const [order, setOrder] = useState({
    amount: loan.standingOrder?.amount ?? loan.keyFacts.lastInstallmentAmount,
    dayOfMonth:
      loan.standingOrder?.dayOfMonth ??
      Math.min(loan.dueDayOfMonth ?? 1, MAX_DAY_OF_MONTH),
  });
  const [initialValues] = useState<StandingOrderValues>({
    ...order,
    amount: formatNumber(order.amount, language),
  });

  function openSheet({ amount = '', dayOfMonth }: StandingOrderValues) {
    setOrder({ amount: parseAmount(amount).amount ?? 0, dayOfMonth });
    setIsSheetOpen(true);
  }

  /** Rejects with a credential error, which the PIN sheet displays. */
  async function submitCredential(credential: Credential) {
    const result = await saveOrder({
      id: loan.summary.id,
      standingOrderUpdate: { ...order, credential },
    });
    if (isCredentialError(result.error)) {
      throw result.error;
    }
    setIsSheetOpen(false);
    if (!result.error && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    initialValues,
    order,
    error: isCredentialError(error) ? undefined : error,
    isSheetOpen,
    openSheet,
    closeSheet: () => setIsSheetOpen(false),
    submitCredential,
  };
}

export type StandingOrderFlow = ReturnType<typeof useStandingOrderForm>;
