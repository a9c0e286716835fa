import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import type { KeyValueStore } from '../../platform/PlatformServices';
import { Emitter } from '../Emitter';
import { MediaKeyIndex } from './MediaKeyIndex';
import {
  loadContents,
  serializeChanges,
  type StoredContents,
} from './storageFormat';
import type { Changes, RecordEntry, Runtime, SyncMetadata } from './types';

const SYSTEM_RUNTIME: Runtime = {
  getTimeMs: () => Date.now(),
  createId: () => createUuid(),
};

/** One account's stored values, mirrored in memory. Memory changes only after the write succeeds. */
export class AccountDatabase {
  private readonly mutex = new Mutex();
  private readonly commitEmitter = new Emitter<Changes>();
  private readonly entriesByType = new Map<string, Map<string, RecordEntry>>();
  private readonly pendingEntries = new Set<RecordEntry>();
  private readonly localValues: Map<string, unknown>;
  private metadata: SyncMetadata;
  private mediaKeyIndex: MediaKeyIndex | null = null;
  private pendingEntryList: RecordEntry[] | null = null;
  private isClosed = false;

  readonly subscribe = this.commitEmitter.subscribe;

  private constructor(
    private readonly storage: KeyValueStore,
    readonly runtime: Runtime,
    contents: StoredContents,
  ) {
    this.metadata = contents.metadata;
    this.localValues = contents.localValues;
    for (const entry of contents.entries) {
      this.replaceEntry(entry);
    }
  }

  static async open(
    storage: KeyValueStore,
    runtime = SYSTEM_RUNTIME,
  ): Promise<AccountDatabase> {
    return new AccountDatabase(storage, runtime, await loadContents(storage));
  }

  getEntry(type: string, id: string): RecordEntry | undefined {
    return this.getEntriesById(type).get(id);
  }

  getEntries(type: string): RecordEntry[] {
    return [...this.getEntriesById(type).values()];
  }

  getAllEntries(): RecordEntry[] {
    return [...this.entriesByType.keys()].flatMap(type =>
      this.getEntries(type),
    );
  }

  getEntryCount(): number {
    return [...this.entriesByType.values()].reduce(
      (count, entries) => count + entries.size,
      0,
    );
  }

  /** The same array until an entry changes. */
  getPendingEntries(): readonly RecordEntry[] {
    this.pendingEntryList ??= [...this.pendingEntries];
    return this.pendingEntryList;
  }

  getMetadata(): SyncMetadata {
    return this.metadata;
  }

  getLocalValue<Value>(key: string): Value | undefined {
    return this.localValues.get(key) as Value | undefined;
  }

  getLocalValues<Value>(keyPrefix: string): Value[] {
    return [...this.localValues]
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([, value]) => value as Value);
  }

  /** Built on first use, because it visits every field and would delay the first screen. */
  getMediaKeyIndex(): MediaKeyIndex {
    if (!this.mediaKeyIndex) {
      this.mediaKeyIndex = new MediaKeyIndex();
      for (const entry of this.getAllEntries()) {
        this.mediaKeyIndex.addRecord(entry.record);
      }
    }
    return this.mediaKeyIndex;
  }

  /** Reads, decides and writes as one step: `decideChanges` sees no concurrent write. */
  runTransaction<Result extends Changes>(
    decideChanges: () => Result,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new Error('The account database is closed');
      }
      const changes = decideChanges();
      const jsonByKey = serializeChanges(changes, this.metadata);
      if (Object.keys(jsonByKey).length > 0) {
        await this.storage.setMany(jsonByKey);
        this.applyChanges(changes);
        this.commitEmitter.emit(changes);
      }
      return changes;
    });
  }

  /** Refuses further writes, which would recreate the data of an erased account. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }

  private getEntriesById(type: string): Map<string, RecordEntry> {
    let entriesById = this.entriesByType.get(type);
    if (!entriesById) {
      entriesById = new Map();
      this.entriesByType.set(type, entriesById);
    }
    return entriesById;
  }

  private applyChanges({
    entries = [],
    localValues = {},
    metadata,
  }: Changes): void {
    for (const entry of entries) {
      this.replaceEntry(entry);
      this.pendingEntryList = null;
    }
    for (const [key, value] of Object.entries(localValues)) {
      if (value === null) {
        this.localValues.delete(key);
      } else {
        this.localValues.set(key, value);
      }
    }
    if (metadata) {
      this.metadata = { ...this.metadata, ...metadata };
    }
  }

  private replaceEntry(entry: RecordEntry): void {
    const entriesById = this.getEntriesById(entry.record.type);
    const previousEntry = entriesById.get(entry.record.id);
    entriesById.set(entry.record.id, entry);
    if (previousEntry) {
      this.pendingEntries.delete(previousEntry);
      this.mediaKeyIndex?.removeRecord(previousEntry.record);
    }
    if (entry.pending) {
      this.pendingEntries.add(entry);
    }
    this.mediaKeyIndex?.addRecord(entry.record);
  }
}
