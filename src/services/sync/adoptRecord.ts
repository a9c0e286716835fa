import type { RecordEntry, SyncRecord } from '../storage/types';

/** The entry for a record exactly as the server holds it. */
export function adoptRecord(
  record: SyncRecord,
  previousEntry?: RecordEntry,
): RecordEntry {
  return {
    record,
    localVersion: previousEntry?.localVersion ?? 0,
    remoteVersion: record.version,
    pending: false,
  };
}
