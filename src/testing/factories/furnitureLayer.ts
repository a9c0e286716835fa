import { createFurnitureLayer } from '../../domain/furniture/furnitureLayer';
import type { FurnitureLayer, ProductSnapshot } from '../../domain/records';
import { buildProductSnapshot } from './product';
import { buildSchemeData } from './scheme';

type Overrides = Partial<Omit<FurnitureLayer, 'params'>> & {
  params?: Partial<FurnitureLayer['params']>;
};

export function buildFurnitureSnapshot(
  overrides: Partial<ProductSnapshot> = {},
): ProductSnapshot {
  return buildProductSnapshot({
    name: 'Velvet sofa',
    category: 'furniture',
    unit: 'piece',
    rollWidthM: null,
    textureWidthM: '2',
    textureHeightM: '1',
    ...overrides,
  });
}

/** The layer shows the first of `productSnapshots`. `points` defaults to `corners`. */
export function buildFurnitureLayer(overrides: Overrides = {}): FurnitureLayer {
  const product = overrides.productSnapshots?.[0] ?? buildFurnitureSnapshot();
  const layer = createFurnitureLayer(product, buildSchemeData());
  return {
    ...layer,
    points: overrides.corners ?? layer.points,
    ...overrides,
    params: { ...layer.params, ...overrides.params },
  };
}
