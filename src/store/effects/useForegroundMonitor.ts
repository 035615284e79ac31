import { useEffect } from 'react';
import { useServices } from '../../services';
import { foregroundChanged } from '../connectivitySlice';
import { useAppDispatch } from '../hooks';
import { lockApp } from '../sessionSlice';
import { refetchQueries } from './refetchQueries';

const LOCK_AFTER_BACKGROUND_MS = 5 * 60 * 1_000;

/** On return from the background: locks after five minutes, or else refetches. */
export function useForegroundMonitor() {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock } = useServices();

  useEffect(() => {
    let backgroundedAtMs: number | null = null;

    return appLifecycle.subscribe((isForeground) => {
      dispatch(foregroundChanged(isForeground));
      if (!isForeground) {
        backgroundedAtMs ??= clock.getUptimeMs();
      } else if (backgroundedAtMs !== null) {
        if (
          clock.getUptimeMs() - backgroundedAtMs >=
          LOCK_AFTER_BACKGROUND_MS
        ) {
          dispatch(lockApp());
        }
        backgroundedAtMs = null;
        dispatch(refetchQueries());
      }
    });
  }, [appLifecycle, clock, dispatch]);
}
