import type { PushResponse, PushResult } from '../api/types';
import type { AccountDatabase } from '../storage/AccountDatabase';
import { buildDraftMove } from '../storage/DraftStore';
import { buildSupersededEditValue } from '../storage/SupersededEditStore';
import type { Changes, RecordEntry, SyncRecord } from '../storage/types';
import { applyPushResult } from './applyPushResult';
import { buildResponseMetadata } from './responseMetadata';

/** Entries that still await a result come first. */
function selectBatch(
  database: AccountDatabase,
  batchSize: number,
): RecordEntry[] {
  const entries = database.getPendingEntries().filter(entry => !entry.error);
  return [
    ...entries.filter(entry => entry.inFlightRecord),
    ...entries.filter(entry => !entry.inFlightRecord),
  ].slice(0, batchSize);
}

function getInFlightRecord(entry: RecordEntry): SyncRecord {
  return (
    entry.inFlightRecord ?? { ...entry.record, version: entry.remoteVersion }
  );
}

/** Stores the next batch before it is sent, so that a retry repeats it exactly. */
export async function prepareBatch(
  database: AccountDatabase,
  batchSize: number,
): Promise<SyncRecord[]> {
  const { records } = await database.runTransaction(() => {
    const batch = selectBatch(database, batchSize);
    return {
      records: batch.map(getInFlightRecord),
      entries: batch
        .filter(entry => !entry.inFlightRecord)
        .map(entry => ({ ...entry, inFlightRecord: getInFlightRecord(entry) })),
    };
  });
  return records;
}

function getReceivedVersion(result: PushResult): number {
  if (result.status === 'rejected') {
    return 0;
  }
  return result.status === 'accepted'
    ? result.serverRecord?.version ?? result.version
    : result.serverRecord.version;
}

function buildResultChanges(
  database: AccountDatabase,
  pushedRecords: SyncRecord[],
  { results, serverTime }: PushResponse,
): Changes {
  const outcomes = pushedRecords.map((pushedRecord, index) => {
    // An entry is never removed, so a pushed record always has one.
    const entry = database.getEntry(pushedRecord.type, pushedRecord.id)!;
    return applyPushResult(
      {
        entry: { ...entry, inFlightRecord: undefined },
        pushedRecord,
        serverTime,
        createId: database.runtime.createId,
      },
      results[index],
    );
  });
  const schemeMoves = outcomes.flatMap(outcome => outcome.schemeMove ?? []);
  const supersededRecords = outcomes.flatMap(
    outcome => outcome.supersededRecord ?? [],
  );
  return {
    entries: outcomes.flatMap(outcome => outcome.entries),
    localValues: Object.assign(
      {},
      ...schemeMoves.map(move => buildDraftMove(database, move)),
      ...supersededRecords.map(record =>
        buildSupersededEditValue({ record, supersededAt: serverTime }),
      ),
    ),
    schemeMoves,
  };
}

export async function applyPushResponse(
  database: AccountDatabase,
  pushedRecords: SyncRecord[],
  response: PushResponse,
): Promise<void> {
  await database.runTransaction(() => ({
    ...buildResultChanges(database, pushedRecords, response),
    metadata: buildResponseMetadata(
      database,
      response.serverTime,
      response.results.map(getReceivedVersion),
    ),
  }));
}

/** A record that exceeds the body limit on its own must not block the records behind it. */
export async function rejectOversizedRecord(
  database: AccountDatabase,
  record: SyncRecord,
): Promise<void> {
  const result: PushResult = {
    status: 'rejected',
    code: 'recordTooLarge',
    message: 'The record exceeds the request body limit',
  };
  await database.runTransaction(() =>
    buildResultChanges(database, [record], {
      results: [result],
      serverTime: record.updatedAt,
    }),
  );
}
