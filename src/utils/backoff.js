const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Exponential delay before retry number `failureCount`, with 50% jitter. */
export function getBackoffMs(failureCount) {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
