import { buildLocalRecord } from '../../../testing/factories/localRecord';
import {
  buildCurtainLine,
  buildOrderData,
  buildSpace,
} from '../../../testing/factories/order';
import {
  buildProductData,
  buildProductSnapshot,
} from '../../../testing/factories/product';
import { createCurtainPart } from '../createLines';
import { fillRollSizes } from '../updatePrices';

const editedProduct = buildLocalRecord(
  'product',
  buildProductData({ rollWidthM: '1.5', price: '60.00' }),
);

function fillPart(rollWidthM) {
  const snapshot = buildProductSnapshot({
    productId: editedProduct.id,
    price: '48.00',
    rollWidthM,
  });
  const line = buildCurtainLine({
    parts: [createCurtainPart('main', snapshot)],
  });
  const order = buildOrderData({
    spaces: [buildSpace({ curtainLines: [line] })],
  });
  return fillRollSizes(order, editedProduct).spaces[0].curtainLines[0].parts[0];
}

it('sets a missing roll width', () => {
  expect(fillPart(null).product.rollWidthM).toBe('1.5');
});

it('keeps the quoted price', () => {
  expect(fillPart(null).unitPrice).toBe('48.00');
});

it('keeps a roll width that the row already has', () => {
  expect(fillPart('1.4').product.rollWidthM).toBe('1.4');
});
