const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles from 1 s to 60 s, with jitter so that devices do not retry together after an outage. */
export function calculateRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return (maxDelayMs / 2) * (1 + Math.random());
}
