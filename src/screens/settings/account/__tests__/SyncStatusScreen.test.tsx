import { fireEvent, screen } from '@testing-library/react-native';
import {
  applyPushResponse,
  prepareBatch,
} from '../../../../services/sync/push';
import { createTestAccountServices } from '../../../../testing/createTestAccountServices';
import { buildProductData } from '../../../../testing/factories/product';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import { SyncStatusScreen } from '../SyncStatusScreen';

async function renderRejectedProduct(code, message) {
  const services = await createTestAccountServices();
  const product = await services.recordStore.createRecord(
    'product',
    buildProductData(),
  );
  await applyPushResponse(
    services.database,
    await prepareBatch(services.database, 1),
    {
      results: [{ status: 'rejected', code, message }],
      serverTime: product.updatedAt,
    },
  );
  const { onNavigate } = await renderWithProviders(<SyncStatusScreen />, {
    services,
  });
  return { product, onNavigate };
}

it.each([
  [
    'recordInvalid',
    'data.rollWidthM: Value error, must be at most 4',
    /Roll width: must be at most 4/,
  ],
  ['recordInvalid', 'data.imageKeys.0: Invalid', /Image keys: Invalid/],
  ['recordTooLarge', 'data: must be at most 262144 bytes', /Too large to sync/],
])(
  'explains a %s rejection with the message "%s"',
  async (code, message, expectedText) => {
    await renderRejectedProduct(code, message);

    expect(screen.getByTestId('rejected-record')).toHaveTextContent(
      expectedText,
    );
  },
);

it('opens the form of a rejected product', async () => {
  const { product, onNavigate } = await renderRejectedProduct(
    'recordInvalid',
    'data.name: Required',
  );

  await fireEvent.press(screen.getByTestId('rejected-record'));

  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'ProductForm',
    params: { productId: product.id },
  });
});

it('lists a large number of pending records one page at a time', async () => {
  const services = await createTestAccountServices();
  await services.recordStore.saveRecords(
    Array(25).fill({ type: 'product', data: buildProductData() }),
  );
  await renderWithProviders(<SyncStatusScreen />, { services });

  await fireEvent.press(screen.getByText('Show more (15)'));

  expect(screen.getAllByTestId('pending-record')).toHaveLength(20);
});
