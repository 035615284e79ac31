import { useEffect, useReducer } from 'react';

/** Returns the whole seconds until `deadlineMs`; 0 after it or without it. */
export function useCountdown(deadlineMs: number | undefined): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  // Derived from the clock, because timers stop in the background.
  const remainingSeconds = Math.max(
    0,
    Math.ceil(((deadlineMs ?? 0) - Date.now()) / 1000)
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, [isRunning, deadlineMs]);

  return remainingSeconds;
}
