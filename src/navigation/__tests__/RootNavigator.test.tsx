import { NavigationIndependentTree } from '@react-navigation/native';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createProductSnapshot } from '../../domain/layers';
import { getOrderReference } from '../../domain/orders/createOrder';
import { PlatformError } from '../../platform/PlatformError';
import { createTestAccountServices } from '../../testing/createTestAccountServices';
import { buildCurtainLayer } from '../../testing/factories/curtainLayer';
import {
  buildCustomerData,
  buildFollowUpData,
} from '../../testing/factories/customer';
import { buildOrderData, buildSpace } from '../../testing/factories/order';
import { buildProductData } from '../../testing/factories/product';
import { buildSchemeData } from '../../testing/factories/scheme';
import { pressControl, typeText } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { RootNavigator } from '../RootNavigator';

let services;
let recordStore;

beforeAll(() =>
  Dimensions.set({
    window: { width: 390, height: 844, scale: 1, fontScale: 1 },
  }),
);

beforeEach(async () => {
  services = await createTestAccountServices();
  ({ recordStore } = services);
});

/** Starts the app and presses each control in turn. */
async function navigateFromLaunch(...testIDs) {
  await renderWithProviders(
    <NavigationIndependentTree>
      <RootNavigator />
    </NavigationIndependentTree>,
    { services },
  );
  for (const testID of testIDs) {
    await pressControl(testID);
  }
}

/** `pressControl` would await the handler, which is pending until the dialog closes. */
async function pressAndConfirm(testID) {
  await userEvent.press(await screen.findByTestId(testID));
  await pressControl('dialog-confirm');
}

describe('customers', () => {
  it('lists an archived customer only under Archived', async () => {
    await recordStore.createRecord(
      'customer',
      buildCustomerData({ archived: true }),
    );

    await navigateFromLaunch('tab-customers');

    expect(screen.getByTestId('customers-filter-archived')).toBeTruthy();
    expect(screen.queryByTestId('customer-row')).toBeNull();
  });

  it('lists an archived customer again once restored', async () => {
    await recordStore.createRecord(
      'customer',
      buildCustomerData({ archived: true }),
    );
    await navigateFromLaunch(
      'tab-customers',
      'customers-filter-archived',
      'customer-row',
    );

    await pressControl('customer-archived-restore');
    await pressControl('header-back');
    await pressControl('customers-filter-all');

    expect(await screen.findByTestId('customer-row')).toHaveTextContent(
      /Mara Ellis/,
    );
  });

  it('removes an overdue contact from the Design tab when it is marked done', async () => {
    const { id: customerId } = await recordStore.createRecord(
      'customer',
      buildCustomerData(),
    );
    await recordStore.createRecord(
      'followUp',
      buildFollowUpData({ customerId, at: '2020-01-01', nextAt: '2020-01-08' }),
    );
    await navigateFromLaunch();

    await fireEvent.press(screen.getByText('Overdue'));
    await pressControl('next-contact-done');
    await pressControl('header-back');

    expect(await screen.findByTestId('design-screen')).not.toHaveTextContent(
      /Mara Ellis/,
    );
  });
});

describe('the customer form', () => {
  beforeEach(async () => {
    await navigateFromLaunch('tab-customers', 'customers-empty-add');
    await typeText('customer-form-name', 'Owen Park');
  });

  it('asks before it discards changes', async () => {
    await pressControl('header-back');
    await pressControl('dialog-cancel');

    expect(await screen.findByTestId('customer-form-name')).toHaveDisplayValue(
      'Owen Park',
    );
  });

  it('keeps its values after a failed save', async () => {
    jest
      .spyOn(recordStore, 'saveRecord')
      .mockRejectedValueOnce(new PlatformError('diskFull', 'No space left'));

    await pressControl('customer-form-submit');
    await screen.findByText(/Couldn’t save/);
    await pressControl('customer-form-submit');

    expect(await screen.findByTestId('customer-name')).toHaveTextContent(
      'Owen Park',
    );
  });
});

describe('orders', () => {
  it('finds an order by its quote number', async () => {
    const { id: customerId } = await recordStore.createRecord(
      'customer',
      buildCustomerData(),
    );
    await recordStore.createRecord('order', buildOrderData({ customerId }));
    const { id, data } = await recordStore.createRecord(
      'order',
      buildOrderData({ customerId, spaces: [buildSpace({ name: 'Study' })] }),
    );
    await navigateFromLaunch('tab-customers', 'customers-segment-orders');

    await typeText(
      'orders-search',
      getOrderReference({ id, createdOn: data.createdOn }),
    );

    expect(screen.getByTestId('order-row')).toHaveTextContent(/Study/);
  });
});

describe('products', () => {
  it('saves a duplicate beside its unchanged original', async () => {
    const { id, data } = await recordStore.createRecord(
      'product',
      buildProductData({ rollWidthM: '1.37' }),
    );
    await navigateFromLaunch(
      'tab-products',
      'products-add',
      'add-product-duplicate',
      `product-option-${id}`,
    );

    await typeText('product-name', 'Sage linen');
    await pressControl('product-form-submit');

    expect(recordStore.getRecords('product')).toMatchObject([
      { data },
      { data: { name: 'Sage linen', rollWidthM: '1.37' } },
    ]);
  });

  it('returns to the empty grid after the only product is deleted', async () => {
    const { id } = await recordStore.createRecord(
      'product',
      buildProductData(),
    );
    await navigateFromLaunch(
      'tab-products',
      `product-card-${id}`,
      'product-menu',
    );

    await pressAndConfirm('product-delete');

    expect(await screen.findByTestId('products-empty')).toBeTruthy();
  });
});

describe('schemes', () => {
  let product;

  beforeEach(async () => {
    product = await recordStore.createRecord('product', buildProductData());
    const layers = [
      buildCurtainLayer({ productSnapshots: [createProductSnapshot(product)] }),
    ];
    await recordStore.createRecord('scheme', buildSchemeData({ layers }));
    await navigateFromLaunch('tab-schemes', 'scheme-card');
  });

  function raiseProductPrice() {
    return act(() =>
      recordStore.updateRecord('product', product.id, { price: '60' }),
    );
  }

  it('restores a deleted scheme from Recently deleted', async () => {
    await pressControl('scheme-menu');
    await pressAndConfirm('scheme-delete');

    await pressControl('schemes-view-deleted');
    await pressControl('deleted-scheme-restore');
    await pressControl('schemes-view-recent');

    expect(await screen.findByTestId('scheme-card')).toHaveTextContent(
      /Living room/,
    );
  });

  it('keeps an estimate when the price of its product changes', async () => {
    await raiseProductPrice();

    expect(screen.getByTestId('scheme-estimate')).toHaveTextContent(/720.00/);
  });

  it('changes an estimate when its products are updated', async () => {
    await raiseProductPrice();

    await pressControl('scheme-update-products');

    await waitFor(() =>
      expect(screen.getByTestId('scheme-estimate')).toHaveTextContent(/900.00/),
    );
  });
});
