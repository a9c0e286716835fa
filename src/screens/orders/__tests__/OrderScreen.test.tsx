import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import {
  buildCurtainLine,
  buildCurtainPart,
  buildItemLine,
  buildOrderData,
  buildPaymentData,
  buildSpace,
  buildWallLine,
} from '../../../testing/factories/order';
import {
  buildProductData,
  buildProductSnapshot,
} from '../../../testing/factories/product';
import {
  buildCharge,
  buildSettings,
} from '../../../testing/factories/settings';
import { pressControl, typeText } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { OrderScreen } from '../OrderScreen';

const CURTAIN = buildCurtainLine({
  parts: [buildCurtainPart({ product: buildProductSnapshot() })],
});

const CHAIR = buildProductData({
  name: 'House chair',
  category: 'furniture',
  unit: 'piece',
  price: '240',
});

async function renderOrder({ paidAmount, settings, products = [], ...lines }) {
  const services = await createTestAccountServices();
  const { recordStore, user } = services;
  await recordStore.saveRecord('settings', user.id, buildSettings(settings));
  await recordStore.saveRecords(
    products.map(data => ({ type: 'product', data })),
  );
  const { id: orderId } = await recordStore.createRecord(
    'order',
    buildOrderData({ spaces: [buildSpace(lines)] }),
  );
  if (paidAmount) {
    await recordStore.createRecord(
      'payment',
      buildPaymentData({ orderId, amount: paidAmount }),
    );
  }
  await renderWithProviders(<OrderScreen route={{ params: { orderId } }} />, {
    services,
  });
  return {
    recordStore,
    getStoredSpace: () =>
      recordStore.getRecord('order', orderId).data.spaces[0],
  };
}

async function completeField(testID, text) {
  await typeText(testID, text);
  await fireEvent(screen.getByTestId(testID), 'blur');
}

async function submitDiscount(discount) {
  await pressControl('order-discount');
  await typeText('discount-amount', discount);
  await pressControl('discount-sheet-submit');
}

async function pickProduct(name) {
  await fireEvent.press(await screen.findByText(name));
}

async function pickChairAsItem() {
  await pressControl('space-add-item');
  await pressControl('item-product');
  await pickProduct(CHAIR.name);
}

beforeAll(() =>
  Dimensions.set({
    window: { width: 390, height: 844, scale: 1, fontScale: 1 },
  }),
);

afterEach(() => jest.useRealTimers());

