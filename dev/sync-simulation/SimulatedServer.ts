import { ApiError } from '../../src/services/api/ApiError';
import type {
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
} from '../../src/services/api/types';
import type { SyncRecord } from '../../src/services/storage/types';
import { AccountRecords } from '../stand-in-server/AccountRecords';
import { MAX_RECORDS_PER_BATCH } from '../stand-in-server/limits';

/** The stand-in server's sync rules for one account, without HTTP. */
export class SimulatedServer {
  private records = new AccountRecords();

  /** A small `pageSize` lets other writes fall between the pages of a pull. */
  constructor(private readonly pageSize = MAX_RECORDS_PER_BATCH) {}

  getRecords(): SyncRecord[] {
    return this.records.pullPage(0).records;
  }

  pushRecords({ knownVersion, records }: PushRequest): PushResponse {
    this.assertKnownVersion(knownVersion);
    return {
      results: this.records.pushBatch(records),
      serverTime: this.getServerTime(),
    };
  }

  pullRecords({ knownVersion, since }: PullQuery): PullResponse {
    this.assertKnownVersion(knownVersion);
    const sinceVersion = Number(since ?? 0);
    const page = this.records.pullPage(sinceVersion);
    const records = page.records.slice(0, this.pageSize);
    return {
      records,
      cursor: String(records.at(-1)?.version ?? sinceVersion),
      hasMore: page.hasMore || records.length < page.records.length,
      missingMedia: [],
      serverTime: this.getServerTime(),
    };
  }

  /** Returns the function that restores the backup. */
  createBackup(): () => void {
    const backup = Object.assign(
      new AccountRecords(),
      structuredClone(this.records),
    );
    return () => {
      this.records = backup;
    };
  }

  private getServerTime(): string {
    return new Date(Date.now()).toISOString();
  }

  private assertKnownVersion(knownVersion: number): void {
    if (!this.records.hasVersion(knownVersion)) {
      throw new ApiError(410, 'versionUnknown');
    }
  }
}
