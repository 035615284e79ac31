import { isAxiosError } from 'axios';
import { useCallback, useEffect, useState } from 'react';
import { createControlClient } from '../../controlClient';

const POLL_INTERVAL_MS = 1_500;

export const control = createControlClient(window.location.origin);

export function describeControlError(error: unknown) {
  return isAxiosError<{ message: string }>(error) && error.response
    ? error.response.data.message
    : String(error);
}

export function getAppWindow() {
  return document.querySelector<HTMLIFrameElement>('#app')?.contentWindow;
}

/** Polls `load`. The data is undefined while the dev server is unreachable. */
export function usePolling<Data>(load: () => Promise<Data>) {
  const [data, setData] = useState<Data>();
  const refresh = useCallback(
    () => load().then(setData, () => setData(undefined)),
    [load]
  );

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return { data, refresh };
}

export function formatKigaliTime(timestamp: string) {
  return new Date(timestamp).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'medium',
    timeZone: 'Africa/Kigali',
  });
}
