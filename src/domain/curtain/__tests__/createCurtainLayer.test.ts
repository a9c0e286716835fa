import { buildProductSnapshot } from '../../../testing/factories/product';
import { createCurtainLayer } from '../createCurtainLayer';

it('starts a velvet as the main fabric with the velvet finish', () => {
  const product = buildProductSnapshot({ name: 'Ruby Velvet' });

  const { params } = createCurtainLayer({ name: 'Curtain', product });

  expect(params.main).toEqual({
    productId: product.productId,
    finish: 'velvet',
  });
});

it('starts a sheer behind neutral cloth', () => {
  const product = buildProductSnapshot({ category: 'sheer' });

  const { params } = createCurtainLayer({ name: 'Curtain', product });

  expect(params.sheer.productId).toBe(product.productId);
  expect(params.main.productId).toBeUndefined();
});
