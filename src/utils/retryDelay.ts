const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 15_000;

/**
 * Exponential backoff. The jitter keeps phones from retrying simultaneously after a
 * server outage.
 */
export function calculateRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
