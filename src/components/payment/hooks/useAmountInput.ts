import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentType, Recipient } from '../../../api';
import { useServices } from '../../../services';
import {
  formatAmount,
  formatNumber,
  MAX_AMOUNT,
  parseAmount,
  type AmountError,
} from '../../../utils';
import { useLanguage } from '../../common';
import { useCatalog } from './useCatalog';

interface AmountState {
  amount: number;
  error?: AmountError | 'outOfRange';
}

export type AmountInput = ReturnType<typeof useAmountInput>;

/** A recipient's own range replaces the type's. */
export function useAmountInput(
  type: PaymentType,
  initialAmount = 0,
  recipientRange?: Pick<Recipient, 'minAmount' | 'maxAmount'>
) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clipboard } = useServices();
  const typeRange = useCatalog().findAmountRange(type);
  const minAmount = recipientRange?.minAmount ?? typeRange?.minAmount ?? 1;
  const maxAmount =
    recipientRange?.maxAmount ?? typeRange?.maxAmount ?? MAX_AMOUNT;
  const [{ amount, error }, setState] = useState<AmountState>({
    amount: initialAmount,
  });

  const appendDigits = useCallback((digits: string) => {
    setState((current) => {
      const nextAmount = Number(`${current.amount}${digits}`);
      return nextAmount > MAX_AMOUNT
        ? { amount: current.amount, error: 'outOfRange' }
        : { amount: nextAmount };
    });
  }, []);

  const deleteDigit = useCallback(() => {
    setState((current) => ({ amount: Math.floor(current.amount / 10) }));
  }, []);

  const setAmount = useCallback((nextAmount: number) => {
    setState({ amount: nextAmount });
  }, []);

  async function pasteAmount() {
    const result = parseAmount(await clipboard.readText().catch(() => ''));
    setState((current) => ({
      amount: result.amount ?? current.amount,
      error: result.error,
    }));
  }

  /** Shows the valid range and returns false if the amount is outside it. */
  function validateAmount(): boolean {
    const isValid = amount >= minAmount && amount <= maxAmount;
    setState({ amount, error: isValid ? undefined : 'outOfRange' });
    return isValid;
  }

  function getErrorMessage() {
    if (error && error !== 'outOfRange') {
      return t(`common.amountError.${error}`);
    }
    // An amount below the minimum may be incomplete, so it waits for Continue.
    return error || amount > maxAmount
      ? t('payment.amount.range', {
          min: formatNumber(minAmount, language),
          max: formatAmount(maxAmount, language),
        })
      : undefined;
  }

  return {
    amount,
    errorMessage: getErrorMessage(),
    appendDigits,
    deleteDigit,
    pasteAmount,
    setAmount,
    validateAmount,
  };
}
