import {
  countJsonBytes,
  MAX_JSON_BODY_BYTES,
  MAX_RECORDS_PER_BATCH,
} from './limits';
import type { PushResult, Schemas, SyncRecord } from './types';
import { findRecordRejection } from './validation';

type AcceptedResult = Schemas['AcceptedResult'];

function getRecordKey({ type, id }: SyncRecord): string {
  return `${type}:${id}`;
}

function getChangeKey(record: SyncRecord): string {
  return `${getRecordKey(record)}:${record.changeId}`;
}

function getClampedTimeMs(record: SyncRecord): number {
  return Math.min(Date.parse(record.updatedAt), Date.now());
}

/** One account's records, with the server's push and pull rules. */
export class AccountRecords {
  private readonly recordsByKey = new Map<string, SyncRecord>();
  private readonly resultsByChangeKey = new Map<string, AcceptedResult>();
  private readonly versions = new Set([0]);
  private lastVersion = 0;

  hasVersion(version: number): boolean {
    return this.versions.has(version);
  }

  getLiveRecords(): SyncRecord[] {
    return [...this.recordsByKey.values()].filter(record => !record.deleted);
  }

  pushBatch(records: SyncRecord[]): PushResult[] {
    const seenKeys = new Set<string>();
    return records.map(record => {
      const rejection = findRecordRejection(record);
      if (rejection) {
        return rejection;
      }
      const key = getRecordKey(record);
      if (seenKeys.has(key)) {
        const message = `${key} occurs earlier in the batch`;
        return { status: 'rejected', code: 'recordDuplicated', message };
      }
      seenKeys.add(key);
      return this.pushRecord(record);
    });
  }

  pullPage(sinceVersion: number): { records: SyncRecord[]; hasMore: boolean } {
    const changedRecords = [...this.recordsByKey.values()]
      .filter(record => record.version > sinceVersion)
      .sort((first, second) => first.version - second.version);
    const records: SyncRecord[] = [];
    let byteCount = 0;
    for (const record of changedRecords.slice(0, MAX_RECORDS_PER_BATCH)) {
      byteCount += countJsonBytes(record);
      if (byteCount > MAX_JSON_BODY_BYTES) {
        break;
      }
      records.push(record);
    }
    return { records, hasMore: records.length < changedRecords.length };
  }

  private pushRecord(pushed: SyncRecord): PushResult {
    const stored = this.recordsByKey.get(getRecordKey(pushed));
    const earlierResult = this.resultsByChangeKey.get(getChangeKey(pushed));
    if (earlierResult) {
      const isLatest = earlierResult.version === stored?.version;
      return isLatest
        ? earlierResult
        : { ...earlierResult, serverRecord: stored };
    }
    if (!stored || pushed.version >= stored.version) {
      return this.writeRecord(pushed, stored);
    }
    if (pushed.type === 'scheme') {
      return { status: 'conflict', serverRecord: stored };
    }
    if (pushed.type === 'payment') {
      return pushed.deleted
        ? this.writeRecord(pushed, stored)
        : { status: 'superseded', serverRecord: stored };
    }
    return getClampedTimeMs(pushed) > Date.parse(stored.updatedAt)
      ? { ...this.writeRecord(pushed, stored), overwrittenRecord: stored }
      : { status: 'superseded', serverRecord: stored };
  }

  private writeRecord(pushed: SyncRecord, stored?: SyncRecord): AcceptedResult {
    const earliestTimeMs = stored ? Date.parse(stored.updatedAt) + 1 : 0;
    const updatedAt = new Date(
      Math.max(getClampedTimeMs(pushed), earliestTimeMs),
    ).toISOString();
    const version = Math.max(this.lastVersion + 1, Date.now() * 1000);
    const result: AcceptedResult = { status: 'accepted', version, updatedAt };
    this.lastVersion = version;
    this.versions.add(version);
    this.recordsByKey.set(getRecordKey(pushed), {
      ...pushed,
      version,
      updatedAt,
    });
    this.resultsByChangeKey.set(getChangeKey(pushed), result);
    return result;
  }
}
