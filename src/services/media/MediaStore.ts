import { Mutex } from 'async-mutex';

import type { MediaKey } from '../../domain/records';
import type { PlatformServices } from '../../platform/PlatformServices';
import { Emitter } from '../Emitter';
import { ImageDirectory } from './ImageDirectory';

export type ImageExtension = 'jpg' | 'png' | 'webp';

/** One account's images on this device. */
export class MediaStore extends ImageDirectory {
  private readonly downloadRequestEmitter = new Emitter<MediaKey>();
  // Keeps an import from interleaving with the removal of the same file.
  private readonly fileMutex = new Mutex();
  private readonly holds = new Set<ReadonlySet<MediaKey>>();
  private readonly importedKeys = new Set<MediaKey>();

  readonly subscribeToDownloadRequests = this.downloadRequestEmitter.subscribe;

  constructor(platform: PlatformServices, userId: string) {
    super(platform, {
      imageDirectory: `${platform.files.documentDirectory}/images/user-${userId}`,
      cacheDirectory: `${platform.files.cacheDirectory}/user-${userId}`,
    });
  }

  requestDownload(key: MediaKey): void {
    if (!this.hasImage(key)) {
      this.downloadRequestEmitter.emit(key);
    }
  }

  /** Moves the file into the store. It uploads once a saved record names its key. */
  async importFile(path: string, extension: ImageExtension): Promise<MediaKey> {
    const key = `${await this.platform.files.computeSha256(path)}.${extension}`;
    this.importedKeys.add(key);
    await this.fileMutex.runExclusive(() => this.addImage(key, path));
    return key;
  }

  async importBytes(
    bytes: Uint8Array,
    extension: ImageExtension,
  ): Promise<MediaKey> {
    const temporaryPath = this.createTemporaryPath();
    await this.platform.files.writeBytes(temporaryPath, bytes);
    return this.importFile(temporaryPath, extension);
  }

  /** Protects `keys` from clean-up until the returned function is called. */
  holdKeys(keys: Iterable<MediaKey>): () => void {
    const hold = new Set(keys);
    this.holds.add(hold);
    return () => {
      this.holds.delete(hold);
    };
  }

  /** An image imported since the app started counts as held: its record may not be saved yet. */
  removeImageUnlessHeld(key: MediaKey): Promise<void> {
    return this.fileMutex.runExclusive(async () => {
      const isHeld = [this.importedKeys, ...this.holds].some(keys =>
        keys.has(key),
      );
      if (!isHeld) {
        await this.removeImage(key);
      }
    });
  }

  /** Removes the previously shared or printed files, and resolves the directory for the next ones. */
  async resetExportDirectory(): Promise<string> {
    const exportDirectory = `${this.paths.cacheDirectory}/export`;
    await this.platform.files.remove(exportDirectory);
    return exportDirectory;
  }

  async erase(): Promise<void> {
    await this.platform.files.remove(this.paths.imageDirectory);
    await this.platform.files.remove(this.paths.cacheDirectory);
  }
}
