import {
  buildCurtainLine,
  buildCurtainPart,
  buildOrderData,
  buildSpace,
} from '../../../testing/factories/order';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { buildScheme } from '../../../testing/factories/scheme';
import { buildCharge } from '../../../testing/factories/settings';
import { priceOrder } from '../../pricing/priceOrder';
import { putSchemeSpace } from '../putSchemeSpace';

const LINEN = buildProductSnapshot({ price: '10' });
const ROOM_OPTIONS = [
  buildScheme({ name: 'Linen' }),
  buildScheme({ name: 'Velvet' }),
];

/** A space with 15 m of `product`. */
function buildCurtainSpace({ name = 'Linen', product = LINEN, charges = [] }) {
  const parts = [buildCurtainPart({ product, isFromLayer: true })];
  return buildSpace({
    name,
    curtainLines: [buildCurtainLine({ layerId: 'window', parts, charges })],
  });
}

function replaceInDollarOrder(previous, space, currency = 'USD') {
  return putSchemeSpace(
    buildOrderData({ currency: 'USD', spaces: [previous] }),
    {
      space,
      currency,
      roomOptions: ROOM_OPTIONS,
      replacedSpaceId: previous.id,
    },
  );
}

it.each([
  ['Linen', 'Velvet'],
  ['Front room', 'Front room'],
])('replaces the space %j with one named %j', (name, expectedName) => {
  const order = replaceInDollarOrder(
    buildCurtainSpace({ name }),
    buildCurtainSpace({ name: 'Velvet' }),
  );

  expect(order.spaces).toMatchObject([{ name: expectedName }]);
});

it('adds no price or charge from another currency', () => {
  const order = putSchemeSpace(
    buildOrderData({ currency: 'USD', spaces: [] }),
    {
      space: buildCurtainSpace({ charges: [buildCharge()] }),
      currency: 'JPY',
      roomOptions: ROOM_OPTIONS,
    },
  );

  expect(priceOrder(order).spaces[0].lines[0].rows).toMatchObject([
    { blocker: 'missingPrice' },
  ]);
});

it("keeps the order's own price of a product that is now priced in another currency", () => {
  const order = replaceInDollarOrder(
    buildCurtainSpace({}),
    buildCurtainSpace({ product: { ...LINEN, price: '1500' } }),
    'JPY',
  );

  expect(priceOrder(order).total).toBe('150.00');
});
