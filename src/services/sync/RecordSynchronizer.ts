import { hasErrorCode, hasErrorStatus } from '../api/ApiError';
import type { PullResponse, SyncApi } from '../api/types';
import { splitIntoChunks } from '../splitIntoChunks';
import type { AccountDatabase } from '../storage/AccountDatabase';
import { MAX_ENTRIES_PER_CALL } from '../storage/storageFormat';
import type { RecordEntry, SyncRecord } from '../storage/types';
import { applyPullResponse } from './pull';
import { applyPushResponse, prepareBatch, rejectOversizedRecord } from './push';

const MAX_BATCH_SIZE = 200;

/** Exchanges records with the server. It has no timers: `SyncEngine` decides when it runs. */
export class RecordSynchronizer {
  private batchSize = MAX_BATCH_SIZE;

  constructor(
    private readonly database: AccountDatabase,
    private readonly api: SyncApi,
  ) {}

  /** Pushes every pending record, then pulls every remote change. Resolves the last page. */
  async syncRecords(): Promise<PullResponse> {
    try {
      return await this.pushAndPull();
    } catch (error) {
      if (!hasErrorStatus(error, 410)) {
        throw error;
      }
      await this.resetAfterServerRestore();
      return this.pushAndPull();
    }
  }

  /** Makes the next push include the records that the server rejected. */
  retryRejectedRecords(): Promise<void> {
    const rejectedEntries = this.database
      .getPendingEntries()
      .filter(entry => entry.error);
    return this.updateEntries(rejectedEntries, { error: undefined });
  }

  private async pushAndPull(): Promise<PullResponse> {
    await this.pushPendingRecords();
    return this.pullRemoteRecords();
  }

  private async pushPendingRecords(): Promise<void> {
    let records = await prepareBatch(this.database, this.batchSize);
    while (records.length > 0) {
      await this.pushBatch(records);
      records = await prepareBatch(this.database, this.batchSize);
    }
    this.batchSize = MAX_BATCH_SIZE;
  }

  private async pushBatch(records: SyncRecord[]): Promise<void> {
    const { knownVersion } = this.database.getMetadata();
    try {
      const response = await this.api.pushRecords({ knownVersion, records });
      await applyPushResponse(this.database, records, response);
    } catch (error) {
      const isBodyTooLarge = hasErrorStatus(error, 413);
      if (isBodyTooLarge || hasErrorCode(error, 'timeout')) {
        this.batchSize = Math.ceil(records.length / 2);
      }
      if (!isBodyTooLarge) {
        throw error;
      }
      if (records.length === 1) {
        await rejectOversizedRecord(this.database, records[0]);
        this.batchSize = MAX_BATCH_SIZE;
      }
    }
  }

  private async pullRemoteRecords(): Promise<PullResponse> {
    let page: PullResponse;
    do {
      const { cursor, knownVersion } = this.database.getMetadata();
      page = await this.api.pullRecords({
        since: cursor ?? undefined,
        knownVersion,
      });
      await applyPullResponse(this.database, page);
    } while (page.hasMore);
    return page;
  }

  /** `knownVersion` is cleared last, so that an interrupted reset gets 410 again and repeats. */
  private async resetAfterServerRestore(): Promise<void> {
    await this.updateEntries(this.database.getAllEntries(), {
      pending: true,
      baseRecord: undefined,
    });
    await this.database.runTransaction(() => ({
      metadata: { cursor: null, knownVersion: 0 },
    }));
  }

  private async updateEntries(
    entries: RecordEntry[],
    changedFields: Partial<RecordEntry>,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(entries, MAX_ENTRIES_PER_CALL)) {
      await this.database.runTransaction(() => ({
        // Each entry is read again, because the user can save between two chunks.
        entries: chunk.map(({ record }) => ({
          ...this.database.getEntry(record.type, record.id)!,
          ...changedFields,
        })),
      }));
    }
  }
}
