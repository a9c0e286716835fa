import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { documentPicker } from '../documentPicker';
import { imageResizer } from '../imageResizer';
import { permissions } from '../permissions';
import { photoPicker } from '../photoPicker';
import { disk, resetDisk } from './reactNativeFsMock';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { csv: ['text/csv'], plainText: 'text/plain' },
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  resetDisk();
});

describe('photoPicker', () => {
  it('resolves decoded paths without the file:// prefix', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///cache/bay%20window.jpg' }],
    });

    expect(await photoPicker.pickPhotos({ limit: 1 })).toEqual([
      '/cache/bay window.jpg',
    ]);
  });

  it('resolves no paths on cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhotos({ limit: 1 })).toEqual([]);
  });

  it('drops photos beyond the limit', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: Array(3).fill({ uri: 'file:///a.jpg' }),
    });

    expect(await photoPicker.pickPhotos({ limit: 2 })).toHaveLength(2);
  });

  it.each([
    ['permission', 'permissionDenied'],
    ['others', 'unreadableImage'],
  ])('rejects errorCode %s with %s', async (errorCode, code) => {
    launchImageLibrary.mockResolvedValue({ errorCode });

    await expect(photoPicker.pickPhotos({ limit: 1 })).rejects.toMatchObject({
      code,
    });
  });

  it.each([
    ['ios', 'compatible'],
    ['android', 'current'],
  ])(
    'on %s requests HEIC photos in the %s representation',
    async (os, assetRepresentationMode) => {
      jest.replaceProperty(Platform, 'OS', os);
      launchImageLibrary.mockResolvedValue({ didCancel: true });

      await photoPicker.pickPhotos({ limit: 1 });

      expect(launchImageLibrary).toHaveBeenCalledWith(
        expect.objectContaining({ assetRepresentationMode }),
      );
    },
  );
});

describe('imageResizer', () => {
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

    await expect(imageResizer.resizeImage(resizeRequest)).rejects.toMatchObject(
      { code: 'unreadableImage' },
    );
  });

  it('rejects with diskFull before it calls the library', async () => {
    disk.freeSpace = 0;

    await expect(imageResizer.resizeImage(resizeRequest)).rejects.toMatchObject(
      { code: 'diskFull' },
    );
    expect(NativeImageResizer.createResizedImage).not.toHaveBeenCalled();
  });
});

describe('documentPicker', () => {
  beforeEach(() =>
    pick.mockResolvedValue([
      { uri: 'content://downloads/7', name: 'Prices.csv' },
    ]),
  );

  it('resolves a local copy with the original name', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/import.csv' },
    ]);

    expect(await documentPicker.pickCsvFile()).toEqual({
      path: '/cache/1/import.csv',
      name: 'Prices.csv',
      sizeBytes: 3,
    });
  });

  it('resolves null on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickCsvFile()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Provider is offline' },
    ]);

    await expect(documentPicker.pickCsvFile()).rejects.toThrow(
      'Provider is offline',
    );
  });
});

describe('permissions', () => {
  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])(
    'maps the system status %s to %s',
    async (systemStatus, expectedStatus) => {
      request.mockResolvedValue(systemStatus);

      expect(await permissions.requestPermission('photoLibrary')).toBe(
        expectedStatus,
      );
    },
  );

  it.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('on %s requests %s', async (os, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', os);

    await permissions.requestPermission('camera');

    expect(request).toHaveBeenCalledWith(expectedPermission);
  });

  it('grants the photo library on Android without a request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await permissions.requestPermission('photoLibrary')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });
});
