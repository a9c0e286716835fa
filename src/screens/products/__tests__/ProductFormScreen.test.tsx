import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildProductData } from '../../../testing/factories/product';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ProductFormScreen } from '../form/ProductFormScreen';

async function openForm(params = {}) {
  const services = await createTestAccountServices();
  const { recordStore } = services;
  const { id: productId } = await recordStore.createRecord(
    'product',
    buildProductData({ rollWidthM: null }),
  );
  await renderWithProviders(
    <ProductFormScreen route={{ params: { productId, ...params } }} />,
    { services },
  );
  return { recordStore, productId };
}

async function submitRollWidth(text) {
  await fireEvent.changeText(screen.getByTestId('product-rollWidthM'), text);
  await fireEvent.press(screen.getByTestId('product-form-submit'));
}

it('keeps a price that synced while the roll width was being entered', async () => {
  const { recordStore, productId } = await openForm();
  await act(() =>
    recordStore.updateRecord('product', productId, { price: '55' }),
  );

  await submitRollWidth('1,37');

  await screen.findByText('Product saved');
  expect(recordStore.getRecord('product', productId).data).toMatchObject({
    price: '55',
    rollWidthM: '1.37',
  });
});

it('says that sizes are in metres when the roll width is 140', async () => {
  await openForm();

  await submitRollWidth('140');

  expect(screen.getByTestId('product-rollWidthM-error')).toHaveTextContent(
    /Use metres/,
  );
});

it('saves the photos that it was opened with', async () => {
  const imageKeys = [`${'a'.repeat(64)}.jpg`];
  const { recordStore, productId } = await openForm({ imageKeys });

  await fireEvent.press(screen.getByTestId('product-form-submit'));

  expect(recordStore.getRecord('product', productId).data).toMatchObject({
    imageKeys,
  });
});
