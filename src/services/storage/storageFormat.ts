import {
  MAX_KEYS_PER_CALL,
  type KeyValueStore,
} from '../../platform/PlatformServices';
import { splitIntoChunks } from '../splitIntoChunks';
import type { Changes, RecordEntry, SyncMetadata } from './types';

const FORMAT_VERSION = 1;
const METADATA_KEY = 'syncMetadata';
const RECORD_KEY_PREFIX = 'record:';

// One key of each call is reserved for the metadata.
export const MAX_ENTRIES_PER_CALL = MAX_KEYS_PER_CALL - 1;

const INITIAL_METADATA: SyncMetadata = {
  formatVersion: FORMAT_VERSION,
  cursor: null,
  knownVersion: 0,
  clockOffsetMs: 0,
  uploadQueue: [],
  lastSyncedAt: null,
};

export class StorageFormatError extends Error {}

export interface StoredContents {
  entries: RecordEntry[];
  metadata: SyncMetadata;
  localValues: Map<string, unknown>;
}

async function loadMetadata(storage: KeyValueStore): Promise<SyncMetadata> {
  const json = (await storage.getMany([METADATA_KEY]))[METADATA_KEY];
  if (!json) {
    await storage.setMany({ [METADATA_KEY]: JSON.stringify(INITIAL_METADATA) });
    return INITIAL_METADATA;
  }
  const metadata: SyncMetadata = JSON.parse(json);
  if (metadata.formatVersion > FORMAT_VERSION) {
    throw new StorageFormatError(
      `formatVersion must be at most ${FORMAT_VERSION}, received ${metadata.formatVersion}`,
    );
  }
  return metadata;
}

export async function loadContents(
  storage: KeyValueStore,
): Promise<StoredContents> {
  const metadata = await loadMetadata(storage);
  const entries: RecordEntry[] = [];
  const localValues = new Map<string, unknown>();

  for (const keys of splitIntoChunks(
    await storage.getAllKeys(),
    MAX_KEYS_PER_CALL,
  )) {
    const jsonByKey = await storage.getMany(keys);
    const removedKeys: string[] = [];
    for (const key of keys) {
      const value = JSON.parse(jsonByKey[key] ?? 'null');
      if (value === null) {
        removedKeys.push(key);
      } else if (key.startsWith(RECORD_KEY_PREFIX)) {
        entries.push(value);
      } else if (key !== METADATA_KEY) {
        localValues.set(key, value);
      }
    }
    if (removedKeys.length > 0) {
      // A full disk must not stop the app from opening; the next start repeats the removal.
      await storage.removeMany(removedKeys).catch(() => {});
    }
  }
  return { entries, metadata, localValues };
}

/**
 * No storage transaction spans a set and a remove, so a removed value is written as `null`,
 * and `loadContents` removes its key at the next start.
 */
export function serializeChanges(
  changes: Changes,
  metadata: SyncMetadata,
): Record<string, string> {
  const jsonByKey: Record<string, string> = {};
  for (const entry of changes.entries ?? []) {
    const { type, id } = entry.record;
    jsonByKey[`${RECORD_KEY_PREFIX}${type}:${id}`] = JSON.stringify(entry);
  }
  for (const [key, value] of Object.entries(changes.localValues ?? {})) {
    jsonByKey[key] = JSON.stringify(value);
  }
  if (changes.metadata) {
    jsonByKey[METADATA_KEY] = JSON.stringify({
      ...metadata,
      ...changes.metadata,
    });
  }
  return jsonByKey;
}
