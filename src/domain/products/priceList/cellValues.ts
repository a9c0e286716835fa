import Big from 'big.js';
import { parseDecimalInput } from '../../numberInput';

export type DecimalSeparator = '.' | ',';

/** A sign such as "£" or "US$", an ISO code, a local abbreviation, or the ",-" of a whole amount. */
const CURRENCY_PATTERN =
  /[A-Z]{0,2}\p{Sc}|^[A-Z]{3}|[A-Z]{3}$|(kr|Fr|Rs)\.?|zł|Kč|[元円]|[.,]-$/gu;

const METRES_PER_UNIT: Record<string, string> = {
  mm: '0.001',
  cm: '0.01',
  m: '1',
  in: '0.0254',
  inch: '0.0254',
  inches: '0.0254',
  '"': '0.0254',
  ft: '0.3048',
  feet: '0.3048',
  yd: '0.9144',
  yard: '0.9144',
};
const UNIT_SOURCE = `(${Object.keys(METRES_PER_UNIT).join('|')})s?`;
const CELL_UNIT_PATTERN = new RegExp(`${UNIT_SOURCE}$`, 'i');
const HEADER_UNIT_PATTERN = new RegExp(`[^a-z]${UNIT_SOURCE}[.)\\]]*$`, 'i');

const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?E\+\d+$|^\d[.,]\d+E-\d+$/i;

// A spreadsheet can export a calculated 19.99 as 19.989999999999998.
const FLOATING_POINT_NOISE_PATTERN = /\.\d{9}/;
const MAX_EXACT_DECIMAL_PLACES = 8;

/** A spreadsheet exports what it displays: "1.28E+03" can be any value from 1275 to 1285. */
export function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(text);
}

/** Returns a decimal string, or other text for validation to reject. */
export function normalizePrice(
  text: string,
  decimalSeparator: DecimalSeparator,
): string {
  const price = parseDecimalInput(
    text.replace(CURRENCY_PATTERN, ' '),
    decimalSeparator,
  );
  if (price === null) {
    return text;
  }
  return FLOATING_POINT_NOISE_PATTERN.test(price)
    ? Big(price).round(MAX_EXACT_DECIMAL_PLACES).toFixed()
    : price;
}

/**
 * Returns metres to the nearest millimetre, or other text for validation to reject. The unit is
 * the one that `text` names, or else the one that `header` names, or else metres.
 */
export function normalizeLength(
  text: string,
  header: string,
  decimalSeparator: DecimalSeparator,
): string {
  const length = parseDecimalInput(
    text.replace(CELL_UNIT_PATTERN, ''),
    decimalSeparator,
  );
  if (length === null) {
    return text;
  }
  const unitMatch =
    CELL_UNIT_PATTERN.exec(text) ?? HEADER_UNIT_PATTERN.exec(header);
  const unit = unitMatch?.[1].toLowerCase() ?? 'm';
  return Big(length).times(METRES_PER_UNIT[unit]).round(3).toFixed();
}

/** Returns the separator that `text` proves to be decimal: "48,50" does, and "1,200" does not. */
export function findDecimalSeparator(
  text: string,
): DecimalSeparator | undefined {
  const match =
    /\d([.,])(?:\d{1,2}|\d{4,})\D*$/.exec(text) ?? /^\D*0([.,])\d/.exec(text);
  return match?.[1] as DecimalSeparator | undefined;
}
