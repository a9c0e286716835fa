import Big from 'big.js';

import { getMinimum } from '../decimal';
import { roundMoney } from '../money';
import type {
  CurtainLine,
  DecimalString,
  ItemLine,
  OrderData,
  Space,
  WallLine,
} from '../records';
import { priceCharges } from './chargeRows';
import { priceCurtainParts } from './curtainRows';
import {
  priceRow,
  sumAmounts,
  type PricedRow,
  type PricingTerms,
} from './pricedRow';
import { priceWallRow } from './wallRow';

export type SpaceLines = Pick<
  Space,
  'curtainLines' | 'wallLines' | 'itemLines'
>;

export type TaggedLine =
  | { kind: 'curtain'; line: CurtainLine }
  | { kind: 'wall'; line: WallLine }
  | { kind: 'item'; line: ItemLine };

export type PricedLine = TaggedLine & {
  rows: PricedRow[];
  /** The sum of the rows that have an amount. */
  amount: DecimalString;
  isBlocked: boolean;
};

export interface PricedSpace {
  space: Space;
  lines: PricedLine[];
  amount: DecimalString;
}

export interface Totals {
  subtotal: DecimalString;
  discount: DecimalString;
  tax: DecimalString;
  total: DecimalString;
}

export interface PricedOrder extends Totals {
  spaces: PricedSpace[];
  /** The lines that are blocked or have an estimated size. */
  incompleteLines: PricedLine[];
}

function priceRows(
  { kind, line }: TaggedLine,
  terms: PricingTerms,
): PricedRow[] {
  const { currency } = terms;
  switch (kind) {
    case 'curtain': {
      const partRows = priceCurtainParts(line, terms);
      return [...partRows, ...priceCharges(line, partRows, currency)];
    }
    case 'wall':
      return [priceWallRow(line, currency)];
    case 'item': {
      const { name, unit, quantity } = line;
      return [
        priceRow({
          source: line,
          role: 'item',
          name,
          unit,
          usage: quantity ? { quantity } : { blocker: 'missingQuantity' },
          currency,
        }),
      ];
    }
  }
}

export function priceLine(
  taggedLine: TaggedLine,
  terms: PricingTerms,
): PricedLine {
  const rows = priceRows(taggedLine, terms);
  return {
    ...taggedLine,
    rows,
    amount: sumAmounts(rows, terms.currency),
    isBlocked: rows.some(row => row.blocker),
  };
}

export function listLines(lines: SpaceLines): TaggedLine[] {
  return [
    ...lines.curtainLines.map(line => ({ kind: 'curtain' as const, line })),
    ...lines.wallLines.map(line => ({ kind: 'wall' as const, line })),
    ...lines.itemLines.map(line => ({ kind: 'item' as const, line })),
  ];
}

export function priceLines(
  lines: SpaceLines,
  terms: PricingTerms,
): PricedLine[] {
  return listLines(lines).map(line => priceLine(line, terms));
}

export function calculateTotals({
  subtotal,
  discount,
  taxRate,
  currency,
}: Pick<OrderData, 'discount' | 'taxRate' | 'currency'> & {
  subtotal: DecimalString;
}): Totals {
  // Removing a line can take the subtotal below a discount that was valid when typed.
  const appliedDiscount = roundMoney({
    amount: getMinimum(discount, subtotal),
    currency,
  });
  const taxableAmount = Big(subtotal).minus(appliedDiscount);
  const tax = roundMoney({ amount: taxableAmount.times(taxRate), currency });
  const total = roundMoney({ amount: taxableAmount.plus(tax), currency });
  return { subtotal, discount: appliedDiscount, tax, total };
}

export function priceOrder(order: OrderData): PricedOrder {
  const spaces = order.spaces.map(space => {
    const lines = priceLines(space, order);
    return { space, lines, amount: sumAmounts(lines, order.currency) };
  });
  const incompleteLines = spaces
    .flatMap(({ lines }) => lines)
    .filter(({ line, isBlocked }) => isBlocked || line.isSizeEstimated);
  const subtotal = sumAmounts(spaces, order.currency);
  return {
    spaces,
    incompleteLines,
    ...calculateTotals({ ...order, subtotal }),
  };
}
