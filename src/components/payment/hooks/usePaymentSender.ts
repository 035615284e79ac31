import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PaymentSubmission } from '../../../api';
import { useServices } from '../../../services';
import {
  selectSessionStatus,
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../../store';
import { calculateRetryDelayMs } from '../../../utils/retryDelay';
import { createPaymentKeyStore } from '../utils/paymentKeyStore';
import {
  postPayment,
  resolvePaymentKey,
  type PaymentOutcome,
} from '../utils/paymentThunks';

/** `busy` and `storageFailed` mean that no request was sent. */
type SubmitResult =
  PaymentOutcome | { status: 'busy' } | { status: 'storageFailed' };

/**
 * Sends one payment at a time. Its key is stored before the request and removed
 * once the server has answered for it. `onRecovery` reports a key found at
 * launch (`unknown`), and the final outcome of any unresolved key.
 */
export function usePaymentSender(
  userId: string,
  onRecovery: (outcome: PaymentOutcome) => void
) {
  const dispatch = useAppDispatch();
  const { storage } = useServices();
  const isOffline = useIsOffline();
  const isUnlocked = useAppSelector(selectSessionStatus) === 'signedIn';
  const [keyStore] = useState(() => createPaymentKeyStore(storage, userId));
  const [unresolvedKey, setUnresolvedKey] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  // State updates are asynchronous, so only a ref stops a call in the same frame.
  const isSendingRef = useRef(false);
  const reportRecovery = useEffectEvent(onRecovery);

  useEffect(() => {
    let isActive = true;
    keyStore.readKey().then(
      (storedKey) => {
        if (isActive && storedKey && !isSendingRef.current) {
          setUnresolvedKey(storedKey);
          reportRecovery({ status: 'unknown' });
        }
      },
      // submitPayment reads the key again, and sends nothing if that fails.
      () => undefined
    );
    return () => {
      isActive = false;
    };
  }, [keyStore]);

  useEffect(() => {
    if (!unresolvedKey || isOffline || !isUnlocked) {
      return undefined;
    }
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function resolveKey(key: string, retryCount: number) {
      const outcome = await dispatch(resolvePaymentKey(key));
      if (!isActive) {
        return;
      }
      if (outcome.status === 'unknown') {
        timer = setTimeout(
          () => resolveKey(key, retryCount + 1),
          calculateRetryDelayMs(retryCount)
        );
        return;
      }
      reportRecovery(outcome);
      await keyStore.clearKey();
      setUnresolvedKey(undefined);
    }

    resolveKey(unresolvedKey, 0);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [unresolvedKey, isOffline, isUnlocked, dispatch, keyStore]);

  async function storeKeyAndSend(
    key: string,
    submission: PaymentSubmission
  ): Promise<SubmitResult> {
    try {
      const storedKey = await keyStore.readKey();
      if (storedKey) {
        setUnresolvedKey(storedKey);
        return { status: 'busy' };
      }
      await keyStore.saveKey(key);
    } catch {
      return { status: 'storageFailed' };
    }
    const outcome = await dispatch(postPayment(key, submission));
    if (outcome.status === 'unknown') {
      setUnresolvedKey(key);
    } else {
      await keyStore.clearKey();
    }
    return outcome;
  }

  async function submitPayment(
    key: string,
    submission: PaymentSubmission
  ): Promise<SubmitResult> {
    if (isSendingRef.current) {
      return { status: 'busy' };
    }
    isSendingRef.current = true;
    setIsSending(true);
    try {
      return await storeKeyAndSend(key, submission);
    } finally {
      isSendingRef.current = false;
      setIsSending(false);
    }
  }

  return {
    submitPayment,
    hasUnresolvedPayment: isSending || unresolvedKey !== undefined,
  };
}
