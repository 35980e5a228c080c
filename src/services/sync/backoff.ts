const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Returns the delay after failureCount consecutive failures: exponential, capped, and scaled to
 * 50-100% by random (0 to 1) so that devices do not retry in step after an outage.
 */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + random)) / 2;
}
