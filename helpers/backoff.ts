interface Backoff {
  firstDelayMs: number;
  maxDelayMs: number;
}

const MAX_JITTER_FRACTION = 0.25;

/**
 * Returns `firstDelayMs` doubled `retryCount` times, up to `maxDelayMs`.
 * Jitter shortens it, so that a ship's phones do not all retry together.
 */
export const computeBackoffDelayMs = (
  {firstDelayMs, maxDelayMs}: Backoff,
  retryCount: number,
): number =>
  Math.min(firstDelayMs * 2 ** retryCount, maxDelayMs) *
  (1 - Math.random() * MAX_JITTER_FRACTION);
