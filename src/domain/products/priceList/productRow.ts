import type { ProductCategory, ProductData } from '../../records';
import {
  validateDecimal,
  validateText,
  type ValidationError,
} from '../../validation';
import {
  canHaveFixedHeight,
  CATEGORY_RULES,
  listRollFields,
  type RollField,
} from '../categories';
import {
  PRODUCT_DECIMAL_RULES,
  PRODUCT_TEXT_RULES,
} from '../productValidation';
import {
  isScientificNotation,
  normalizeLength,
  normalizePrice,
} from './cellValues';
import { getCell, type ImportOptions } from './importOptions';
import type { PriceListRow } from './parsePriceList';
import { namesOtherCurrency } from './priceCurrency';
import {
  findPriceUnitText,
  parseUnit,
  parseYesOrNo,
  type ImportField,
} from './vocabulary';

/** A narrower roll is too short for most drops when it is turned sideways. */
const MIN_FIXED_HEIGHT_ROLL_WIDTH_M = 2.5;

export type CellRefusal =
  | {
      code: 'invalidValue';
      field: ImportField;
      text: string;
      error: ValidationError;
    }
  | { code: 'scientificNotation'; field: ImportField; text: string }
  | { code: 'otherCurrency'; text: string; currency: string }
  | { code: 'wrongUnit'; text: string; category: ProductCategory }
  | { code: 'notYesOrNo'; text: string };

type RowResult = { data: ProductData } | { refusal: CellRefusal };

interface RowInput {
  row: PriceListRow;
  headers: readonly string[];
  options: ImportOptions;
}

function getHeader({ headers, options }: RowInput, field: ImportField): string {
  const columnIndex = options.mapping[field];
  return columnIndex === undefined
    ? ''
    : headers[columnIndex].normalize('NFKC');
}

// Each reader writes some of a row's cells to `data`, or returns why one is refused.

function readTextCells(
  data: ProductData,
  { row, options }: RowInput,
): CellRefusal | undefined {
  for (const field of ['name', 'model', 'notes'] as const) {
    const text = getCell(row, options.mapping, field);
    if (field === 'model' && isScientificNotation(text)) {
      return { code: 'scientificNotation', field, text };
    }
    if (text) {
      data[field] = (
        field === 'notes' ? text : text.replace(/\s+/g, ' ')
      ).normalize();
    }
    const error = validateText(data[field] ?? '', PRODUCT_TEXT_RULES[field]);
    if (error) {
      return { code: 'invalidValue', field, text, error };
    }
  }
  return undefined;
}

function normalizeNumber(
  text: string,
  field: RollField | 'price',
  input: RowInput,
): string {
  const { decimalSeparator } = input.options;
  return field === 'price'
    ? normalizePrice(text, decimalSeparator)
    : normalizeLength(text, getHeader(input, field), decimalSeparator);
}

function readNumberCells(
  data: ProductData,
  input: RowInput,
): CellRefusal | undefined {
  for (const field of ['price', ...listRollFields(data.category)] as const) {
    const text = getCell(input.row, input.options.mapping, field);
    if (isScientificNotation(text)) {
      return { code: 'scientificNotation', field, text };
    }
    const previousValue = data[field] ?? '';
    const value = text ? normalizeNumber(text, field, input) : previousValue;
    const error = validateDecimal(value, PRODUCT_DECIMAL_RULES[field]);
    if (error) {
      return { code: 'invalidValue', field, text, error };
    }
    // "48" does not replace "48.00", so that the product counts as unchanged.
    if (text && (!previousValue || Number(value) !== Number(previousValue))) {
      data[field] = value;
    }
  }
  return undefined;
}

function readUnitCell(
  data: ProductData,
  input: RowInput,
): CellRefusal | undefined {
  const { units } = CATEGORY_RULES[data.category];
  const text =
    getCell(input.row, input.options.mapping, 'unit') ||
    findPriceUnitText(getHeader(input, 'price'), data.unit);
  const unit = text ? parseUnit(text.replace(/^per /i, '')) : data.unit;
  const allowedUnit = units.find(candidate => candidate === unit);
  if (text && !allowedUnit) {
    return { code: 'wrongUnit', text, category: data.category };
  }
  data.unit = allowedUnit ?? units[0];
  return undefined;
}

function readFixedHeightCell(
  data: ProductData,
  { row, options }: RowInput,
): CellRefusal | undefined {
  const text = getCell(row, options.mapping, 'fixedHeight');
  if (!canHaveFixedHeight(data.category)) {
    data.fixedHeight = false;
  } else if (text) {
    const parsedFlag = parseYesOrNo(text);
    if (!parsedFlag) {
      return { code: 'notYesOrNo', text };
    }
    data.fixedHeight = parsedFlag === 'yes';
  }
  return undefined;
}

function checkCurrency(input: RowInput): CellRefusal | undefined {
  const { mapping, currency } = input.options;
  if (!currency) {
    return undefined;
  }
  const text = [
    getCell(input.row, mapping, 'price'),
    getHeader(input, 'price'),
  ].find(candidate => namesOtherCurrency(candidate, currency));
  return text ? { code: 'otherCurrency', text, currency } : undefined;
}

/** Returns `baseData` with the row's values. An empty cell keeps the value of `baseData`. */
export function applyRow(baseData: ProductData, input: RowInput): RowResult {
  const data = { ...baseData };
  const refusal =
    readTextCells(data, input) ??
    checkCurrency(input) ??
    readNumberCells(data, input) ??
    readUnitCell(data, input) ??
    readFixedHeightCell(data, input);
  return refusal ? { refusal } : { data };
}

/** It assumes no roll size: an assumed size would give a wrong quote, while a missing one is asked for. */
export function createProductFromRow(
  category: ProductCategory,
  input: RowInput,
): RowResult {
  const { units, defaultFixedHeight = false } = CATEGORY_RULES[category];
  const rollWidthText = getCell(input.row, input.options.mapping, 'rollWidthM');
  const isNarrowRoll =
    rollWidthText !== '' &&
    Number(normalizeNumber(rollWidthText, 'rollWidthM', input)) <
      MIN_FIXED_HEIGHT_ROLL_WIDTH_M;
  return applyRow(
    {
      name: '',
      category,
      price: '',
      unit: units[0],
      fixedHeight: defaultFixedHeight && !isNarrowRoll,
      imageKeys: [],
    },
    input,
  );
}
