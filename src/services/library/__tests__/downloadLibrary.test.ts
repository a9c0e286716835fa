import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildLibraryItem } from '../../../testing/factories/product';
import { ApiError } from '../../api/ApiError';
import {
  downloadLibraryImages,
  downloadLibraryItems,
  getStoredLibraryItems,
} from '../downloadLibrary';

const ITEMS = [
  buildLibraryItem({ imageKey: 'linen.jpg', textureKey: 'weave.jpg' }),
  buildLibraryItem({ imageKey: 'sofa.webp' }),
];
const PAGES = [
  { items: [ITEMS[0]], total: 2, nextOffset: 1 },
  { items: [ITEMS[1]], total: 2, nextOffset: null },
];

async function openDownloadedLibrary() {
  const services = await createTestAccountServices();
  jest
    .spyOn(services.api, 'getLibraryPage')
    .mockImplementation(async ({ offset }) => PAGES[offset]);
  await downloadLibraryItems(services);
  return services;
}

it('has the items of every page after a restart', async () => {
  const { platform } = await openDownloadedLibrary();

  const restartedServices = await createTestAccountServices(platform);

  expect(getStoredLibraryItems(restartedServices)).toEqual(ITEMS);
});

it('keeps the stored items when a later page fails', async () => {
  const services = await openDownloadedLibrary();
  services.api.getLibraryPage
    .mockResolvedValueOnce(PAGES[0])
    .mockRejectedValueOnce(new ApiError(null, 'network'));

  await expect(downloadLibraryItems(services)).rejects.toThrow(ApiError);

  expect(getStoredLibraryItems(services)).toEqual(ITEMS);
});

it('requests every image and texture, even after one is not found', async () => {
  const services = await openDownloadedLibrary();
  const downloadImage = jest
    .spyOn(services.libraryMediaCache, 'downloadImage')
    .mockResolvedValue('')
    .mockRejectedValueOnce(new ApiError(404, 'notFound'));

  await downloadLibraryImages(services);

  expect(downloadImage.mock.calls.flat()).toEqual([
    'linen.jpg',
    'weave.jpg',
    'sofa.webp',
  ]);
});
