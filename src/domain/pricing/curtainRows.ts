import Big from 'big.js';

import { sumDecimals } from '../decimal';
import type {
  Allowances,
  CurtainLine,
  CurtainPart,
  DecimalString,
} from '../records';
import {
  calculateCurtainUsage,
  calculateCutLength,
  isFabricTooShort,
} from '../usage';
import {
  priceRow,
  type PricedRow,
  type PricingTerms,
  type RowUsage,
} from './pricedRow';

export const DEFAULT_VALANCE_DEPTH_M = '0.35';
const FLAT_FULLNESS = '1';

export function isJoinedPart(part: CurtainPart): boolean {
  return Boolean(part.bandWidthShare || part.bandHeightM);
}

/** The fullness of a part that has none of its own. */
export function getInheritedFullness(
  line: CurtainLine,
  part: CurtainPart,
): DecimalString {
  const isFlat =
    line.style === 'roman' && (part.role === 'main' || part.role === 'lining');
  return isFlat ? FLAT_FULLNESS : line.fullness;
}

function getWidthShare(line: CurtainLine, part: CurtainPart): Big {
  if (part.role !== 'main' || isJoinedPart(part)) {
    return Big(part.bandWidthShare ?? 1);
  }
  const joinedShares = line.parts.map(other => other.bandWidthShare ?? 0);
  return Big(1).minus(sumDecimals(joinedShares));
}

function getPartDrop(
  line: CurtainLine,
  part: CurtainPart,
  lineDropM: DecimalString,
): Big {
  if (part.role === 'valance') {
    return Big(part.depthM ?? DEFAULT_VALANCE_DEPTH_M);
  }
  if (part.role !== 'main') {
    return Big(lineDropM);
  }
  if (part.bandHeightM) {
    return Big(part.bandHeightM);
  }
  const bandHeightsM = line.parts.map(other => other.bandHeightM ?? 0);
  return Big(lineDropM).minus(sumDecimals(bandHeightsM));
}

function calculatePartUsage(
  line: CurtainLine,
  part: CurtainPart,
  allowances: Allowances,
): RowUsage {
  if (!part.product) {
    return { blocker: 'missingProduct' };
  }
  if (!line.widthM || !line.dropM) {
    return { blocker: 'missingSize' };
  }
  const dropM = getPartDrop(line, part, line.dropM);
  if (dropM.lte(0)) {
    return { blocker: 'bandExceedsDrop' };
  }

  const fixedHeight = part.product.fixedHeight && !part.isCutInWidths;
  const input = {
    widthM: getWidthShare(line, part).times(line.widthM).toFixed(),
    dropM: dropM.toFixed(),
    fullness: part.fullness ?? getInheritedFullness(line, part),
    product: { ...part.product, fixedHeight },
    allowances,
  };
  const usage = calculateCurtainUsage(input);
  if (usage.status !== 'calculated') {
    return { blocker: usage.status };
  }

  const { fabricLengthM, panelCount } = usage;
  return {
    quantity: fabricLengthM,
    working: fixedHeight
      ? { method: 'fixedHeight', panelCount }
      : { method: 'panels', panelCount, cutLengthM: calculateCutLength(input) },
    warning: isFabricTooShort(input) ? 'fabricTooShort' : undefined,
  };
}

/** Returns one row per part, in the order of `line.parts`. */
export function priceCurtainParts(
  line: CurtainLine,
  { allowances, currency }: PricingTerms,
): PricedRow[] {
  return line.parts.map(part =>
    priceRow({
      source: part,
      role: isJoinedPart(part) ? 'join' : part.role,
      unit: 'm',
      usage: calculatePartUsage(line, part, allowances),
      currency,
    }),
  );
}
