import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from '../imageResizer';
import { disk, resetDisk } from './reactNativeFsMock';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
});

const resizeRequest = {
  path: '/cache/room 1.heic',
  maxEdgePx: 2400,
  format: 'jpeg',
  quality: 85,
};

it('converts a HEIC photo to JPEG without metadata or upscaling', async () => {
  NativeImageResizer.createResizedImage.mockResolvedValue({});

  await imageResizer.resizeImage(resizeRequest);

  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/room%201.heic',
    2400,
    2400,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('resolves the path and size of the output', async () => {
  NativeImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/a.JPEG',
    uri: 'file:///cache/a.JPEG',
    width: 1800,
    height: 2400,
  });

  expect(await imageResizer.resizeImage(resizeRequest)).toEqual({
    path: '/cache/a.JPEG',
    widthPx: 1800,
    heightPx: 2400,
  });
});

it('rejects an undecodable file with unreadableImage', async () => {
  NativeImageResizer.createResizedImage.mockRejectedValue(
    new Error('Unable to load source image from path'),
  );

  await expect(imageResizer.resizeImage(resizeRequest)).rejects.toMatchObject({
    code: 'unreadableImage',
  });
});

it('rejects with diskFull before it calls the library', async () => {
  disk.freeSpace = 0;

  await expect(imageResizer.resizeImage(resizeRequest)).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect(NativeImageResizer.createResizedImage).not.toHaveBeenCalled();
});
