import type { Charge, CurtainLine, CurtainPart } from '../records';
import {
  priceRow,
  type PricedRow,
  type RowUnit,
  type RowUsage,
} from './pricedRow';

const UNIT_BY_BASIS: Record<Charge['basis'], RowUnit> = {
  perPanel: 'panel',
  perWidthMetre: 'm',
  perWindow: 'window',
};

export function isChargeApplicable(
  charge: Pick<Charge, 'appliesTo'>,
  line: CurtainLine,
): boolean {
  const isBlind = line.style === 'roman';
  const hasMain = line.parts.some(part => part.role === 'main');
  const hasSheer = line.parts.some(part => part.role === 'sheer');
  // A blind has its own headrail; only a sheer with it hangs from a pole or track.
  const hasHardware = !isBlind || hasSheer;

  switch (charge.appliesTo) {
    case 'everyWindow':
      return true;
    case 'curtains':
      return hasMain && !isBlind;
    case 'blinds':
      return hasMain && isBlind;
    case 'sheers':
      return hasSheer;
    case 'poles':
      return hasHardware && line.hardware === 'pole';
    case 'tracks':
      return hasHardware && line.hardware === 'track';
  }
}

function isPartCounted(part: CurtainPart, { appliesTo }: Charge): boolean {
  if (part.role === 'sheer') {
    return appliesTo !== 'curtains' && appliesTo !== 'blinds';
  }
  // A horizontal band lengthens panels that the other main parts already count.
  return part.role === 'main' && !part.bandHeightM && appliesTo !== 'sheers';
}

function countPanels(rows: PricedRow[]): RowUsage {
  let panelCount = 0;
  for (const { working } of rows) {
    if (!working || !('panelCount' in working)) {
      return { blocker: 'missingPanelCount' };
    }
    panelCount += working.panelCount;
  }
  return { quantity: String(panelCount) };
}

function calculateChargeUsage(
  charge: Charge,
  line: CurtainLine,
  partRows: PricedRow[],
): RowUsage {
  switch (charge.basis) {
    case 'perWindow':
      return { quantity: '1' };
    case 'perWidthMetre':
      return line.widthM
        ? { quantity: line.widthM }
        : { blocker: 'missingSize' };
    case 'perPanel':
      return countPanels(
        partRows.filter((_row, index) =>
          isPartCounted(line.parts[index], charge),
        ),
      );
    default:
      // A basis that a newer version of the app saved.
      return { blocker: 'missingQuantity' };
  }
}

/**
 * A line stores every charge and prices those that apply, so that a change of
 * style, hardware or parts brings in the matching charges.
 */
export function priceCharges(
  line: CurtainLine,
  partRows: PricedRow[],
  currency: string,
): PricedRow[] {
  return line.charges
    .filter(charge => isChargeApplicable(charge, line))
    .map(charge =>
      priceRow({
        source: { ...charge, unitPrice: charge.price },
        role: 'charge',
        name: charge.name,
        unit: UNIT_BY_BASIS[charge.basis],
        usage: calculateChargeUsage(charge, line, partRows),
        currency,
      }),
    );
}
