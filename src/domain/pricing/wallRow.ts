import Big from 'big.js';

import type { DecimalString, ProductSnapshot, WallLine } from '../records';
import {
  calculateWallClothUsage,
  calculateWallpaperUsage,
  hasTrimmingMargin,
} from '../usage';
import { priceRow, type PricedRow, type RowUsage } from './pricedRow';

interface Wall {
  wallWidthM: DecimalString;
  wallHeightM: DecimalString;
  product: ProductSnapshot;
}

function getWallpaperRowUsage(
  wall: Wall,
  quantityOverride: WallLine['quantityOverride'],
): RowUsage {
  const usage = calculateWallpaperUsage(wall);
  if (usage.status !== 'calculated') {
    return { blocker: usage.status };
  }

  const { rollCount, stripCount, stripsPerRoll } = usage;
  const hasSpareRoll = Big(quantityOverride ?? 0).gt(rollCount);
  const canTrim = hasSpareRoll || hasTrimmingMargin({ ...wall, stripsPerRoll });
  return {
    quantity: String(rollCount),
    working: { method: 'strips', stripCount, stripsPerRoll },
    warning: canTrim ? undefined : 'noTrimmingMargin',
  };
}

function getWallClothRowUsage(wall: Wall): RowUsage {
  const usage = calculateWallClothUsage(wall);
  if (usage.status !== 'calculated') {
    return { blocker: usage.status };
  }

  const { areaM2, clothLengthM, isWallHigherThanCloth } = usage;
  return {
    quantity: wall.product.unit === 'm2' ? areaM2 : clothLengthM,
    working: { method: 'wallCloth', clothLengthM },
    warning: isWallHigherThanCloth ? 'wallHigherThanCloth' : undefined,
  };
}

function getWallRowUsage(line: WallLine): RowUsage {
  const { product, wallWidthM, wallHeightM } = line;
  if (!product) {
    return { blocker: 'missingProduct' };
  }
  if (!wallWidthM || !wallHeightM) {
    return { blocker: 'missingSize' };
  }

  const wall = { product, wallWidthM, wallHeightM };
  switch (product.unit) {
    case 'roll':
      return getWallpaperRowUsage(wall, line.quantityOverride);
    case 'm':
    case 'm2':
      return getWallClothRowUsage(wall);
    default:
      return { blocker: 'missingQuantity' };
  }
}

export function priceWallRow(line: WallLine, currency: string): PricedRow {
  return priceRow({
    source: line,
    role: 'wall',
    unit: line.product?.unit ?? 'roll',
    usage: getWallRowUsage(line),
    currency,
  });
}
