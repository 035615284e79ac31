import { useEffect } from 'react';
import {
  api,
  toApiError,
  useGetGuestPurchaseOrVoidKeyMutation,
  type GuestStage,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useIsOffline } from '../../../store';
import { usePurchaseStore } from './usePurchaseStore';

const POLL_INTERVAL_MS = 2_000;
const SLOW_POLL_INTERVAL_MS = 10_000;
const FINAL_STAGES: GuestStage[] = ['not_collected', 'delivered', 'refunded'];

/** Polls the key's purchase until it is final, and voids a key that has none. */
export function useGuestPurchase(key: string) {
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const store = usePurchaseStore();
  const arg = { 'Idempotency-Key': key };
  const { data, error, fulfilledTimeStamp } =
    api.endpoints.getGuestPurchase.useQueryState(arg);
  const [resolveKey, { data: resolution }] =
    useGetGuestPurchaseOrVoidKeyMutation();

  // A proxy's HTML page or a truncated body has status 200 but is a string.
  const purchase = data?.stage ? data : undefined;
  const isVoided =
    !purchase && resolution instanceof Object && !resolution.purchase;
  const isFinal = purchase ? FINAL_STAGES.includes(purchase.stage) : isVoided;
  const isSlow =
    purchase?.transaction.isDelayed || purchase?.stage === 'refunding';
  const pollIntervalMs = isSlow ? SLOW_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  const { refetch } = api.endpoints.getGuestPurchase.useQuerySubscription(arg, {
    pollingInterval: isFinal || isOffline ? 0 : pollIntervalMs,
  });

  // Each poll has a new error, so a failed resolution is retried with the next one.
  useEffect(() => {
    if (!isFinal && toApiError(error).code === 'not_found') {
      resolveKey({ 'Idempotency-Key': key });
    }
  }, [error, isFinal, key, resolveKey]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isVoided) {
          store.removePurchase(key);
        } else if (purchase && purchase.transaction.status !== 'pending') {
          store.dismissPurchase(key, purchase.stage !== 'delivered');
        }
      }),
    [navigation, store, key, isVoided, purchase]
  );

  return {
    purchase,
    isVoided,
    error,
    fetchedAtMs: fulfilledTimeStamp,
    refetch,
  };
}
