import type { MediaKey } from '../../domain/records';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { AccountApi } from '../api/AccountApi';
import { ImageDirectory } from './ImageDirectory';
import type { ImageExtension, MediaStore } from './MediaStore';

/** The public library's images. They are the same for every account, and are kept for offline use. */
export class LibraryMediaCache extends ImageDirectory {
  private readonly activeDownloads = new Map<MediaKey, Promise<void>>();
  private readonly failedKeys = new Set<MediaKey>();

  constructor(
    platform: PlatformServices,
    private readonly api: Pick<AccountApi, 'downloadLibraryMedia'>,
    private readonly mediaStore: MediaStore,
  ) {
    super(platform, {
      imageDirectory: `${platform.files.documentDirectory}/images/library`,
      cacheDirectory: `${platform.files.cacheDirectory}/library`,
    });
  }

  requestDownload(key: MediaKey): void {
    this.downloadImage(key).catch(() => this.failedKeys.add(key));
  }

  retryFailedDownloads(): void {
    const keys = [...this.failedKeys];
    this.failedKeys.clear();
    keys.forEach(key => this.requestDownload(key));
  }

  /** Makes no request if the image is cached or is already being downloaded. */
  async downloadImage(key: MediaKey): Promise<void> {
    if (!this.hasImage(key) && !this.activeDownloads.has(key)) {
      const download = this.storeDownload(key, path =>
        this.api.downloadLibraryMedia(key, path),
      );
      this.activeDownloads.set(
        key,
        download.finally(() => this.activeDownloads.delete(key)),
      );
    }
    await this.activeDownloads.get(key);
  }

  /** Copies the image to the account's media, so that a record can name it. The key is unchanged. */
  async importImage(key: MediaKey): Promise<MediaKey> {
    const source = this.mediaStore.hasImage(key) ? this.mediaStore : this;
    if (source === this) {
      await this.downloadImage(key);
    }
    const bytes = await source.readBytes(key);
    return this.mediaStore.importBytes(
      bytes,
      key.split('.')[1] as ImageExtension,
    );
  }
}
