import { v4 as createUuid } from 'uuid';
import type {
  LibraryItem,
  ProductData,
  ProductSnapshot,
} from '../../domain/records';

const FABRIC = {
  name: 'Oatmeal linen',
  model: 'LN-204',
  category: 'curtainFabric',
  unit: 'm',
  price: '48.00',
  rollWidthM: '1.4',
  fixedHeight: false,
} as const;

export function buildProductData(
  overrides: Partial<ProductData> = {},
): ProductData {
  return { ...FABRIC, imageKeys: [], ...overrides };
}

export function buildProductSnapshot(
  overrides: Partial<ProductSnapshot> = {},
): ProductSnapshot {
  return { ...FABRIC, productId: createUuid(), ...overrides };
}

export function buildLibraryItem(
  overrides: Partial<LibraryItem> = {},
): LibraryItem {
  const { price: _price, ...material } = FABRIC;
  return {
    ...material,
    id: createUuid(),
    slug: 'oatmeal-linen',
    imageKey: `${'a'.repeat(64)}.jpg`,
    tags: [],
    ...overrides,
  };
}
