import sharp from 'sharp';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildProductData } from '../../../testing/factories/product';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { removeUnusedMedia } from '../removeUnusedMedia';

function createPngBytes() {
  return sharp({
    create: { width: 1200, height: 600, channels: 4, background: '#a8502f80' },
  })
    .png()
    .toBuffer();
}

/** An account whose only image was imported before the app restarted. */
async function restartWithImage() {
  const { mediaStore, platform } = await createTestAccountServices();
  const key = await mediaStore.importBytes(await createPngBytes(), 'png');
  return { ...(await createTestAccountServices(platform)), key };
}

it('stores identical bytes once', async () => {
  const { mediaStore, platform, key } = await restartWithImage();

  expect(await mediaStore.importBytes(await createPngBytes(), 'png')).toBe(key);
  expect(platform.files.bytesByPath.size).toBe(1);
});

it('finds an image after the documents directory changes', async () => {
  const { mediaStore, platform, key } = await restartWithImage();
  const movedPath = mediaStore
    .getPath(key)
    .replace(platform.files.documentDirectory, '/moved');
  await platform.files.moveFile(mediaStore.getPath(key), movedPath);
  platform.files.documentDirectory = '/moved';

  const restarted = await createTestAccountServices(platform);

  expect(restarted.mediaStore.getUri(key)).toBe(`file://${movedPath}`);
});

describe('thumbnails', () => {
  it('creates a small copy that keeps transparency', async () => {
    const { mediaStore, platform, key } = await restartWithImage();

    await mediaStore.createThumbnail(key);

    const bytes = await platform.files.readBytes(
      mediaStore.getUri(key, 'thumbnail').replace('file://', ''),
    );
    expect(await sharp(bytes).metadata()).toMatchObject({
      width: 512,
      height: 256,
      hasAlpha: true,
    });
  });

  it('uses the full image when the thumbnail cannot be created', async () => {
    const { mediaStore } = await createTestAccountServices();
    const key = await mediaStore.importBytes(new Uint8Array([1, 2, 3]), 'jpg');

    await mediaStore.createThumbnail(key);

    expect(mediaStore.getUri(key, 'thumbnail')).toBe(
      mediaStore.getUri(key, 'full'),
    );
  });
});

describe('clean-up', () => {
  it('removes an image that nothing names, and its thumbnail', async () => {
    const { database, mediaStore, platform, key } = await restartWithImage();
    await mediaStore.createThumbnail(key);

    await removeUnusedMedia(database, mediaStore);

    expect(platform.files.bytesByPath.size).toBe(0);
  });

  it.each([
    [
      'a record',
      ({ recordStore, key }) =>
        recordStore.createRecord(
          'product',
          buildProductData({ textureKey: key }),
        ),
    ],
    [
      'a tombstone',
      async ({ recordStore, key }) => {
        const { id } = await recordStore.createRecord(
          'scheme',
          buildSchemeData({ photoKey: key }),
        );
        await recordStore.deleteRecord('scheme', id);
      },
    ],
    [
      'a draft',
      ({ draftStore, key }) =>
        draftStore.saveDraft({
          schemeId: 'new',
          data: buildSchemeData({ photoKey: key }),
          loadedData: null,
        }),
    ],
    ['an open screen', ({ mediaStore, key }) => mediaStore.holdKeys([key])],
    [
      'an import in this run',
      async ({ mediaStore }) =>
        mediaStore.importBytes(await createPngBytes(), 'png'),
    ],
  ])('keeps an image that %s names', async (_name, referenceImage) => {
    const services = await restartWithImage();
    await referenceImage(services);

    await removeUnusedMedia(services.database, services.mediaStore);

    expect(services.mediaStore.hasImage(services.key)).toBe(true);
  });
});

describe('library images', () => {
  it('imports a cached image without a second request', async () => {
    const { key } = await restartWithImage();
    const { api, libraryMediaCache, mediaStore, platform } =
      await createTestAccountServices();
    const download = jest
      .spyOn(api, 'downloadLibraryMedia')
      .mockImplementation(async (_key, path) =>
        platform.files.writeBytes(path, await createPngBytes()),
      );
    await Promise.all([
      libraryMediaCache.downloadImage(key),
      libraryMediaCache.downloadImage(key),
    ]);

    await libraryMediaCache.importImage(key);

    expect(mediaStore.hasImage(key)).toBe(true);
    expect(download).toHaveBeenCalledTimes(1);
  });
});

it('erases an exported quote with the account', async () => {
  const { mediaStore, platform } = await createTestAccountServices();
  const exportDirectory = await mediaStore.resetExportDirectory();
  await platform.files.writeBytes(
    `${exportDirectory}/Quote.png`,
    new Uint8Array([1]),
  );

  await mediaStore.erase();

  expect(await platform.files.listFileNames(exportDirectory)).toEqual([]);
});
