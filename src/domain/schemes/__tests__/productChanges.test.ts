import { buildLocalRecord } from '../../../testing/factories/localRecord';
import { buildProductData } from '../../../testing/factories/product';
import { createCurtainLayer } from '../../curtain/createCurtainLayer';
import { createProductSnapshot } from '../../layers';
import { applyProductChanges, findProductChanges } from '../productChanges';

const product = buildLocalRecord('product', buildProductData());
const layers = [1, 2].map(() =>
  createCurtainLayer({
    name: 'Window',
    product: createProductSnapshot(product),
  }),
);

function findChangesAfterEdit(fields, overrides = {}) {
  return findProductChanges(layers, () => ({
    ...product,
    ...overrides,
    data: { ...product.data, ...fields },
  }));
}

it('reports a repriced product once for all its layers', () => {
  expect(findChangesAfterEdit({ price: '52.00' })).toHaveLength(1);
});

it('ignores an edit to a field that no snapshot holds', () => {
  expect(findChangesAfterEdit({ notes: 'Reorder in March' })).toEqual([]);
});

it('treats an absent field and null as equal', () => {
  expect(findChangesAfterEdit({ patternRepeatM: null })).toEqual([]);
});

it('updates the snapshot in every layer', () => {
  const updatedLayers = applyProductChanges(
    layers,
    findChangesAfterEdit({ price: '52.00' }),
  );

  expect(updatedLayers.map(layer => layer.productSnapshots[0].price)).toEqual([
    '52.00',
    '52.00',
  ]);
});

it('keeps the snapshot of a deleted product', () => {
  expect(
    applyProductChanges(
      layers,
      findChangesAfterEdit({ price: '52.00' }, { deleted: true }),
    ),
  ).toEqual(layers);
});

it('keeps the snapshot of a product that moved to another category', () => {
  expect(
    applyProductChanges(
      layers,
      findChangesAfterEdit({ category: 'wallpaper', unit: 'roll' }),
    ),
  ).toEqual(layers);
});
