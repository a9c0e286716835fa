import Big from 'big.js';

import type {
  ItemLine,
  ProductCategory,
  ProductSnapshot,
  Unit,
} from '../records';
import { trimToNull } from '../validation';

/** The categories that have no curtain or wall calculation. */
export const ITEM_CATEGORIES: ProductCategory[] = [
  'furniture',
  'accessory',
  'panelFinish',
  'flooring',
  'tile',
  'ceiling',
  'featureWall',
];
export const ITEM_UNITS: readonly Unit[] = ['piece', 'set', 'm', 'm2', 'roll'];

/** The values of the item form. */
export interface ItemValues {
  product: ProductSnapshot | null;
  name: string;
  quantity: string;
  unit: Unit;
  unitPrice: string;
  note: string;
}

export function getItemValues(line: ItemLine): ItemValues {
  return {
    product: line.product ?? null,
    name: line.name,
    quantity: line.quantityOverride ?? line.quantity ?? '',
    unit: line.unit,
    unitPrice: line.unitPrice ?? '',
    note: line.note ?? '',
  };
}

/** A quantity calculated from a layer is overridden, and so marked as edited, instead of replaced. */
function getQuantityChanges(
  line: ItemLine,
  { quantity, unit }: ItemValues,
): Partial<ItemLine> {
  const measuredFlags = { isSizeEstimated: false, isSizeEdited: true };
  if (!line.layerId || !line.quantity || unit !== line.unit) {
    return { ...measuredFlags, quantity, quantityOverride: null };
  }
  return Big(quantity).eq(line.quantity)
    ? { quantityOverride: null }
    : { ...measuredFlags, quantityOverride: quantity };
}

export function applyItemValues(line: ItemLine, values: ItemValues): ItemLine {
  const { product, unit, unitPrice } = values;
  return {
    ...line,
    ...getQuantityChanges(line, values),
    productId: product?.productId ?? null,
    product,
    unit,
    unitPrice,
    name: values.name.trim(),
    note: trimToNull(values.note),
  };
}
