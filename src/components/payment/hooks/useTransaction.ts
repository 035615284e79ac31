import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { api, invalidateTags } from '../../../api';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../../store';
import { selectCachedTransaction } from '../utils/cachedTransaction';

const POLL_INTERVAL_MS = 2_000;
const DELAYED_POLL_INTERVAL_MS = 10_000;

/** Returns the cached transaction at once, and polls it while it is pending. */
export function useTransaction(id: string) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { error, isFetching } = api.endpoints.getTransaction.useQueryState({
    id,
  });
  const { transaction, fetchedAtMs } = useAppSelector(
    (state) => selectCachedTransaction(state, id),
    shallowEqual
  );
  const isPending = transaction?.status === 'pending';

  const pollIntervalMs = transaction?.isDelayed
    ? DELAYED_POLL_INTERVAL_MS
    : POLL_INTERVAL_MS;
  const { refetch } = api.endpoints.getTransaction.useQuerySubscription(
    { id },
    { pollingInterval: isPending && !isOffline ? pollIntervalMs : 0 }
  );

  // Without the WebSocket, nothing else tells Home that the balance changed.
  const wasPendingRef = useRef(isPending);
  useEffect(() => {
    if (wasPendingRef.current && !isPending) {
      dispatch(invalidateTags(['Wallet']));
    }
    wasPendingRef.current = isPending;
  }, [isPending, dispatch]);

  return {
    transaction,
    error,
    isFetching,
    fetchedAtMs,
    refetch,
  };
}
