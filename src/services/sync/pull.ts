import type { PullResponse } from '../api/types';
import type { AccountDatabase } from '../storage/AccountDatabase';
import type { RecordEntry, SyncRecord } from '../storage/types';
import { adoptRecord } from './adoptRecord';
import { buildResponseMetadata } from './responseMetadata';

/** A pending entry is skipped, because its push decides the outcome. */
function adoptPulledRecords(
  database: AccountDatabase,
  records: SyncRecord[],
): RecordEntry[] {
  return records.flatMap(record => {
    const entry = database.getEntry(record.type, record.id);
    const isCurrent = entry?.remoteVersion === record.version;
    return entry?.pending || isCurrent ? [] : adoptRecord(record, entry);
  });
}

/** Stores a page and its cursor in one write, so that an interrupted pull resumes after it. */
export async function applyPullResponse(
  database: AccountDatabase,
  page: PullResponse,
): Promise<void> {
  const versions = page.records.map(record => record.version);
  await database.runTransaction(() => ({
    entries: adoptPulledRecords(database, page.records),
    metadata: {
      ...buildResponseMetadata(database, page.serverTime, versions),
      cursor: page.cursor,
      lastSyncedAt: page.hasMore
        ? database.getMetadata().lastSyncedAt
        : new Date(database.runtime.getTimeMs()).toISOString(),
    },
  }));
}
