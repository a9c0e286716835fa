import { act, fireEvent, screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { renderHookWithProviders } from '../../../testing/renderWithProviders';
import { usePhotoImport } from '../usePhotoImport';

const CORRUPT_BYTES = new Uint8Array([1, 2, 3]);

function encodeTransparentImage(format) {
  return sharp({
    create: { width: 8, height: 8, channels: 4, background: '#00000000' },
  })
    .toFormat(format)
    .toBuffer();
}

async function renderPhotoImport(bytesByPickedPath) {
  const { result, platform, services } = await renderHookWithProviders(
    usePhotoImport,
  );
  for (const [path, bytes] of Object.entries(bytesByPickedPath)) {
    await platform.files.writeBytes(path, bytes);
  }
  jest
    .spyOn(platform.photoPicker, 'pickPhotos')
    .mockResolvedValue(Object.keys(bytesByPickedPath));
  return {
    photoImport: result.current,
    platform,
    mediaStore: services.mediaStore,
  };
}

it.each([
  ['flattens a transparent image over white', false, [255, 255, 255, 255]],
  ['keeps transparency on request', true, [0, 0, 0, 0]],
])('%s', async (_description, keepsTransparency, expectedPixel) => {
  const { photoImport, mediaStore } = await renderPhotoImport({
    '/cache/lamp.png': await encodeTransparentImage('png'),
  });

  const { key } = await act(() =>
    photoImport.choosePhoto({ keepsTransparency }),
  );

  const pixels = await sharp(Buffer.from(await mediaStore.readBytes(key)))
    .ensureAlpha()
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 4)]).toEqual(expectedPixel);
});

it('leaves no temporary file', async () => {
  const { photoImport, platform } = await renderPhotoImport({
    '/cache/room.jpg': await encodeTransparentImage('jpeg'),
  });

  await act(() => photoImport.choosePhoto());

  expect(await platform.files.listFileNames('/cache')).toEqual([]);
});

it('resolves null when the picker is cancelled', async () => {
  const { photoImport } = await renderPhotoImport({});

  expect(await act(() => photoImport.choosePhoto())).toBeNull();
});

it('imports the readable photos of a selection that has a corrupt one', async () => {
  const { photoImport } = await renderPhotoImport({
    '/cache/corrupt.jpg': CORRUPT_BYTES,
    '/cache/room.jpg': await encodeTransparentImage('jpeg'),
  });

  const photos = photoImport.choosePhotos({ limit: 9 });
  await screen.findByText(
    'Couldn’t add 1 of 2 photos',
    {},
    { timeout: 20_000 },
  );
  await fireEvent.press(screen.getByTestId('dialog-close'));

  expect(await photos).toHaveLength(1);
});
