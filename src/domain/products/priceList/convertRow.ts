import type { ProductCategory, ProductData } from '../../records';
import {
  validateDecimal,
  validateText,
  type ValidationError,
} from '../../validation';
import {
  canHaveFixedHeight,
  CATEGORY_RULES,
  hasRollField,
  ROLL_FIELDS,
} from '../categories';
import {
  PRODUCT_DECIMAL_RULES,
  PRODUCT_TEXT_RULES,
} from '../productValidation';
import { normalizeLength, normalizePrice } from './cellValues';
import { getCell, type ImportOptions } from './importOptions';
import type { PriceListRow } from './parsePriceList';
import { parseUnit, parseYesOrNo, type ImportField } from './vocabulary';

export type CellRefusal =
  | {
      code: 'invalidValue';
      field: ImportField;
      text: string;
      error: ValidationError;
    }
  | { code: 'wrongUnit'; text: string; category: ProductCategory }
  | { code: 'notYesOrNo'; text: string };

interface RowInput {
  row: PriceListRow;
  headers: readonly string[];
  options: ImportOptions;
}

/** Writes a group of a row's cells to `data`, or returns why one is refused. */
type CellReader = (
  data: ProductData,
  input: RowInput,
) => CellRefusal | undefined;

const readTextCells: CellReader = (data, { row, options }) => {
  for (const field of ['name', 'model', 'notes'] as const) {
    const text = getCell(row, options.mapping, field);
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
};

const readNumberCells: CellReader = (data, { row, headers, options }) => {
  const { mapping, decimalSeparator } = options;
  const rollFields = ROLL_FIELDS.filter(field =>
    hasRollField(data.category, field),
  );
  for (const field of ['price', ...rollFields] as const) {
    const text = getCell(row, mapping, field);
    const previousValue = data[field] ?? '';
    let value = previousValue;
    if (text) {
      value =
        field === 'price'
          ? normalizePrice(text, decimalSeparator)
          : normalizeLength(
              text,
              headers[mapping[field] ?? 0],
              decimalSeparator,
            );
    }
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
};

const readUnitCell: CellReader = (data, { row, options }) => {
  const { units } = CATEGORY_RULES[data.category];
  const text = getCell(row, options.mapping, 'unit');
  const unit = text ? parseUnit(text.replace(/^per /i, '')) : data.unit;
  const allowedUnit = units.find(candidate => candidate === unit);
  if (text && !allowedUnit) {
    return { code: 'wrongUnit', text, category: data.category };
  }
  data.unit = allowedUnit ?? units[0];
  return undefined;
};

const readFixedHeightCell: CellReader = (data, { row, options }) => {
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
};

/** It has no roll sizes: an assumed size would give a wrong quote, while a missing one is asked for. */
export function createBlankProduct(category: ProductCategory): ProductData {
  return {
    name: '',
    category,
    price: '',
    unit: CATEGORY_RULES[category].units[0],
    fixedHeight: false,
    imageKeys: [],
  };
}

/** Returns `baseData` with the row's values. An empty cell keeps the value of `baseData`. */
export function convertRow(
  baseData: ProductData,
  input: RowInput,
): { data: ProductData } | { refusal: CellRefusal } {
  const data = { ...baseData };
  const refusal =
    readTextCells(data, input) ??
    readNumberCells(data, input) ??
    readUnitCell(data, input) ??
    readFixedHeightCell(data, input);
  return refusal ? { refusal } : { data };
}
