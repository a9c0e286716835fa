import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import type { MediaKey } from '../../domain/records';
import { PlatformError } from '../../platform/PlatformError';
import type {
  EncodedImage,
  PlatformServices,
} from '../../platform/PlatformServices';
import { ApiError } from '../api/ApiError';
import { Emitter, type Unsubscribe } from '../Emitter';
import { isMediaKey } from '../storage/mediaKeys';

const THUMBNAIL_EDGE_PX = 512;
const THUMBNAIL_JPEG_QUALITY = 82;
const THUMBNAIL_BATCH_MS = 750;

export type ImageSize = 'thumbnail' | 'full';

interface ImageDirectoryPaths {
  imageDirectory: string;
  /** Holds thumbnails and partial downloads, which the system may remove. */
  cacheDirectory: string;
}

/** PNG keeps transparency, and iOS cannot write WebP. */
function getThumbnailName(key: MediaKey): string {
  return key.replace(/\.webp$/, '.png');
}

/** Image files that are named by their media keys, and their thumbnails. */
export abstract class ImageDirectory {
  private readonly keyEmitter = new Emitter<MediaKey>();
  // One at a time: a decoded 2,400 px photo takes 17 MB.
  private readonly thumbnailMutex = new Mutex();
  private readonly keysWithoutThumbnail = new Set<MediaKey>();
  private thumbnailBatchStartMs = 0;
  private storedKeys = new Set<MediaKey>();
  private thumbnailNames = new Set<string>();

  constructor(
    protected readonly platform: PlatformServices,
    protected readonly paths: ImageDirectoryPaths,
  ) {}

  /** Asks for an absent image ahead of other transfers. `subscribeToKey` reports its arrival. */
  abstract requestDownload(key: MediaKey): void;

  async loadFileNames(): Promise<void> {
    const { files } = this.platform;
    const [imageNames, thumbnailNames] = await Promise.all([
      files.listFileNames(this.paths.imageDirectory),
      files.listFileNames(`${this.paths.cacheDirectory}/thumbnails`),
    ]);
    this.storedKeys = new Set(imageNames.filter(isMediaKey));
    this.thumbnailNames = new Set(thumbnailNames);
  }

  hasImage(key: MediaKey): boolean {
    return this.storedKeys.has(key);
  }

  getStoredKeys(): MediaKey[] {
    return [...this.storedKeys];
  }

  /** Where the file is, or will be once it is downloaded. */
  getPath(key: MediaKey): string {
    if (!isMediaKey(key)) {
      throw new RangeError(
        `key must be a SHA-256 digest and an image extension, received ${key}`,
      );
    }
    return `${this.paths.imageDirectory}/${key}`;
  }

  /** Null until the file is on this device and, for a thumbnail, `createThumbnail` has run. */
  getUri(key: MediaKey, size: ImageSize = 'full'): string | null {
    if (!this.hasImage(key)) {
      return null;
    }
    if (size === 'full' || this.keysWithoutThumbnail.has(key)) {
      return this.platform.files.getUri(this.getPath(key));
    }
    return this.thumbnailNames.has(getThumbnailName(key))
      ? this.platform.files.getUri(this.getThumbnailPath(key))
      : null;
  }

  /** Rejects with `fileNotFound` when the file is not on this device. */
  readBytes(key: MediaKey): Promise<Uint8Array> {
    return this.platform.files.readBytes(this.getPath(key));
  }

  readImage(key: MediaKey): Promise<EncodedImage> {
    return this.platform.files.readImage(this.getPath(key));
  }

  /** Calls `listener` when the image or its thumbnail becomes available. */
  subscribeToKey(key: MediaKey, listener: () => void): Unsubscribe {
    return this.keyEmitter.subscribe(
      availableKey => availableKey === key && listener(),
    );
  }

  /**
   * The latest batch of requests runs first, because its tiles are still visible. A batch keeps
   * its order, so a grid fills from the top. Never rejects.
   */
  createThumbnail(key: MediaKey): Promise<void> {
    if (Date.now() - this.thumbnailBatchStartMs > THUMBNAIL_BATCH_MS) {
      this.thumbnailBatchStartMs = Date.now();
    }
    return this.thumbnailMutex.runExclusive(async () => {
      if (this.hasImage(key) && !this.getUri(key, 'thumbnail')) {
        await this.writeThumbnail(key).catch(error =>
          this.handleThumbnailError(key, error),
        );
        this.keyEmitter.emit(key);
      }
    }, this.thumbnailBatchStartMs);
  }

  /** Stores the file that `downloadFile` writes, if its digest matches `key`. */
  async storeDownload(
    key: MediaKey,
    downloadFile: (path: string) => Promise<void>,
  ): Promise<void> {
    const { files } = this.platform;
    const temporaryPath = this.createTemporaryPath();
    await downloadFile(temporaryPath);
    if (!key.startsWith(await files.computeSha256(temporaryPath))) {
      await files.remove(temporaryPath);
      throw new ApiError(null, 'network');
    }
    await this.addImage(key, temporaryPath);
  }

  protected createTemporaryPath(): string {
    return `${this.paths.cacheDirectory}/temporary/${createUuid()}`;
  }

  /** A move is atomic, so a process kill never leaves a partial file under a media key. */
  protected async addImage(key: MediaKey, sourcePath: string): Promise<void> {
    if (this.hasImage(key)) {
      await this.platform.files.remove(sourcePath);
      return;
    }
    await this.platform.files.moveFile(sourcePath, this.getPath(key));
    this.storedKeys.add(key);
    this.keyEmitter.emit(key);
  }

  protected async removeImage(key: MediaKey): Promise<void> {
    this.storedKeys.delete(key);
    this.thumbnailNames.delete(getThumbnailName(key));
    await this.platform.files.remove(this.getThumbnailPath(key));
    await this.platform.files.remove(this.getPath(key));
  }

  private getThumbnailPath(key: MediaKey): string {
    return `${this.paths.cacheDirectory}/thumbnails/${getThumbnailName(key)}`;
  }

  private async writeThumbnail(key: MediaKey): Promise<void> {
    const thumbnail = await this.platform.imageResizer.resizeImage({
      path: this.getPath(key),
      maxEdgePx: THUMBNAIL_EDGE_PX,
      format: key.endsWith('.jpg') ? 'jpeg' : 'png',
      quality: THUMBNAIL_JPEG_QUALITY,
    });
    await this.platform.files.moveFile(
      thumbnail.path,
      this.getThumbnailPath(key),
    );
    this.thumbnailNames.add(getThumbnailName(key));
  }

  /** On a full disk, for example, the full image is shown instead. */
  private handleThumbnailError(key: MediaKey, error: unknown): void {
    this.keysWithoutThumbnail.add(key);
    if (!(error instanceof PlatformError)) {
      this.platform.crashReporter.reportError(error);
    }
  }
}
