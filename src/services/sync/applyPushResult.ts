import isDeepEqual from 'fast-deep-equal';

import type { PushResult } from '../api/types';
import type { RecordEntry, SchemeMove, SyncRecord } from '../storage/types';
import { adoptRecord } from './adoptRecord';
import { resolveSchemeConflict } from './schemeConflict';

type AcceptedResult = Extract<PushResult, { status: 'accepted' }>;

interface PushedEntry {
  /** The entry as it is now, without its `inFlightRecord`. */
  entry: RecordEntry;
  pushedRecord: SyncRecord;
  serverTime: string;
  createId(): string;
}

interface PushOutcome {
  entries: RecordEntry[];
  supersededRecord?: SyncRecord;
  schemeMove?: SchemeMove;
}

function isEditedMeanwhile({ entry, pushedRecord }: PushedEntry): boolean {
  return entry.record.changeId !== pushedRecord.changeId;
}

/** A payment is never restorable, because its deletion is final. */
function selectRestorableRecord(
  droppedRecord: SyncRecord | null | undefined,
  keptRecord: SyncRecord,
): SyncRecord | undefined {
  if (
    !droppedRecord ||
    droppedRecord.deleted ||
    droppedRecord.type === 'payment'
  ) {
    return undefined;
  }
  const isDifferent =
    keptRecord.deleted || !isDeepEqual(droppedRecord.data, keptRecord.data);
  return isDifferent ? droppedRecord : undefined;
}

function applyAcceptedResult(
  pushedEntry: PushedEntry,
  result: AcceptedResult,
): PushOutcome {
  const { entry, pushedRecord } = pushedEntry;
  const { version, updatedAt, serverRecord, overwrittenRecord } = result;
  const acceptedRecord = { ...pushedRecord, version, updatedAt };
  const supersededRecord = selectRestorableRecord(
    overwrittenRecord,
    pushedRecord,
  );
  if (isEditedMeanwhile(pushedEntry)) {
    // The edit is based on the accepted record, not on `serverRecord`, which it has never seen.
    const baseRecord =
      pushedRecord.type === 'scheme' ? acceptedRecord : undefined;
    return {
      entries: [{ ...entry, baseRecord, remoteVersion: version }],
      supersededRecord,
    };
  }
  return {
    entries: [adoptRecord(serverRecord ?? acceptedRecord, entry)],
    supersededRecord,
  };
}

export function applyPushResult(
  pushedEntry: PushedEntry,
  result: PushResult,
): PushOutcome {
  const { entry } = pushedEntry;
  if (result.status === 'accepted') {
    return applyAcceptedResult(pushedEntry, result);
  }
  if (result.status === 'conflict') {
    return resolveSchemeConflict({
      ...pushedEntry,
      serverRecord: result.serverRecord,
    });
  }
  if (isEditedMeanwhile(pushedEntry)) {
    return { entries: [entry] };
  }
  if (result.status === 'rejected') {
    return {
      entries: [
        { ...entry, error: { code: result.code, message: result.message } },
      ],
    };
  }
  return {
    entries: [adoptRecord(result.serverRecord, entry)],
    supersededRecord: selectRestorableRecord(entry.record, result.serverRecord),
  };
}
