import { createHash } from 'node:crypto';
import { PlatformError } from '../../../platform/PlatformError';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildProductData } from '../../../testing/factories/product';
import { ApiError } from '../../api/ApiError';
import { MediaTransferQueue } from '../MediaTransferQueue';

const FIRST_RETRY_MAX_DELAY_MS = 2_000;

function buildImage(content) {
  const bytes = new TextEncoder().encode(content);
  return {
    bytes,
    key: `${createHash('sha256').update(bytes).digest('hex')}.jpg`,
  };
}

async function createDevice({ serverImages = [], platform } = {}) {
  const services = await createTestAccountServices(platform);
  const { files, crashReporter } = services.platform;
  const serverFiles = new Map(
    serverImages.map(({ key, bytes }) => [key, bytes]),
  );
  const api = {
    uploadMedia: jest.fn(async (key, path) =>
      serverFiles.set(key, await files.readBytes(path)),
    ),
    downloadMedia: jest.fn(async (key, path) => {
      if (!serverFiles.has(key)) {
        throw new ApiError(404, 'unknown');
      }
      await files.writeBytes(path, serverFiles.get(key));
    }),
  };
  const queue = new MediaTransferQueue({ ...services, api, crashReporter });
  const saveProduct = (...images) =>
    services.recordStore.createRecord(
      'product',
      buildProductData({ imageKeys: images.map(({ key }) => key) }),
    );
  return {
    ...services,
    api,
    queue,
    serverFiles,
    saveProduct,
    async importAndSave(image) {
      await services.mediaStore.importBytes(image.bytes, 'jpg');
      return saveProduct(image);
    },
    async runTransfers(missingMedia = []) {
      await queue.updateQueues(missingMedia);
      queue.resume();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

const linen = buildImage('linen');
const velvet = buildImage('velvet');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  it('resumes a queued upload after a restart', async () => {
    const { platform, importAndSave } = await createDevice();
    await importAndSave(linen);
    const restarted = await createDevice({ platform });

    await restarted.runTransfers();

    expect([...restarted.serverFiles.keys()]).toEqual([linen.key]);
    expect(restarted.queue.getCounts().uploadCount).toBe(0);
  });

  it('retries a failed upload after a delay', async () => {
    const device = await createDevice();
    device.api.uploadMedia.mockRejectedValueOnce(new ApiError(503, 'unknown'));
    await device.importAndSave(linen);
    await device.runTransfers();
    expect(device.queue.getCounts().uploadCount).toBe(1);

    await jest.advanceTimersByTimeAsync(FIRST_RETRY_MAX_DELAY_MS);

    expect(device.serverFiles.has(linen.key)).toBe(true);
  });

  it('keeps a refused image queued and uploads the others', async () => {
    const device = await createDevice();
    device.api.uploadMedia.mockRejectedValueOnce(new ApiError(415, 'unknown'));
    await device.importAndSave(linen);
    await device.importAndSave(velvet);

    await device.runTransfers();

    expect([...device.serverFiles.keys()]).toEqual([velvet.key]);
    expect(device.queue.getCounts()).toMatchObject({
      uploadCount: 0,
      rejectedUploadCount: 1,
    });
  });

  it('skips an image that was replaced before its upload', async () => {
    const device = await createDevice();
    const { id } = await device.importAndSave(linen);
    await device.recordStore.updateRecord('product', id, { imageKeys: [] });

    await device.runTransfers();

    expect(device.api.uploadMedia).not.toHaveBeenCalled();
  });

  it('uploads an image again when a restored server lists it as missing', async () => {
    const device = await createDevice();
    await device.importAndSave(linen);
    await device.runTransfers();
    device.serverFiles.clear();

    await device.runTransfers([linen.key]);

    expect(device.serverFiles.has(linen.key)).toBe(true);
  });
});

describe('downloads', () => {
  it('downloads a visible image first, then all the others', async () => {
    const images = ['a', 'b', 'c', 'd', 'e'].map(buildImage);
    const device = await createDevice({ serverImages: images });
    await device.saveProduct(...images);
    device.mediaStore.requestDownload(images[4].key);

    await device.runTransfers();

    expect(device.api.downloadMedia.mock.calls[0][0]).toBe(images[4].key);
    expect(device.mediaStore.getStoredKeys()).toHaveLength(5);
  });

  it('does not prefetch the image of a tombstone', async () => {
    const device = await createDevice({ serverImages: [linen] });
    await device.recordStore.deleteRecord(
      'product',
      (
        await device.saveProduct(linen)
      ).id,
    );

    await device.runTransfers();

    expect(device.api.downloadMedia).not.toHaveBeenCalled();
  });

  it('downloads the image of a removed product that a snapshot still names', async () => {
    const device = await createDevice({ serverImages: [linen] });
    await device.recordStore.deleteRecord(
      'product',
      (
        await device.saveProduct(linen)
      ).id,
    );
    await device.recordStore.createRecord('scheme', {
      layers: [{ productSnapshots: [{ imageKey: linen.key }] }],
    });

    await device.runTransfers();

    expect(device.mediaStore.hasImage(linen.key)).toBe(true);
  });

  it('retries a visible image after a 404', async () => {
    const device = await createDevice();
    const onAvailable = jest.fn();
    device.mediaStore.subscribeToKey(linen.key, onAvailable);
    device.mediaStore.requestDownload(linen.key);
    await device.runTransfers([linen.key]);
    device.serverFiles.set(linen.key, linen.bytes);

    await jest.advanceTimersByTimeAsync(FIRST_RETRY_MAX_DELAY_MS);

    expect(onAvailable).toHaveBeenCalledTimes(1);
  });

  it('discards a download whose digest does not match its key', async () => {
    const device = await createDevice({
      serverImages: [{ key: linen.key, bytes: velvet.bytes }],
    });
    await device.saveProduct(linen);

    await device.runTransfers();

    expect(device.platform.files.bytesByPath.size).toBe(0);
    expect(device.queue.getCounts().downloadCount).toBe(1);
  });

  it('downloads the other images while several keep failing', async () => {
    const corruptImages = ['a', 'b', 'c', 'd'].map(content => ({
      ...buildImage(content),
      bytes: velvet.bytes,
    }));
    const device = await createDevice({
      serverImages: [...corruptImages, linen],
    });
    await device.saveProduct(...corruptImages, linen);
    await device.runTransfers();

    await jest.advanceTimersByTimeAsync(FIRST_RETRY_MAX_DELAY_MS);

    expect(device.mediaStore.getStoredKeys()).toEqual([linen.key]);
  });

  it('reports a full disk', async () => {
    const device = await createDevice();
    device.api.downloadMedia.mockRejectedValue(
      new PlatformError('diskFull', 'No space left'),
    );
    await device.saveProduct(linen);

    await device.runTransfers();

    expect(device.queue.getFailure()).toBe('storageFull');
  });
});
