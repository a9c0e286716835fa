import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { PlatformError } from '../../platform/PlatformError';
import type { FileSystem } from '../../platform/PlatformServices';

export class InMemoryFileSystem implements FileSystem {
  documentDirectory = '/documents';
  cacheDirectory = '/cache';
  readonly bytesByPath = new Map<string, Uint8Array>();

  async exists(path: string): Promise<boolean> {
    return this.bytesByPath.has(path);
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const bytes = this.bytesByPath.get(path);
    if (!bytes) {
      throw new PlatformError('fileNotFound', `No file at path ${path}`);
    }
    return bytes;
  }

  readImage(path: string): Promise<Uint8Array> {
    return this.readBytes(path);
  }

  readAssetImage(asset: BundledAsset): Promise<Uint8Array> {
    return this.readAssetBytes(asset);
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.bytesByPath.set(path, new Uint8Array(bytes));
  }

  async computeSha256(path: string): Promise<string> {
    const bytes = await this.readBytes(path);
    return createHash('sha256').update(bytes).digest('hex');
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBytes(destinationPath, await this.readBytes(sourcePath));
    this.bytesByPath.delete(sourcePath);
  }

  async remove(path: string): Promise<void> {
    for (const filePath of [...this.bytesByPath.keys()]) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.bytesByPath.delete(filePath);
      }
    }
  }

  async listFileNames(directory: string): Promise<string[]> {
    return [...this.bytesByPath.keys()]
      .filter(path => posix.dirname(path) === directory)
      .map(path => posix.basename(path));
  }

  getUri(path: string): string {
    return `file://${path}`;
  }

  /** Under Node, an imported asset is `{ uri }` with the asset's path on disk. */
  async readAssetBytes(asset: BundledAsset): Promise<Uint8Array> {
    const { uri } = asset as unknown as { uri: string };
    return new Uint8Array(readFileSync(uri));
  }
}
