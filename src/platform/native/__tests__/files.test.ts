import { Image } from 'react-native';
import { files } from '../files';
import { disk, reactNativeFsMock, resetDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);

const BYTES = new Uint8Array([1, 2, 3]);

beforeEach(resetDisk);

it('reads the bytes that it wrote into a new directory', async () => {
  await files.writeBytes('/documents/media/a.jpg', BYTES);

  expect(await files.readBytes('/documents/media/a.jpg')).toEqual(BYTES);
});

it('replaces an existing file with a moved one', async () => {
  await files.writeBytes('/cache/new.jpg', BYTES);
  await files.writeBytes('/documents/a.jpg', new Uint8Array([9]));

  await files.moveFile('/cache/new.jpg', '/documents/a.jpg');

  expect(await files.readBytes('/documents/a.jpg')).toEqual(BYTES);
});

it('keeps the destination when the source of a move is missing', async () => {
  await files.writeBytes('/documents/a.jpg', BYTES);

  await files
    .moveFile('/cache/missing.jpg', '/documents/a.jpg')
    .catch(() => {});

  expect(await files.exists('/documents/a.jpg')).toBe(true);
});

it.each(['readBytes', 'computeSha256'])(
  '%s rejects a missing file with fileNotFound',
  async method => {
    await expect(files[method]('/documents/missing.jpg')).rejects.toMatchObject(
      { code: 'fileNotFound' },
    );
  },
);

it('rejects a write to a full disk with diskFull', async () => {
  disk.freeSpace = 0;

  await expect(
    files.writeBytes('/documents/a.jpg', BYTES),
  ).rejects.toMatchObject({ code: 'diskFull' });
});

it('ignores the removal of a missing file', async () => {
  await expect(files.remove('/documents/missing.jpg')).resolves.toBeUndefined();
});

it('lists files without subdirectories', async () => {
  await files.writeBytes('/documents/a.jpg', BYTES);
  await files.writeBytes('/documents/thumbnails/a.jpg', BYTES);

  expect(await files.listFileNames('/documents')).toEqual(['a.jpg']);
});

it('percent-encodes a file URI', () => {
  expect(files.getUri('/cache/Quote #1 王.png')).toBe(
    'file:///cache/Quote%20%231%20%E7%8E%8B.png',
  );
});

it('returns an image as base64 text, without decoding it', async () => {
  await files.writeBytes('/documents/a.jpg', BYTES);

  expect(await files.readImage('/documents/a.jpg')).toBe(
    Buffer.from(BYTES).toString('base64'),
  );
});

it('reads an asset of a debug build from Metro', async () => {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValueOnce({ uri: 'http://localhost:8081/assets/a.webp' });
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ arrayBuffer: async () => BYTES.buffer });

  expect(await files.readAssetBytes(1)).toEqual(BYTES);
});

it('reads an asset of an iOS release from the app bundle', async () => {
  await files.writeBytes('/My Apps/Pelmet.app/a.webp', BYTES);
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValueOnce({ uri: 'file:///My%20Apps/Pelmet.app/a.webp' });

  expect(await files.readAssetBytes(1)).toEqual(BYTES);
});

it.each([
  [
    'an image as a drawable',
    { uri: 'src_assets_cloth', width: 512 },
    'src_assets_cloth.png',
  ],
  [
    'a font as a raw resource',
    { uri: 'src_assets_inter' },
    'src_assets_inter.ttf',
  ],
])(
  'reads %s in an Android release',
  async (_description, source, expectedName) => {
    jest.spyOn(Image, 'resolveAssetSource').mockReturnValueOnce(source);

    await files.readAssetBytes(1);

    expect(reactNativeFsMock.readFileRes).toHaveBeenLastCalledWith(
      expectedName,
      'base64',
    );
  },
);
