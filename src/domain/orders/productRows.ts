import type { SpaceLines } from '../pricing/priceOrder';
import type {
  CurtainPart,
  ItemLine,
  ProductSnapshot,
  WallLine,
} from '../records';
import { getProductFields } from './createLines';

export function listSnapshots(lines: SpaceLines): ProductSnapshot[] {
  const parts = lines.curtainLines.flatMap(line => line.parts);
  return [...parts, ...lines.wallLines, ...lines.itemLines].flatMap(
    row => row.product ?? [],
  );
}

/**
 * Gives each row the newer snapshot that `getReplacement` returns for its product, if any. An
 * edited price holds while the list price is unchanged; a quantity holds while the unit is.
 */
export function replaceSnapshots<Lines extends SpaceLines>(
  lines: Lines,
  getReplacement: (snapshot: ProductSnapshot) => ProductSnapshot | undefined,
): Lines {
  function replaceRowSnapshot<Row extends CurtainPart | WallLine | ItemLine>(
    row: Row,
  ): Row {
    const replacement = row.product && getReplacement(row.product);
    if (!row.product || !replacement) {
      return row;
    }
    return {
      ...row,
      ...getProductFields(replacement),
      ...(replacement.price === row.product.price && {
        unitPrice: row.unitPrice,
      }),
      ...(replacement.unit === row.product.unit && {
        quantityOverride: row.quantityOverride,
      }),
    };
  }

  function replaceItemSnapshot(line: ItemLine): ItemLine {
    const replaced = replaceRowSnapshot(line);
    const unit = replaced.product?.unit;
    return unit && unit !== line.product?.unit
      ? { ...replaced, unit, quantity: null }
      : replaced;
  }

  return {
    ...lines,
    curtainLines: lines.curtainLines.map(line => ({
      ...line,
      parts: line.parts.map(replaceRowSnapshot),
    })),
    wallLines: lines.wallLines.map(replaceRowSnapshot),
    itemLines: lines.itemLines.map(replaceItemSnapshot),
  };
}
