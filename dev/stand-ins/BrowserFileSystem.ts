import { createStore, delMany, entries, set } from 'idb-keyval';
import { PlatformError } from '../../src/platform/PlatformError';
import type { FileSystem } from '../../src/platform/PlatformServices';
import { assertDiskSpace } from './assertDiskSpace';

const store = createStore('pelmet-files', 'blobs');

/** Keeps files as blobs in IndexedDB, with their handles in memory so that `getUri` is synchronous. */
export class BrowserFileSystem implements FileSystem {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  private readonly urisByBlob = new WeakMap<Blob, string>();

  private constructor(private readonly blobsByPath: Map<string, Blob>) {}

  static async open(): Promise<BrowserFileSystem> {
    return new BrowserFileSystem(new Map(await entries<string, Blob>(store)));
  }

  getBlob(path: string): Blob {
    const blob = this.blobsByPath.get(path);
    if (!blob) {
      throw new PlatformError('fileNotFound', `No file at path ${path}`);
    }
    return blob;
  }

  /** Adds a file that lasts until the page reloads, and returns its path. */
  addTemporaryFile(blob: Blob, name: string): string {
    const path = `${this.cacheDirectory}/${crypto.randomUUID()}-${name}`;
    this.blobsByPath.set(path, blob);
    return path;
  }

  /** Lists the files under `directory`, at any depth. */
  listPaths(directory: string): string[] {
    return [...this.blobsByPath.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  async exists(path: string): Promise<boolean> {
    return this.blobsByPath.has(path);
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await this.getBlob(path).arrayBuffer());
  }

  readImage(path: string): Promise<Uint8Array> {
    return this.readBytes(path);
  }

  readAssetImage(asset: BundledAsset): Promise<Uint8Array> {
    return this.readAssetBytes(asset);
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.writeBlob(path, new Blob([new Uint8Array(bytes)]));
  }

  async computeSha256(path: string): Promise<string> {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await this.readBytes(path),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlob(destinationPath, this.getBlob(sourcePath));
    await this.remove(sourcePath);
  }

  async remove(path: string): Promise<void> {
    const removedPaths = [path, ...this.listPaths(path)];
    await delMany(removedPaths, store);
    removedPaths.forEach(filePath => this.blobsByPath.delete(filePath));
  }

  async listFileNames(directory: string): Promise<string[]> {
    return this.listPaths(directory)
      .map(path => path.slice(directory.length + 1))
      .filter(name => !name.includes('/'));
  }

  getUri(path: string): string {
    const blob = this.blobsByPath.get(path);
    if (!blob) {
      // As on a device, the URI of a missing file fails only when it is loaded.
      return 'data:,';
    }
    const uri = this.urisByBlob.get(blob) ?? URL.createObjectURL(blob);
    this.urisByBlob.set(blob, uri);
    return uri;
  }

  /** Vite imports an asset as its URL. */
  async readAssetBytes(asset: BundledAsset): Promise<Uint8Array> {
    const response = await fetch(String(asset));
    return new Uint8Array(await response.arrayBuffer());
  }

  private async writeBlob(path: string, blob: Blob): Promise<void> {
    assertDiskSpace();
    await set(path, blob, store);
    this.blobsByPath.set(path, blob);
  }
}
