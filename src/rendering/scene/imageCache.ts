import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { EncodedImage } from '../../platform/PlatformServices';
import { sceneCounters } from './sceneCounters';

/** JSON values that identify a cached result: its name, then every input that it depends on. */
export type CacheKey = readonly unknown[];

interface CacheEntry {
  result: Promise<unknown>;
  referenceCount: number;
  dispose: () => void;
}

const entries = new Map<string, CacheEntry>();

function decodeImage(key: CacheKey, content: EncodedImage): SkImage {
  const data =
    typeof content === 'string'
      ? Skia.Data.fromBase64(content)
      : Skia.Data.fromBytes(content);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error(
      `The file of key ${JSON.stringify(key)} is not a readable image`,
    );
  }
  sceneCounters.decodedImageCount++;
  return image;
}

function countImage(image: SkImage): SkImage {
  sceneCounters.liveImageCount++;
  return image;
}

function disposeImage(image: SkImage): void {
  image.dispose();
  sceneCounters.liveImageCount--;
}

/**
 * One owner's references into the shared, reference-counted cache. Leases that ask for the same key
 * share one result, and an image is disposed when the last of them is released.
 */
export class CacheLease {
  private readonly heldEntries = new Map<string, CacheEntry>();
  private isReleased = false;

  loadImage(
    key: CacheKey,
    readImage: () => Promise<EncodedImage>,
  ): Promise<SkImage> {
    return this.acquire(
      ['file', key],
      async () => countImage(decodeImage(key, await readImage())),
      disposeImage,
    );
  }

  deriveImage(
    key: CacheKey,
    create: () => SkImage | Promise<SkImage>,
  ): Promise<SkImage> {
    return this.acquire<SkImage>(
      ['image', key],
      async () => {
        sceneCounters.derivedImageCount++;
        return countImage(await create());
      },
      disposeImage,
    );
  }

  deriveValue<Value>(
    key: CacheKey,
    compute: () => Value | Promise<Value>,
  ): Promise<Value> {
    return this.acquire(['value', key], async () => {
      sceneCounters.derivedValueCount++;
      return compute();
    });
  }

  release(): void {
    this.isReleased = true;
    this.heldEntries.forEach((entry, id) => {
      entry.referenceCount--;
      if (entry.referenceCount === 0) {
        entries.delete(id);
        entry.dispose();
      }
    });
    this.heldEntries.clear();
  }

  private async acquire<Value>(
    key: CacheKey,
    create: () => Promise<Value>,
    dispose?: (value: Value) => void,
  ): Promise<Value> {
    const id = JSON.stringify(key);
    if (this.isReleased) {
      throw new Error(`The lease was released before it acquired key ${id}`);
    }

    let entry = entries.get(id);
    if (!entry) {
      const result = create();
      // A rejected result has nothing to dispose, and its callers receive the error.
      entry = {
        result,
        referenceCount: 0,
        dispose: () => result.then(dispose, () => {}),
      };
      entries.set(id, entry);
    }
    if (!this.heldEntries.has(id)) {
      this.heldEntries.set(id, entry);
      entry.referenceCount++;
    }
    return entry.result as Promise<Value>;
  }
}
