import { convertLayersToLines } from '../orders/convertLayersToLines';
import { linkLibraryItems } from '../orders/libraryItems';
import type { Layer, Product, SettingsData } from '../records';
import { sumAmounts, type PricedRow } from './pricedRow';
import {
  calculateTotals,
  priceLines,
  type PricedLine,
  type Totals,
} from './priceOrder';

/** `total` includes tax, and equals the total of a new order made from the same layers. */
export interface Estimate extends Totals {
  lines: PricedLine[];
  /** The rows of all lines, with ids that are unique in this list and stable between calls. */
  rows: PricedRow[];
  /** An amount depends on a size that the user has not typed. */
  isApproximate: boolean;
  /** The number of product rows that have no amount. */
  unpricedCount: number;
}

interface EstimateContext {
  settings: SettingsData;
  /** The user's products. A library item takes the price of its copy among them. */
  products?: readonly Product[];
}

export function estimateScheme({
  layers,
  settings,
  products = [],
}: EstimateContext & { layers: readonly Layer[] }): Estimate {
  const spaceLines = linkLibraryItems(
    convertLayersToLines({ layers, settings }),
    products,
  );
  const lines = priceLines(spaceLines, settings);
  const rows = lines
    .flatMap(line => line.rows)
    .map((row, index) => ({ ...row, id: String(index) }));
  const subtotal = sumAmounts(lines, settings.currency);

  return {
    ...calculateTotals({ ...settings, subtotal, discount: '0' }),
    lines,
    rows,
    isApproximate: lines.some(
      priced =>
        priced.line.isSizeEstimated && priced.rows.some(row => row.amount),
    ),
    unpricedCount: rows.filter(row => row.blocker && row.role !== 'charge')
      .length,
  };
}

/** Prices one layer, even if it is hidden or "Display only". */
export function estimateLayer({
  layer,
  ...context
}: EstimateContext & { layer: Layer }): Estimate {
  const includedLayer = {
    ...layer,
    isHidden: false,
    isExcludedFromQuote: false,
  };
  return estimateScheme({ layers: [includedLayer], ...context });
}
