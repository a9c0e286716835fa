import type { SchemeData } from '../../domain/records';
import {
  appendCopySuffix,
  areSchemesEqual,
  inheritCopySuffix,
} from '../storage/schemeEquality';
import type { RecordEntry, SchemeMove, SyncRecord } from '../storage/types';
import { adoptRecord } from './adoptRecord';

interface SchemeConflict {
  entry: RecordEntry;
  serverRecord: SyncRecord;
  serverTime: string;
  createId(): string;
}

interface ConflictResolution {
  entries: RecordEntry[];
  schemeMove?: SchemeMove;
}

function getSchemeData(record: SyncRecord): SchemeData {
  return record.data as SchemeData;
}

function areRecordsEqual(first: SyncRecord, second?: SyncRecord): boolean {
  return (
    first.deleted === second?.deleted &&
    areSchemesEqual(getSchemeData(first), getSchemeData(second))
  );
}

/** Keeps `updatedAt`, because a suffix is not an edit by the user. */
function saveRenamedData(
  entry: RecordEntry,
  data: SchemeData,
  createId: () => string,
): RecordEntry {
  if (data === entry.record.data) {
    return entry;
  }
  return {
    ...entry,
    record: { ...entry.record, data, changeId: createId() },
    localVersion: entry.localVersion + 1,
    pending: true,
    baseRecord: entry.pending ? entry.baseRecord : entry.record,
  };
}

function keepOneSide(
  keptEntry: RecordEntry,
  droppedRecord: SyncRecord,
  { entry, createId }: SchemeConflict,
): ConflictResolution {
  const data = inheritCopySuffix(
    getSchemeData(keptEntry.record),
    getSchemeData(droppedRecord),
    entry.baseRecord && getSchemeData(entry.baseRecord),
  );
  return { entries: [saveRenamedData(keptEntry, data, createId)] };
}

function keepServerRecord(conflict: SchemeConflict): ConflictResolution {
  const { entry, serverRecord } = conflict;
  return keepOneSide(adoptRecord(serverRecord, entry), entry.record, conflict);
}

function keepLocalRecord(conflict: SchemeConflict): ConflictResolution {
  const { entry, serverRecord } = conflict;
  const rebasedEntry = {
    ...entry,
    baseRecord: serverRecord,
    remoteVersion: serverRecord.version,
  };
  return keepOneSide(rebasedEntry, serverRecord, conflict);
}

function isLocalRecordNewer({
  entry,
  serverRecord,
  serverTime,
}: SchemeConflict): boolean {
  const localTimeMs = Math.min(
    Date.parse(entry.record.updatedAt),
    Date.parse(serverTime),
  );
  return localTimeMs >= Date.parse(serverRecord.updatedAt);
}

function keepBothRecords(conflict: SchemeConflict): ConflictResolution {
  const { entry, serverRecord, createId } = conflict;
  const serverEntry = adoptRecord(serverRecord, entry);
  const localEntry: RecordEntry = {
    record: {
      ...entry.record,
      id: createId(),
      changeId: createId(),
      version: 0,
    },
    localVersion: 1,
    remoteVersion: 0,
    pending: true,
  };
  const [olderEntry, newerEntry] = isLocalRecordNewer(conflict)
    ? [serverEntry, localEntry]
    : [localEntry, serverEntry];
  const copyData = appendCopySuffix(getSchemeData(newerEntry.record));
  return {
    entries: [olderEntry, saveRenamedData(newerEntry, copyData, createId)],
    schemeMove: { fromId: entry.record.id, toId: localEntry.record.id },
  };
}

/** Keeps both versions only when both sides made different edits to a live scheme. */
export function resolveSchemeConflict(
  conflict: SchemeConflict,
): ConflictResolution {
  const {
    entry: { record, baseRecord },
    serverRecord,
  } = conflict;
  if (
    areRecordsEqual(record, serverRecord) ||
    areRecordsEqual(record, baseRecord)
  ) {
    return keepServerRecord(conflict);
  }
  if (areRecordsEqual(serverRecord, baseRecord) || serverRecord.deleted) {
    return keepLocalRecord(conflict);
  }
  return record.deleted
    ? keepServerRecord(conflict)
    : keepBothRecords(conflict);
}
