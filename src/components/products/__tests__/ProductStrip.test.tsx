import { fireEvent, screen } from '@testing-library/react-native';
import { downloadLibraryItems } from '../../../services/library/downloadLibrary';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import {
  buildLibraryItem,
  buildProductData,
} from '../../../testing/factories/product';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ProductStrip } from '../ProductStrip';

const ITEM = buildLibraryItem();

async function renderOfflineStrip(services, props) {
  jest
    .spyOn(services.api, 'getLibraryPage')
    .mockResolvedValue({ items: [ITEM], total: 1 });
  await downloadLibraryItems(services);
  services.platform.network.setOnline(false);
  await renderWithProviders(
    <ProductStrip
      testID="strip"
      categories={['curtainFabric']}
      onSelect={jest.fn()}
      {...props}
    />,
    { services },
  );
}

it('explains a library item whose image cannot be downloaded, and selects nothing', async () => {
  const onSelect = jest.fn();
  await renderOfflineStrip(await createTestAccountServices(), { onSelect });

  await fireEvent.press(await screen.findByTestId(`product-option-${ITEM.id}`));

  expect(
    await screen.findByText(/Oatmeal linen isn’t on this device yet/),
  ).toBeTruthy();
  expect(onSelect).not.toHaveBeenCalled();
});

it('marks the copy when the layer names its library item', async () => {
  const services = await createTestAccountServices();
  const copy = await services.recordStore.createRecord(
    'product',
    buildProductData({ libraryItemId: ITEM.id }),
  );

  await renderOfflineStrip(services, { selectedProductId: ITEM.id });

  expect(await screen.findByTestId(`product-option-${copy.id}`)).toBeChecked();
});
