import { attachSnapshots, createProductSnapshot } from '..';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import {
  buildProductData,
  buildProductSnapshot,
} from '../../../testing/factories/product';

const linen = buildProductSnapshot({ name: 'Linen' });
const velvet = buildProductSnapshot({ name: 'Velvet' });

it('drops the snapshot of a replaced product', () => {
  const layer = buildCurtainLayer({
    productSnapshots: [linen],
    params: { main: { productId: velvet.productId, finish: 'velvet' } },
  });

  expect(attachSnapshots(layer, [velvet])).toMatchObject({
    productIds: [velvet.productId],
    productSnapshots: [velvet],
  });
});

it('lists a product that two bands use once', () => {
  const band = { productId: velvet.productId, widthShare: '0.5' };
  const layer = buildCurtainLayer({
    productSnapshots: [linen],
    params: { verticalBands: [band, band] },
  });

  expect(attachSnapshots(layer, [velvet]).productSnapshots).toEqual([
    linen,
    velvet,
  ]);
});

it('replaces a stored snapshot with a newer one of the same product', () => {
  const repricedLinen = { ...linen, price: '52.00' };

  expect(
    attachSnapshots(buildCurtainLayer({ productSnapshots: [linen] }), [
      repricedLinen,
    ]).productSnapshots,
  ).toEqual([repricedLinen]);
});

it('takes the first image of a product and leaves out its notes', () => {
  const data = buildProductData({
    imageKeys: ['first.jpg', 'second.jpg'],
    notes: 'Trade price 20',
  });

  expect(createProductSnapshot({ id: 'product-id', data })).toEqual(
    buildProductSnapshot({ productId: 'product-id', imageKey: 'first.jpg' }),
  );
});