describe('OrderScreen', () => {
  it('stores a width typed as 2,55 as 2.55', async () => {
    const { getStoredSpace } = await renderOrder({ curtainLines: [CURTAIN] });

    await completeField('line-width', '2,55');

    await waitFor(() =>
      expect(getStoredSpace().curtainLines[0].widthM).toBe('2.55'),
    );
  });

  it('keeps the stored size when 270 is typed digit by digit', async () => {
    await renderOrder({ curtainLines: [CURTAIN] });

    await typeText('line-height', '2');
    await completeField('line-height', '270');

    expect(screen.getByTestId('order-total')).toHaveTextContent('US$720.00');
  });

  it('saves a size that is still being typed when the screen closes', async () => {
    const { getStoredSpace } = await renderOrder({ curtainLines: [CURTAIN] });

    await typeText('line-width', '3.4');
    await screen.rerender(null);

    await waitFor(() =>
      expect(getStoredSpace().curtainLines[0].widthM).toBe('3.4'),
    );
  });

  it('accepts a size whose first digit alone would fall below the amount paid', async () => {
    const { getStoredSpace } = await renderOrder({
      curtainLines: [CURTAIN],
      paidAmount: '720',
    });

    await typeText('line-width', '1');
    await completeField('line-width', '10');

    await waitFor(() =>
      expect(getStoredSpace().curtainLines[0].widthM).toBe('10'),
    );
  });

  it('restores a size that would take the total below the amount paid', async () => {
    await renderOrder({ curtainLines: [CURTAIN], paidAmount: '720' });

    await completeField('line-width', '1');
    await pressControl('dialog-cancel');

    expect(await screen.findByTestId('line-width')).toHaveDisplayValue('3.00');
  });

  it('refuses a discount on a fully paid order and names the amount paid', async () => {
    await renderOrder({
      itemLines: [buildItemLine({ unitPrice: '5000' })],
      paidAmount: '5000',
    });

    await submitDiscount('500');

    expect(await screen.findByText('US$5,000.00 is already paid')).toBeTruthy();
  });

  it('shows an order as paid in full after a discount of the remainder', async () => {
    await renderOrder({ itemLines: [buildItemLine()], paidAmount: '95' });

    await submitDiscount('5');

    expect(await screen.findByText('Paid in full')).toBeTruthy();
  });

  it.each([
    ['no line', {}, 'Add a line first'],
    [
      'an estimated size',
      { curtainLines: [{ ...CURTAIN, isSizeEstimated: true }] },
      '1 line needs checking',
    ],
  ])(
    'refuses to confirm an order with %s',
    async (_name, lines, expectedTitle) => {
      const { recordStore } = await renderOrder(lines);

      // `fireEvent` would await the handler, which is pending until the dialog closes.
      await userEvent.press(screen.getByTestId('order-next-status'));

      await screen.findByText(expectedTitle);
      expect(recordStore.getRecords('orderStatus')).toEqual([]);
    },
  );

  it('treats an estimated line as measured once both sizes are typed', async () => {
    const { getStoredSpace } = await renderOrder({
      curtainLines: [{ ...CURTAIN, isSizeEstimated: true }],
    });

    await completeField('line-width', '3.1');
    await completeField('line-height', '2.5');

    await waitFor(() =>
      expect(getStoredSpace().curtainLines[0]).toMatchObject({
        widthM: '3.1',
        dropM: '2.5',
        isSizeEstimated: false,
      }),
    );
  });

  it('keeps a line estimated when one of its typed sizes is rejected', async () => {
    const { getStoredSpace } = await renderOrder({
      curtainLines: [{ ...CURTAIN, isSizeEstimated: true }],
    });

    await typeText('line-width', '3');
    await completeField('line-width', '310');
    await completeField('line-height', '2.5');

    await waitFor(() =>
      expect(getStoredSpace().curtainLines[0]).toMatchObject({
        dropM: '2.5',
        isSizeEstimated: true,
      }),
    );
  });

  it('makes one status move for a double tap', async () => {
    jest.useFakeTimers();
    const { recordStore } = await renderOrder({ curtainLines: [CURTAIN] });

    await pressControl('order-next-status');
    await pressControl('order-next-status');

    expect(recordStore.getRecords('orderStatus')).toMatchObject([
      { data: { status: 'confirmed' } },
    ]);
  });

  it('adds a roll for trimming and still shows the calculated quantity', async () => {
    const product = buildProductSnapshot({
      unit: 'roll',
      rollWidthM: '0.53',
      rollLengthM: '10',
    });
    await renderOrder({
      wallLines: [buildWallLine({ product, wallHeightM: '2.5' })],
    });

    await pressControl('row-notice-action');

    expect(
      await screen.findByText('3 rolls · edited from 2 rolls'),
    ).toBeTruthy();
  });

  it('offers the calculated quantity once the sizes outgrow an edited one', async () => {
    const parts = [{ ...CURTAIN.parts[0], quantityOverride: '16' }];
    await renderOrder({ curtainLines: [{ ...CURTAIN, parts }] });

    await completeField('line-width', '4');
    await pressControl('row-notice-action');

    expect(await screen.findByText('18.0 m · 6 widths of 3.00 m')).toBeTruthy();
  });

  it('adds a product as an item', async () => {
    await renderOrder({ products: [CHAIR] });

    await pickChairAsItem();
    await typeText('item-quantity', '2');
    await pressControl('item-sheet-submit');

    await waitFor(() =>
      expect(screen.getByTestId('order-total')).toHaveTextContent('US$480.00'),
    );
  });

  it('undoes the removal of a line', async () => {
    await renderOrder({ curtainLines: [CURTAIN] });

    await pressControl('line-menu-button');
    await pressControl('line-remove');
    await pressControl('toast-action');

    expect(await screen.findByTestId('curtain-line')).toBeTruthy();
  });

  it('saves the first charge of an account in its settings', async () => {
    const { recordStore } = await renderOrder({ curtainLines: [CURTAIN] });

    await pressControl('line-add-charge');
    await pressControl('charge-preset-making');
    await typeText('charge-price', '38');
    await pressControl('charge-sheet-submit');

    await waitFor(() =>
      expect(recordStore.getRecords('settings')[0].data.charges).toMatchObject([
        { name: 'Making-up', price: '38', basis: 'perPanel' },
      ]),
    );
  });
});

describe('a dollar order in an account that has changed to pounds', () => {
  const settings = { currency: 'GBP', charges: [buildCharge()] };

  it('keeps its total in dollars', async () => {
    await renderOrder({ settings, curtainLines: [CURTAIN] });

    expect(screen.getByTestId('order-total')).toHaveTextContent('US$720.00');
  });

  it('asks for the price of a fabric that is picked', async () => {
    await renderOrder({
      settings,
      products: [buildProductData({ name: 'House linen' })],
    });

    await pressControl('space-add-curtain');
    await completeField('line-width', '3');
    await completeField('line-height', '2.7');
    await pressControl('row-main');
    await pickProduct('House linen');

    expect(
      await screen.findByText('House linen has no price yet.'),
    ).toBeTruthy();
  });

  it('leaves the price of a picked item empty', async () => {
    await renderOrder({ settings, products: [CHAIR] });

    await pickChairAsItem();

    await screen.findByDisplayValue(CHAIR.name);
    expect(screen.getByTestId('item-price')).toHaveDisplayValue('');
  });

  it('gives a new curtain line no charges', async () => {
    const { getStoredSpace } = await renderOrder({ settings });

    await pressControl('space-add-curtain');

    await waitFor(() =>
      expect(getStoredSpace().curtainLines).toMatchObject([{ charges: [] }]),
    );
  });

  it('changes to pounds after confirmation', async () => {
    await renderOrder({ settings, curtainLines: [CURTAIN] });

    await userEvent.press(screen.getByTestId('order-change-currency'));
    await pressControl('dialog-confirm');

    await waitFor(() =>
      expect(screen.getByTestId('order-total')).toHaveTextContent('£720.00'),
    );
  });

  it('cannot change to pounds once it has a payment', async () => {
    await renderOrder({ settings, curtainLines: [CURTAIN], paidAmount: '100' });

    expect(screen.getByTestId('order-other-currency')).not.toHaveTextContent(
      /Change to/,
    );
  });
});
