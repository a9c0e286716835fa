import isDeepEqual from 'fast-deep-equal';

import type { MediaKey } from '../../domain/records';
import type { CrashReporter } from '../../platform/PlatformServices';
import type { AccountApi } from '../api/AccountApi';
import { hasErrorStatus } from '../api/ApiError';
import { calculateRetryDelayMs } from '../backoff';
import { Emitter } from '../Emitter';
import type { AccountDatabase } from '../storage/AccountDatabase';
import { reportSyncFailure, type SyncFailure } from '../sync/syncFailure';
import { Timer } from '../Timer';
import { DownloadQueue } from './DownloadQueue';
import type { MediaStore } from './MediaStore';

const MAX_CONCURRENT_TRANSFERS = 3;

export interface TransferCounts {
  uploadCount: number;
  rejectedUploadCount: number;
  downloadCount: number;
  /** Images that records name but that no device has uploaded yet. */
  unavailableCount: number;
  /** Completed since the queues were last empty. */
  transferredCount: number;
}

interface MediaTransferQueueOptions {
  api: Pick<AccountApi, 'uploadMedia' | 'downloadMedia'>;
  crashReporter: CrashReporter;
  database: AccountDatabase;
  mediaStore: MediaStore;
}

/**
 * Transfers images in this order: those a screen is showing, uploads, then all other downloads.
 * The upload queue is stored; the download queue is derived from the stored records and files.
 */
export class MediaTransferQueue {
  private readonly changeEmitter = new Emitter();
  private readonly activeTransfers = new Map<MediaKey, Promise<void>>();
  private readonly rejectedUploads = new Set<MediaKey>();
  private readonly failedKeys = new Set<MediaKey>();
  private readonly resumeTimer = new Timer(() => this.resume());
  private readonly downloadQueue = new DownloadQueue(() =>
    this.startTransfers(),
  );
  private isPaused = true;
  private failure: SyncFailure | null = null;
  private failureCount = 0;
  private transferredCount = 0;

  readonly subscribe = this.changeEmitter.subscribe;

  constructor(private readonly options: MediaTransferQueueOptions) {
    options.mediaStore.subscribeToDownloadRequests(key => {
      this.downloadQueue.addVisibleKey(key);
      this.startTransfers();
    });
  }

  getCounts(): TransferCounts {
    const uploadQueue = this.getUploadQueue();
    const rejectedUploadCount = uploadQueue.filter(key =>
      this.rejectedUploads.has(key),
    ).length;
    return {
      ...this.downloadQueue.getCounts(),
      uploadCount: uploadQueue.length - rejectedUploadCount,
      rejectedUploadCount,
      transferredCount: this.transferredCount,
    };
  }

  getFailure(): SyncFailure | null {
    return this.failure;
  }

  /** Call it after a pull. `missingMedia` holds the keys for which the server has no file. */
  async updateQueues(missingMedia: MediaKey[]): Promise<void> {
    const { database, mediaStore } = this.options;
    const keyIndex = database.getMediaKeyIndex();
    // An image that no record names is dropped; saving a record that names it queues it again.
    await this.updateUploadQueue(queue =>
      [...queue.filter(key => keyIndex.hasKey(key)), ...missingMedia].filter(
        key => mediaStore.hasImage(key),
      ),
    );
    const absentKeys = keyIndex
      .getLiveKeys()
      .filter(key => !mediaStore.hasImage(key));
    this.downloadQueue.replacePrefetchKeys(absentKeys, missingMedia);
  }

  retryRejectedUploads(): void {
    this.rejectedUploads.clear();
  }

  resume(): void {
    this.isPaused = false;
    this.startTransfers();
  }

  /** Active transfers continue. */
  pause(): void {
    this.isPaused = true;
    this.resumeTimer.cancel();
  }

  async stop(): Promise<void> {
    this.pause();
    await Promise.all(this.activeTransfers.values());
    this.resumeTimer.cancel();
    this.downloadQueue.cancelRetries();
  }

  private getUploadQueue(): MediaKey[] {
    return this.options.database.getMetadata().uploadQueue;
  }

  private async updateUploadQueue(
    update: (queue: MediaKey[]) => MediaKey[],
  ): Promise<void> {
    await this.options.database.runTransaction(() => {
      const uploadQueue = [...new Set(update(this.getUploadQueue()))];
      return isDeepEqual(uploadQueue, this.getUploadQueue())
        ? {}
        : { metadata: { uploadQueue } };
    });
  }

  private startTransfers(): void {
    while (
      !this.isPaused &&
      this.activeTransfers.size < MAX_CONCURRENT_TRANSFERS
    ) {
      const key = this.selectNextKey();
      if (!key) {
        break;
      }
      this.activeTransfers.set(key, this.runTransfer(key));
    }
    if (!this.isPaused && this.activeTransfers.size === 0) {
      this.transferredCount = 0;
      this.failure = null;
      this.failedKeys.clear();
    }
    this.changeEmitter.emit();
  }

  /** Keys that have failed go last, so that they cannot block the others. */
  private selectNextKey(): MediaKey | undefined {
    const isInactive = (key: MediaKey) => !this.activeTransfers.has(key);
    return (
      this.findQueuedKey(key => isInactive(key) && !this.failedKeys.has(key)) ??
      this.findQueuedKey(isInactive)
    );
  }

  private findQueuedKey(
    predicate: (key: MediaKey) => boolean,
  ): MediaKey | undefined {
    return (
      this.downloadQueue.findVisibleKey(predicate) ??
      this.getUploadQueue().find(
        key => predicate(key) && this.isUploadable(key),
      ) ??
      this.downloadQueue.findPrefetchKey(predicate)
    );
  }

  private isUploadable(key: MediaKey): boolean {
    return (
      this.options.mediaStore.hasImage(key) && !this.rejectedUploads.has(key)
    );
  }

  private async runTransfer(key: MediaKey): Promise<void> {
    try {
      await (this.downloadQueue.hasKey(key)
        ? this.downloadImage(key)
        : this.uploadImage(key));
      this.failure = null;
      this.failureCount = 0;
    } catch (error) {
      this.failedKeys.add(key);
      this.handleFailure(error);
    }
    this.activeTransfers.delete(key);
    this.startTransfers();
  }

  /** Concurrent transfers that fail together count as one failure. */
  private handleFailure(error: unknown): void {
    this.failure = reportSyncFailure(error, this.options.crashReporter);
    if (!this.isPaused) {
      this.isPaused = true;
      this.failureCount += 1;
      this.resumeTimer.schedule(calculateRetryDelayMs(this.failureCount));
    }
  }

  private async uploadImage(key: MediaKey): Promise<void> {
    const { api, mediaStore } = this.options;
    try {
      await api.uploadMedia(key, mediaStore.getPath(key));
      this.transferredCount += 1;
      await this.updateUploadQueue(queue =>
        queue.filter(queuedKey => queuedKey !== key),
      );
    } catch (error) {
      if (!hasErrorStatus(error, 413, 415, 422)) {
        throw error;
      }
      this.rejectedUploads.add(key);
    }
  }

  private async downloadImage(key: MediaKey): Promise<void> {
    const { api, mediaStore } = this.options;
    try {
      if (!mediaStore.hasImage(key)) {
        await mediaStore.storeDownload(key, path =>
          api.downloadMedia(key, path),
        );
      }
      this.transferredCount += 1;
      this.downloadQueue.removeKey(key);
    } catch (error) {
      if (!hasErrorStatus(error, 404)) {
        throw error;
      }
      this.downloadQueue.deferKey(key);
    }
  }
}
