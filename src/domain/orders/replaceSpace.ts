import Big from 'big.js';

import type {
  CurtainLine,
  CurtainPart,
  DecimalString,
  ItemLine,
  Space,
  WallLine,
} from '../records';
import { scaleSize } from './convertLayersToLines';
import type { ProductFields } from './createLines';

type Line = CurtainLine | WallLine | ItemLine;

/** A measured size outranks an estimate. Between equals, a size typed in the order wins. */
function shouldKeepSize(previous: Line, next: Line): boolean {
  return previous.isSizeEstimated === next.isSizeEstimated
    ? Boolean(previous.isSizeEdited)
    : next.isSizeEstimated;
}

function getSizeFlags({
  isSizeEstimated,
  isSizeEdited = false,
}: Line): Pick<Line, 'isSizeEstimated' | 'isSizeEdited'> {
  return { isSizeEstimated, isSizeEdited };
}

/** A price or a quantity applies only to the unit in which it was given. */
function hasSameProduct(previous: ProductFields, next: ProductFields): boolean {
  return (
    previous.productId === next.productId &&
    previous.product?.unit === next.product?.unit
  );
}

/** The snapshot stays with its price, or "Update prices" would take an outdated price for an edited one. */
function getPriceFields({ product, unitPrice }: ProductFields): ProductFields {
  return { product, unitPrice };
}

function mergeParts(
  previous: CurtainPart[],
  next: CurtainPart[],
): CurtainPart[] {
  const layerParts = next.map(part => {
    const match = previous.find(
      other => other.role === part.role && hasSameProduct(other, part),
    );
    return match
      ? {
          ...part,
          ...getPriceFields(match),
          isCutInWidths: match.isCutInWidths,
        }
      : part;
  });
  const addedParts = previous.filter(
    part => !part.isFromLayer && !next.some(other => other.role === part.role),
  );
  return [...layerParts, ...addedParts];
}

function mergeCurtainLine(
  previous: CurtainLine,
  next: CurtainLine,
): CurtainLine {
  const { name, note, widthM, dropM, charges } = previous;
  return {
    ...next,
    ...(shouldKeepSize(previous, next) && {
      ...getSizeFlags(previous),
      widthM,
      dropM,
    }),
    name,
    note,
    charges,
    parts: mergeParts(previous.parts, next.parts),
  };
}

/** Converts the size of one band of a wall to the size of another band of that wall. */
function rescaleBand(
  sizeM: WallLine['wallWidthM'],
  previousShare: WallLine['widthShare'],
  nextShare: WallLine['widthShare'],
): DecimalString | null {
  return sizeM
    ? scaleSize(Big(sizeM).div(previousShare ?? 1), nextShare)
    : null;
}

function mergeWallLine(previous: WallLine, next: WallLine): WallLine {
  return {
    ...next,
    ...(shouldKeepSize(previous, next) && {
      ...getSizeFlags(previous),
      wallWidthM: rescaleBand(
        previous.wallWidthM,
        previous.widthShare,
        next.widthShare,
      ),
      wallHeightM: rescaleBand(
        previous.wallHeightM,
        previous.heightShare,
        next.heightShare,
      ),
    }),
    ...(hasSameProduct(previous, next) && getPriceFields(previous)),
    name: previous.name,
    note: previous.note,
  };
}

function mergeItemLine(previous: ItemLine, next: ItemLine): ItemLine {
  const isSameProduct =
    hasSameProduct(previous, next) && previous.unit === next.unit;
  // An area holds for any product; a count of boxes or metres holds only for the same one.
  const isQuantityTransferable = next.quantity
    ? previous.unit === 'm2' &&
      next.unit === 'm2' &&
      shouldKeepSize(previous, next)
    : isSameProduct;
  const { name, note, quantity, quantityOverride } = previous;
  return {
    ...next,
    ...(isQuantityTransferable && {
      ...getSizeFlags(previous),
      quantity,
      quantityOverride,
    }),
    ...(isSameProduct && { name, note, ...getPriceFields(previous) }),
  };
}

function listLayerLines<LineType extends Line>(
  lines: LineType[],
  { layerId }: Line,
): LineType[] {
  return lines.filter(line => line.layerId === layerId);
}

function findByProduct<LineType extends WallLine | ItemLine>(
  lines: LineType[],
  { productId }: LineType,
): LineType | undefined {
  return lines.find(line => line.productId === productId);
}

function listAddedLines<LineType extends Line>(lines: LineType[]): LineType[] {
  return lines.filter(line => !line.layerId);
}

/**
 * Replaces a space with another option of the same room. Measured sizes, and
 * the lines, parts and charges added in the order, carry over.
 */
export function replaceSpace({
  previous,
  next,
}: {
  previous: Space;
  next: Space;
}): Space {
  const curtainLines = next.curtainLines.map(line => {
    const [match] = listLayerLines(previous.curtainLines, line);
    return match ? mergeCurtainLine(match, line) : line;
  });
  const wallLines = next.wallLines.map(line => {
    const bands = listLayerLines(previous.wallLines, line);
    const match = findByProduct(bands, line) ?? bands[0];
    return match ? mergeWallLine(match, line) : line;
  });
  const itemLines = next.itemLines.map(line => {
    const regions = listLayerLines(previous.itemLines, line);
    // A panel divided into a different number of regions has different areas.
    if (regions.length !== listLayerLines(next.itemLines, line).length) {
      return line;
    }
    const match =
      regions.length === 1 ? regions[0] : findByProduct(regions, line);
    return match ? mergeItemLine(match, line) : line;
  });

  return {
    ...next,
    id: previous.id,
    curtainLines: [...curtainLines, ...listAddedLines(previous.curtainLines)],
    wallLines: [...wallLines, ...listAddedLines(previous.wallLines)],
    itemLines: [...itemLines, ...listAddedLines(previous.itemLines)],
  };
}
