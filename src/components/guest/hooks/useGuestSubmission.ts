import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  isRefusal,
  toApiError,
  useCreateGuestPurchaseMutation,
  type GuestOrder,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store';
import { useErrorMessage, useLanguage } from '../../common';
import { usePurchaseStore } from './usePurchaseStore';

/**
 * Stores a new key and then sends the order. Unless the server refuses it,
 * GuestResult takes over, and resolves the key if no response arrived.
 */
export function useGuestSubmission(order: GuestOrder, onRefusal: () => void) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { random } = useServices();
  const store = usePurchaseStore();
  const [createGuestPurchase] = useCreateGuestPurchaseMutation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State updates are asynchronous, so only a ref stops a call in the same frame.
  const isSubmittingRef = useRef(false);

  /** Returns an error message if no purchase was made. */
  async function storeKeyAndSend(expectedTotal: number) {
    const key = random.createSecretKey();
    const { target, amount } = order.details;
    try {
      await store.addPurchase({
        key,
        type: target.type,
        account: target.account,
        amount,
        createdAt: new Date().toISOString(),
        isDismissed: false,
      });
    } catch {
      return t('payment.confirm.storageFailed');
    }

    const arg = { 'Idempotency-Key': key };
    const { data, error } = await createGuestPurchase({
      ...arg,
      guestSubmission: { order, expectedTotal, language },
    });
    if (error && isRefusal(toApiError(error))) {
      await store.removePurchase(key);
      onRefusal();
      return getErrorMessage(error);
    }
    if (data?.stage) {
      dispatch(
        api.util.upsertQueryEntries([
          { endpointName: 'getGuestPurchase', arg, value: data },
        ])
      );
    }
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Welcome' },
        { name: 'GuestResult', params: { purchaseKey: key } },
      ],
    });
    return undefined;
  }

  async function submitOrder(expectedTotal: number) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(undefined);
    const message = await storeKeyAndSend(expectedTotal);
    if (message) {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
      setErrorMessage(message);
    }
  }

  return { submitOrder, isSubmitting, errorMessage };
}
