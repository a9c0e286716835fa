import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Image } from 'react-native';
import { PlatformError } from '../PlatformError';
import type { EncodedImage, FileSystem } from '../PlatformServices';
import { rethrowWriteError } from './diskSpace';
import { convertPathToUri, convertUriToPath } from './fileUri';

export async function assertFileExists(path: string): Promise<void> {
  if (!(await fs.exists(path))) {
    throw new PlatformError('fileNotFound', `No file at path ${path}`);
  }
}

async function readBase64(path: string): Promise<string> {
  await assertFileExists(path);
  return fs.readFile(path, 'base64');
}

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** iOS refuses to move onto an existing file. */
async function prepareDestination(path: string): Promise<void> {
  await fs.mkdir(path.slice(0, path.lastIndexOf('/'))).catch(rethrowWriteError);
  await remove(path);
}

async function readAssetImage(asset: BundledAsset): Promise<EncodedImage> {
  const source = Image.resolveAssetSource(asset);
  if (!source) {
    throw new PlatformError('fileNotFound', `No bundled asset has id ${asset}`);
  }
  // A debug build loads its assets from Metro.
  if (source.uri.startsWith('http')) {
    const response = await fetch(source.uri);
    return new Uint8Array(await response.arrayBuffer());
  }
  // An iOS release has them as files, because Info.plist turns RCTUseAssetCatalog off.
  if (source.uri.startsWith('file://')) {
    return readBase64(convertUriToPath(source.uri));
  }
  // An Android release has them as resources. The extension only selects drawable or raw.
  const extension = source.width ? 'png' : 'ttf';
  return fs.readFileRes(`${source.uri}.${extension}`, 'base64');
}

export const files: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  exists: fs.exists,
  getUri: convertPathToUri,
  readAssetImage,
  readImage: readBase64,
  remove,
  async readBytes(path) {
    return toByteArray(await readBase64(path));
  },
  async readAssetBytes(asset) {
    const content = await readAssetImage(asset);
    return typeof content === 'string' ? toByteArray(content) : content;
  },
  async writeBytes(path, bytes) {
    await prepareDestination(path);
    await fs
      .writeFile(path, fromByteArray(bytes), 'base64')
      .catch(rethrowWriteError);
  },
  async computeSha256(path) {
    await assertFileExists(path);
    return fs.hash(path, 'sha256');
  },
  async moveFile(sourcePath, destinationPath) {
    await assertFileExists(sourcePath);
    await prepareDestination(destinationPath);
    await fs.moveFile(sourcePath, destinationPath).catch(rethrowWriteError);
  },
  async listFileNames(directory) {
    const items = (await fs.exists(directory))
      ? await fs.readDir(directory)
      : [];
    return items.filter(item => item.isFile()).map(item => item.name);
  },
};
