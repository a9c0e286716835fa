import type { PlatformServices } from '../../platform/PlatformServices';
import { AccountApi } from '../api/AccountApi';
import type { HttpClient } from '../api/HttpClient';
import type { TokenManager } from '../api/TokenManager';
import type { User } from '../api/types';
import { LibraryMediaCache } from '../media/LibraryMediaCache';
import { MediaStore } from '../media/MediaStore';
import { MediaTransferQueue } from '../media/MediaTransferQueue';
import { removeUnusedMedia } from '../media/removeUnusedMedia';
import { AccountDatabase } from '../storage/AccountDatabase';
import { DraftStore } from '../storage/DraftStore';
import { LocalValueStore } from '../storage/LocalValueStore';
import { RecordStore } from '../storage/RecordStore';
import { SupersededEditStore } from '../storage/SupersededEditStore';
import { LiveUpdates } from '../sync/LiveUpdates';
import { SyncEngine } from '../sync/SyncEngine';
import { Timer } from '../Timer';

// Late enough not to compete with the first screen and the first sync.
const MEDIA_CLEANUP_DELAY_MS = 30_000;

export interface AccountServices {
  user: User;
  api: AccountApi;
  database: AccountDatabase;
  recordStore: RecordStore;
  draftStore: DraftStore;
  localValueStore: LocalValueStore;
  supersededEditStore: SupersededEditStore;
  mediaStore: MediaStore;
  libraryMediaCache: LibraryMediaCache;
  syncEngine: SyncEngine;
  startBackgroundWork(): void;
  /** Cancels every request. The stores stay writable, so that a closing editor can still save. */
  stopBackgroundWork(): Promise<void>;
}

interface AccountOptions {
  platform: PlatformServices;
  httpClient: HttpClient;
  tokenManager: TokenManager;
  user: User;
}

function getDatabaseName(userId: string): string {
  return `user-${userId}`;
}

/** Loads the account's local data. Makes no request, so it works offline. */
export async function openAccountServices({
  platform,
  httpClient,
  tokenManager,
  user,
}: AccountOptions): Promise<AccountServices> {
  const { crashReporter } = platform;
  const api = new AccountApi(
    user.id,
    httpClient,
    tokenManager,
    platform.fileTransfer,
  );
  const mediaStore = new MediaStore(platform, user.id);
  const libraryMediaCache = new LibraryMediaCache(platform, api, mediaStore);
  const [database] = await Promise.all([
    AccountDatabase.open(
      platform.keyValueStorage.openDatabase(getDatabaseName(user.id)),
    ),
    mediaStore.loadFileNames(),
    libraryMediaCache.loadFileNames(),
  ]);

  const recordStore = new RecordStore(database);
  const supersededEditStore = new SupersededEditStore(database);
  const liveUpdates = new LiveUpdates(httpClient.baseUrl, tokenManager);
  const transferQueue = new MediaTransferQueue({
    api,
    crashReporter,
    database,
    mediaStore,
  });
  const syncEngine = new SyncEngine({
    api,
    database,
    liveUpdates,
    platform,
    recordStore,
    supersededEditStore,
    transferQueue,
  });
  const cleanupTimer = new Timer(() =>
    removeUnusedMedia(database, mediaStore).catch(error =>
      crashReporter.reportError(error),
    ),
  );
  // A live update shows that the server is reachable again.
  liveUpdates.subscribe(() => libraryMediaCache.retryFailedDownloads());

  return {
    user,
    api,
    database,
    recordStore,
    draftStore: new DraftStore(database, recordStore),
    localValueStore: new LocalValueStore(database),
    supersededEditStore,
    mediaStore,
    libraryMediaCache,
    syncEngine,
    startBackgroundWork() {
      syncEngine.start();
      cleanupTimer.schedule(MEDIA_CLEANUP_DELAY_MS);
    },
    stopBackgroundWork() {
      cleanupTimer.cancel();
      tokenManager.close();
      return syncEngine.stop();
    },
  };
}

/** Removes an account's records, drafts and images from this device. */
export async function eraseAccountData(
  platform: PlatformServices,
  userId: string,
): Promise<void> {
  await platform.keyValueStorage.openDatabase(getDatabaseName(userId)).clear();
  await new MediaStore(platform, userId).erase();
}
