import type { KeyValueStore } from '../platform/PlatformServices';
import { AccountDatabase } from '../services/storage/AccountDatabase';
import { DraftStore } from '../services/storage/DraftStore';
import { RecordStore } from '../services/storage/RecordStore';
import { SupersededEditStore } from '../services/storage/SupersededEditStore';
import type { Runtime } from '../services/storage/types';
import { InMemoryKeyValueStore } from './platform/InMemoryKeyValueStore';

export interface Stores {
  storage: KeyValueStore;
  database: AccountDatabase;
  recordStore: RecordStore;
  draftStore: DraftStore;
  supersededEditStore: SupersededEditStore;
}

/** Opening the same `storage` again simulates a restart of the app. */
export async function openStores(
  storage: KeyValueStore = new InMemoryKeyValueStore(),
  runtime?: Runtime,
): Promise<Stores> {
  const database = await AccountDatabase.open(storage, runtime);
  const recordStore = new RecordStore(database);
  return {
    storage,
    database,
    recordStore,
    draftStore: new DraftStore(database, recordStore),
    supersededEditStore: new SupersededEditStore(database),
  };
}
