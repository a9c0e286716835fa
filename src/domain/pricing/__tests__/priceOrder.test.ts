import {
  buildItemLine,
  buildOrderData,
  buildSpace,
} from '../../../testing/factories/order';
import { priceOrder } from '../priceOrder';

function priceItems(items, overrides = {}) {
  const spaces = [buildSpace({ itemLines: items.map(buildItemLine) })];
  return priceOrder(buildOrderData({ spaces, ...overrides }));
}

describe('priceOrder', () => {
  const HALF_CENT_ITEM = { quantity: '1.5', unitPrice: '33.33' };

  it('rounds a row half up', () => {
    expect(priceItems([HALF_CENT_ITEM]).total).toBe('50.00');
  });

  it('sums rounded rows', () => {
    expect(priceItems([HALF_CENT_ITEM, HALF_CENT_ITEM]).total).toBe('100.00');
  });

  it('taxes the discounted subtotal', () => {
    const priced = priceItems([{ quantity: '3', unitPrice: '45.00' }], {
      discount: '60',
      taxRate: '0.21',
    });

    expect(priced).toMatchObject({
      subtotal: '135.00',
      tax: '15.75',
      total: '90.75',
    });
  });

  it('limits the discount to the subtotal', () => {
    expect(priceItems([{ unitPrice: '40' }], { discount: '60' })).toMatchObject(
      { discount: '40.00', total: '0.00' },
    );
  });

  it('lists blocked and estimated lines as incomplete', () => {
    const priced = priceItems([
      { name: 'Complete' },
      { name: 'Blocked', quantity: null },
      { name: 'Estimated', isSizeEstimated: true },
    ]);

    expect(priced.incompleteLines.map(({ line }) => line.name)).toEqual([
      'Blocked',
      'Estimated',
    ]);
  });
});
