import isDeepEqual from 'fast-deep-equal';

import type { RecordType } from '../../domain/records';
import type { AccountDatabase } from './AccountDatabase';
import { collectMediaKeys } from './mediaKeys';
import { hasUnknownEnumValue, preserveUnknownFields } from './recordSchemas';
import type { Changes, RecordEntry, SyncRecord } from './types';

export class ReadOnlyRecordError extends Error {}

export interface LocalSave {
  type: RecordType;
  id: string;
  data: SyncRecord['data'];
  deleted: boolean;
}

/** The JSON round trip drops `undefined` fields, so that memory equals what is stored. */
function normalizeData(
  { type, data }: LocalSave,
  storedRecord?: SyncRecord,
): SyncRecord['data'] {
  return JSON.parse(
    JSON.stringify(preserveUnknownFields(type, storedRecord?.data ?? {}, data)),
  );
}

/** Later than the previous save even when the device's clock has moved back. */
function calculateUpdatedAt(
  database: AccountDatabase,
  storedRecord?: SyncRecord,
): string {
  const serverTimeMs =
    database.runtime.getTimeMs() + database.getMetadata().clockOffsetMs;
  const earliestTimeMs = storedRecord
    ? Date.parse(storedRecord.updatedAt) + 1
    : 0;
  return new Date(Math.max(serverTimeMs, earliestTimeMs)).toISOString();
}

function selectBaseRecord(entry?: RecordEntry): SyncRecord | undefined {
  return entry?.record.type === 'scheme' && !entry.pending
    ? entry.record
    : entry?.baseRecord;
}

/** Returns null when the save changes nothing. */
function buildSavedEntry(
  database: AccountDatabase,
  save: LocalSave,
): RecordEntry | null {
  const { type, id, deleted } = save;
  const entry = database.getEntry(type, id);
  const data = normalizeData(save, entry?.record);
  const isDataChanged = !isDeepEqual(data, entry?.record.data);
  if (!isDataChanged && deleted === entry?.record.deleted) {
    return null;
  }
  if (isDataChanged && entry && hasUnknownEnumValue(type, entry.record.data)) {
    throw new ReadOnlyRecordError(
      `${type} ${id} is read-only: its data holds an unknown enum value`,
    );
  }

  const remoteVersion = entry?.remoteVersion ?? 0;
  return {
    record: {
      type,
      id,
      changeId: database.runtime.createId(),
      version: remoteVersion,
      updatedAt: calculateUpdatedAt(database, entry?.record),
      deleted,
      data,
    },
    localVersion: (entry?.localVersion ?? 0) + 1,
    remoteVersion,
    pending: true,
    inFlightRecord: entry?.inFlightRecord,
    baseRecord: selectBaseRecord(entry),
  };
}

/** A key that another record already names is either uploaded or queued. */
function queueNewImages(
  database: AccountDatabase,
  entries: RecordEntry[],
): Changes['metadata'] {
  const mediaKeys = collectMediaKeys(entries.map(entry => entry.record.data));
  const newKeys = [...mediaKeys].filter(
    key => !database.getMediaKeyIndex().hasKey(key),
  );
  if (newKeys.length === 0) {
    return undefined;
  }
  return {
    uploadQueue: [
      ...new Set([...database.getMetadata().uploadQueue, ...newKeys]),
    ],
  };
}

/** The changes that store `saves` as pending and queue their images. Call it inside a transaction. */
export function buildSaveChanges(
  database: AccountDatabase,
  saves: LocalSave[],
): Changes {
  const entries = saves.flatMap(save => buildSavedEntry(database, save) ?? []);
  return {
    entries,
    metadata: queueNewImages(database, entries),
    isLocalSave: true,
  };
}
