import { v4 as createUuid } from 'uuid';

import type {
  CurtainLine,
  CurtainPart,
  ItemLine,
  Layer,
  ProductSnapshot,
  SettingsData,
  WallLine,
} from '../records';

export type ProductFields = Pick<
  CurtainPart,
  'productId' | 'product' | 'unitPrice' | 'quantityOverride'
>;

/** The fields that a part, wall line or item line takes from its product. */
export function getProductFields(
  product?: ProductSnapshot | null,
): ProductFields {
  return {
    productId: product?.productId ?? null,
    product: product ?? null,
    unitPrice: product?.price ?? null,
    quantityOverride: null,
  };
}

/** The fields that a line takes from the curtain or surface layer it is made from. */
export function getLayerFields(
  layer: Layer,
): Pick<CurtainLine, 'layerId' | 'isSizeEstimated'> {
  return {
    layerId: layer.id,
    isSizeEstimated: !layer.isWidthMeasured || !layer.isHeightMeasured,
  };
}

export function createCurtainPart(
  role: CurtainPart['role'],
  product?: ProductSnapshot | null,
): CurtainPart {
  return {
    id: createUuid(),
    role,
    isCutInWidths: false,
    ...getProductFields(product),
  };
}

export function createCurtainLine(
  name: string,
  settings: SettingsData,
): CurtainLine {
  return {
    id: createUuid(),
    name,
    isSizeEstimated: false,
    style: 'pinchPleat',
    hardware: 'pole',
    fullness: settings.defaultFullness,
    parts: [createCurtainPart('main')],
    charges: settings.charges,
  };
}

export function createWallLine(
  name: string,
  product?: ProductSnapshot | null,
): WallLine {
  return {
    id: createUuid(),
    name,
    isSizeEstimated: false,
    ...getProductFields(product),
  };
}

export function createItemLine(
  name: string,
  product?: ProductSnapshot | null,
): ItemLine {
  return {
    id: createUuid(),
    name,
    isSizeEstimated: false,
    unit: product?.unit ?? 'piece',
    ...getProductFields(product),
  };
}
