import type { AccountDatabase } from '../storage/AccountDatabase';
import type { SyncMetadata } from '../storage/types';

// A smaller difference is mostly latency, and correcting it would reorder edits.
const CLOCK_TOLERANCE_MS = 60_000;

/** The metadata that every sync response updates. */
export function buildResponseMetadata(
  database: AccountDatabase,
  serverTime: string,
  receivedVersions: number[],
): Pick<SyncMetadata, 'knownVersion' | 'clockOffsetMs'> {
  const clockOffsetMs = Date.parse(serverTime) - database.runtime.getTimeMs();
  return {
    knownVersion: Math.max(
      database.getMetadata().knownVersion,
      ...receivedVersions,
    ),
    clockOffsetMs:
      Math.abs(clockOffsetMs) <= CLOCK_TOLERANCE_MS ? 0 : clockOffsetMs,
  };
}
