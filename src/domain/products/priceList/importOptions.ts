import type { ProductCategory } from '../../records';
import { ROLL_FIELDS } from '../categories';
import { findDecimalSeparator, type DecimalSeparator } from './cellValues';
import type { PriceList, PriceListRow } from './parsePriceList';
import {
  matchColumns,
  type ColumnMapping,
  type ImportField,
} from './vocabulary';

/** How a price list is read. */
export interface ImportOptions {
  mapping: ColumnMapping;
  /** For a new product whose row names no known category. */
  defaultCategory: ProductCategory;
  /** Decides only a number such as "1,200". */
  decimalSeparator: DecimalSeparator;
  /** The account's currency. A price that names another is refused. */
  currency?: string;
}

/** Matches what price lists put in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^([-–—]+|n\/a)$/i;

/** Returns "" for a field that has no column or no value. */
export function getCell(
  row: PriceListRow,
  mapping: ColumnMapping,
  field: ImportField,
): string {
  const columnIndex = mapping[field];
  const cell = columnIndex === undefined ? '' : row.cells[columnIndex];
  return !cell || PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

/** Returns the decimal separator of the first number that shows one, looking at prices first. */
function detectDecimalSeparator(
  { rows }: PriceList,
  mapping: ColumnMapping,
): DecimalSeparator | undefined {
  for (const field of ['price', ...ROLL_FIELDS] as const) {
    for (const row of rows) {
      const separator = findDecimalSeparator(getCell(row, mapping, field));
      if (separator) {
        return separator;
      }
    }
  }
  return undefined;
}

export function createImportOptions(
  priceList: PriceList,
  defaultCategory: ProductCategory,
  deviceDecimalSeparator: string,
): ImportOptions {
  const mapping = matchColumns(priceList.headers);
  const deviceSeparator = deviceDecimalSeparator === ',' ? ',' : '.';
  return {
    mapping,
    defaultCategory,
    decimalSeparator:
      detectDecimalSeparator(priceList, mapping) ?? deviceSeparator,
  };
}

/** Reads `field` from another column, or from none. */
export function setColumn(
  priceList: PriceList,
  options: ImportOptions,
  field: ImportField,
  columnIndex: number | undefined,
): ImportOptions {
  return {
    ...options,
    mapping: { ...options.mapping, [field]: columnIndex },
    decimalSeparator:
      detectDecimalSeparator(priceList, { [field]: columnIndex }) ??
      options.decimalSeparator,
  };
}
