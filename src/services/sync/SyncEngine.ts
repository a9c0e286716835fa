import { Mutex } from 'async-mutex';
import isDeepEqual from 'fast-deep-equal';

import type { PlatformServices } from '../../platform/PlatformServices';
import type { SyncApi } from '../api/types';
import { calculateRetryDelayMs } from '../backoff';
import { Emitter, type Unsubscribe } from '../Emitter';
import type {
  MediaTransferQueue,
  TransferCounts,
} from '../media/MediaTransferQueue';
import { restoreOrdersInUse } from '../orders/orderRecords';
import type { AccountDatabase } from '../storage/AccountDatabase';
import type { RecordStore } from '../storage/RecordStore';
import type { SupersededEditStore } from '../storage/SupersededEditStore';
import { Timer } from '../Timer';
import type { LiveUpdates } from './LiveUpdates';
import { RecordSynchronizer } from './RecordSynchronizer';
import { reportSyncFailure, type SyncFailure } from './syncFailure';

const POLL_INTERVAL_MS = 60_000;

export interface SyncStatus extends TransferCounts {
  isSyncing: boolean;
  /** Why the last attempt failed; null after a success. */
  failure: SyncFailure | null;
  /** Null until this device's first pull completes. */
  lastSyncedAt: string | null;
  recordCount: number;
  /** Pending records, without the rejected ones. */
  pendingCount: number;
  rejectedCount: number;
  supersededCount: number;
}

interface SyncEngineOptions {
  api: SyncApi;
  database: AccountDatabase;
  liveUpdates: Pick<LiveUpdates, 'connect' | 'disconnect' | 'subscribe'>;
  platform: Pick<PlatformServices, 'crashReporter' | 'network'>;
  recordStore: RecordStore;
  supersededEditStore: SupersededEditStore;
  transferQueue: MediaTransferQueue;
}

/** Decides when to sync, and reports the status. Records go first, then images. */
export class SyncEngine {
  private readonly statusEmitter = new Emitter();
  private readonly syncMutex = new Mutex();
  private readonly syncTimer = new Timer(() => this.requestSync());
  private readonly synchronizer: RecordSynchronizer;
  private subscriptions: Unsubscribe[] = [];
  private queuedSync: Promise<void> | null = null;
  private status: SyncStatus | null = null;
  private isStatusStale = true;
  private isStarted = false;
  private isSyncing = false;
  private shouldRetryRejected = true;
  private failure: SyncFailure | null = null;
  private failureCount = 0;
  private lastSyncedAt: string | null;

  readonly subscribe = this.statusEmitter.subscribe;

  constructor(private readonly options: SyncEngineOptions) {
    this.lastSyncedAt = options.database.getMetadata().lastSyncedAt;
    this.synchronizer = new RecordSynchronizer(options.database, options.api);
    options.database.subscribe(() => this.publishStatus());
    options.transferQueue.subscribe(() => this.publishStatus());
  }

  start(): void {
    const { database, liveUpdates, platform } = this.options;
    this.isStarted = true;
    this.subscriptions = [
      database.subscribe(changes => changes.isLocalSave && this.requestSync()),
      liveUpdates.subscribe(() => this.requestSync()),
      platform.network.subscribe(() => this.reconnect()),
    ];
    this.reconnect();
  }

  /** Resolves once no sync step can write any more. */
  async stop(): Promise<void> {
    this.isStarted = false;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.options.liveUpdates.disconnect();
    await this.syncMutex.waitForUnlock();
    this.syncTimer.cancel();
    await this.options.transferQueue.stop();
  }

  /** For a return to the foreground or a network change. Never rejects. */
  reconnect(): Promise<void> {
    const { liveUpdates, platform } = this.options;
    if (this.isStarted && platform.network.isOnline()) {
      liveUpdates.connect();
    } else {
      liveUpdates.disconnect();
    }
    this.failureCount = 0;
    return this.requestSync();
  }

  /** Syncs at once, and retries what the server rejected. Never rejects: see `getStatus().failure`. */
  syncNow(): Promise<void> {
    this.shouldRetryRejected = true;
    return this.requestSync();
  }

  /** The same object until a field changes. */
  getStatus(): SyncStatus {
    if (!this.status || this.isStatusStale) {
      const status = this.calculateStatus();
      this.status =
        this.status && isDeepEqual(status, this.status) ? this.status : status;
      this.isStatusStale = false;
    }
    return this.status;
  }

  /** One sync runs at a time, and the requests that arrive meanwhile share the next one. */
  private requestSync(): Promise<void> {
    this.queuedSync ??= this.syncMutex.runExclusive(async () => {
      this.queuedSync = null;
      if (this.isStarted) {
        await this.runSync();
      }
    });
    return this.queuedSync;
  }

  private async runSync(): Promise<void> {
    this.isSyncing = true;
    this.publishStatus();

    this.failure = this.options.platform.network.isOnline()
      ? await this.attemptSync()
      : 'offline';
    if (this.failure) {
      this.failureCount += 1;
      this.options.transferQueue.pause();
      this.syncTimer.schedule(calculateRetryDelayMs(this.failureCount));
    } else {
      this.failureCount = 0;
      this.options.transferQueue.resume();
      this.syncTimer.schedule(POLL_INTERVAL_MS);
    }

    // Read after the downloads are queued, or the status would briefly say that all is synced.
    this.lastSyncedAt = this.options.database.getMetadata().lastSyncedAt;
    this.isSyncing = false;
    this.publishStatus();
  }

  private async attemptSync(): Promise<SyncFailure | null> {
    const { platform, recordStore, supersededEditStore, transferQueue } =
      this.options;
    try {
      if (this.shouldRetryRejected) {
        this.shouldRetryRejected = false;
        transferQueue.retryRejectedUploads();
        await this.synchronizer.retryRejectedRecords();
      }
      const { missingMedia, serverTime } =
        await this.synchronizer.syncRecords();
      await restoreOrdersInUse(recordStore);
      await transferQueue.updateQueues(missingMedia);
      await supersededEditStore.removeExpiredEdits(serverTime);
      return null;
    } catch (error) {
      return reportSyncFailure(error, platform.crashReporter);
    }
  }

  private publishStatus(): void {
    this.isStatusStale = true;
    this.statusEmitter.emit();
  }

  private calculateStatus(): SyncStatus {
    const { database, supersededEditStore, transferQueue } = this.options;
    const pendingEntries = database.getPendingEntries();
    const rejectedCount = pendingEntries.filter(entry => entry.error).length;
    return {
      ...transferQueue.getCounts(),
      isSyncing: this.isSyncing,
      failure: this.failure ?? transferQueue.getFailure(),
      lastSyncedAt: this.lastSyncedAt,
      recordCount: database.getEntryCount(),
      pendingCount: pendingEntries.length - rejectedCount,
      rejectedCount,
      supersededCount: supersededEditStore.getEdits().length,
    };
  }
}
