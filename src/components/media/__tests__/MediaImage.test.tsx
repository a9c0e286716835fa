import { act, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildProductData } from '../../../testing/factories/product';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MediaImage } from '../MediaImage';

const BYTES = new Uint8Array([1, 2, 3]);
const KEY = `${createHash('sha256').update(BYTES).digest('hex')}.jpg`;
const image = <MediaImage mediaKey={KEY} size="full" label="Linen" />;

it('shows a placeholder and requests an image that is not on the device', async () => {
  const services = await createTestAccountServices();
  const requestDownload = jest.spyOn(services.mediaStore, 'requestDownload');

  await renderWithProviders(image, { services });

  expect(screen.getByLabelText('Photo not downloaded yet')).toBeOnTheScreen();
  expect(requestDownload).toHaveBeenCalledWith(KEY);
});

it('shows the image once its file arrives', async () => {
  const { services } = await renderWithProviders(image);

  await act(() => services.mediaStore.importBytes(BYTES, 'jpg'));

  expect(screen.getByLabelText('Linen')).toHaveProp('source', {
    uri: services.mediaStore.getUri(KEY),
  });
});

it('shows the cloud badge while the upload is queued', async () => {
  const { services } = await renderWithProviders(image);
  expect(screen.queryByTestId('cloud-badge')).toBeNull();

  await act(() =>
    services.recordStore.createRecord(
      'product',
      buildProductData({ imageKeys: [KEY] }),
    ),
  );

  expect(screen.getByTestId('cloud-badge')).toBeOnTheScreen();
});
