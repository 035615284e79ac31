import { useEffect, useRef } from 'react';
import { api } from '../../api';
import { useServices } from '../../services';
import { calculateRetryDelayMs } from '../../utils/retryDelay';
import { networkChanged, selectShouldProbeApi } from '../connectivitySlice';
import { useAppDispatch, useAppSelector, useIsOffline } from '../hooks';
import type { AppDispatch } from '../types';
import { refetchQueries } from './refetchQueries';

/** Calls getHealth with backoff until stopped. The base query records the outcome. */
function startProbing(dispatch: AppDispatch) {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout>;

  function scheduleProbe(retryCount: number) {
    timer = setTimeout(async () => {
      await dispatch(
        api.endpoints.getHealth.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        })
      );
      if (!isStopped) {
        scheduleProbe(retryCount + 1);
      }
    }, calculateRetryDelayMs(retryCount));
  }

  scheduleProbe(0);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** Tracks the network, probes an unreachable API, and refetches on recovery. */
export function useConnectivityMonitor() {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const shouldProbeApi = useAppSelector(selectShouldProbeApi);
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);

  useEffect(
    () =>
      network.subscribe((isConnected) => dispatch(networkChanged(isConnected))),
    [dispatch, network]
  );

  useEffect(
    () => (shouldProbeApi ? startProbing(dispatch) : undefined),
    [dispatch, shouldProbeApi]
  );

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      dispatch(refetchQueries());
    }
    wasOffline.current = isOffline;
  }, [dispatch, isOffline]);
}
