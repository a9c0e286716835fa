import { buildLocalRecord } from '../../../testing/factories/localRecord';
import {
  buildCurtainLine,
  buildCurtainPart,
  buildOrderData,
  buildSpace,
} from '../../../testing/factories/order';
import { buildProductData } from '../../../testing/factories/product';
import {
  buildCharge,
  buildSettings,
} from '../../../testing/factories/settings';
import { createProductSnapshot } from '../../layers';
import { priceOrder } from '../../pricing/priceOrder';
import { hasOutdatedPrices, updatePrices } from '../updatePrices';

const PRODUCT = buildLocalRecord('product', buildProductData({ price: '10' }));
const FITTING = buildCharge({ price: '50', basis: 'perWindow' });

/** An order of 15 m at 10 plus fitting at 50, with the products and settings as they are now. */
function buildCurrentPrices({ part = {}, product = {}, settings = {} }) {
  const parts = [
    buildCurtainPart({ product: createProductSnapshot(PRODUCT), ...part }),
  ];
  const curtainLines = [buildCurtainLine({ parts, charges: [FITTING] })];
  return {
    order: buildOrderData({ spaces: [buildSpace({ curtainLines })] }),
    products: [{ ...PRODUCT, data: { ...PRODUCT.data, ...product } }],
    settings: buildSettings({ charges: [FITTING], ...settings }),
  };
}

const CHANGES = [
  ['a product price', { product: { price: '12' } }, '230.00'],
  ['a roll width', { product: { rollWidthM: '3' } }, '110.00'],
  [
    'a charge',
    { settings: { charges: [{ ...FITTING, price: '60' }] } },
    '210.00',
  ],
  ['the tax rate', { settings: { taxRate: '0.2' } }, '240.00'],
];

describe('hasOutdatedPrices', () => {
  it.each(CHANGES)('detects a change of %s', (_name, changes) => {
    expect(hasOutdatedPrices(buildCurrentPrices(changes))).toBe(true);
  });

  it('ignores a price that was edited in the order', () => {
    expect(
      hasOutdatedPrices(buildCurrentPrices({ part: { unitPrice: '8' } })),
    ).toBe(false);
  });

  it('ignores a deleted product', () => {
    expect(hasOutdatedPrices({ ...buildCurrentPrices({}), products: [] })).toBe(
      false,
    );
  });
});

describe('updatePrices', () => {
  it.each(CHANGES)(
    'applies a change of %s',
    (_name, changes, expectedTotal) => {
      expect(priceOrder(updatePrices(buildCurrentPrices(changes))).total).toBe(
        expectedTotal,
      );
    },
  );
});
