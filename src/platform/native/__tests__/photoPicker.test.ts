import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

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
