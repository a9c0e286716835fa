import type { MediaKey } from '../../domain/records';
import { collectMediaKeys } from './mediaKeys';
import type { SyncRecord } from './types';

/** Counts the records that name each media key. */
export class MediaKeyIndex {
  private readonly liveCounts = new Map<MediaKey, number>();
  private readonly tombstoneCounts = new Map<MediaKey, number>();

  addRecord(record: SyncRecord): void {
    this.updateCounts(record, 1);
  }

  removeRecord(record: SyncRecord): void {
    this.updateCounts(record, -1);
  }

  /** Whether a live record or a tombstone names `key`. */
  hasKey(key: MediaKey): boolean {
    return this.liveCounts.has(key) || this.tombstoneCounts.has(key);
  }

  getLiveKeys(): MediaKey[] {
    return [...this.liveCounts.keys()];
  }

  private updateCounts(record: SyncRecord, increment: number): void {
    const counts = record.deleted ? this.tombstoneCounts : this.liveCounts;
    for (const key of collectMediaKeys(record.data)) {
      const count = (counts.get(key) ?? 0) + increment;
      if (count === 0) {
        counts.delete(key);
      } else {
        counts.set(key, count);
      }
    }
  }
}
