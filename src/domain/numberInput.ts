import type { DecimalString } from './records';

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:([., '])(?:\d{2,3}\1)*\d{3})$/;
const CURRENCY_SIGN_PATTERN = /^\p{Sc}\s*|\s*\p{Sc}$/u;

/** Converts full-width and Arabic digits, special spaces and apostrophes to ASCII. */
function convertToAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .trim();
}

function parseInteger(text: string): string | null {
  if (!/^\d*$/.test(text) && !GROUPED_INTEGER_PATTERN.test(text)) {
    return null;
  }
  return text.replace(/\D/g, '').replace(/^0+/, '') || '0';
}

/**
 * Parses a non-negative number as people type it, or returns null. Both "," and "." can be the
 * decimal separator; `decimalSeparator`, the device's, decides only a form such as "1,200".
 */
export function parseDecimalInput(
  text: string,
  decimalSeparator: string,
): DecimalString | null {
  const asciiText = convertToAscii(text).replace(CURRENCY_SIGN_PATTERN, '');
  if (!/\d/.test(asciiText)) {
    return null;
  }

  const hasOneDecimalSeparator = asciiText.split(decimalSeparator).length === 2;
  const wholeNumber = hasOneDecimalSeparator ? null : parseInteger(asciiText);
  if (wholeNumber !== null) {
    return wholeNumber;
  }

  const match = /^(.*)([.,])(\d*)$/.exec(asciiText);
  if (!match) {
    return null;
  }
  const [, integerText, separator, fraction] = match;
  const integer = integerText.includes(separator)
    ? null
    : parseInteger(integerText);
  return integer !== null && fraction ? `${integer}.${fraction}` : integer;
}

/** Returns the parsed decimal, or the trimmed text for validation to reject. */
export function normalizeDecimalInput(
  text: string,
  decimalSeparator: string,
): string {
  return parseDecimalInput(text, decimalSeparator) ?? text.trim();
}

export function formatDecimalInput(
  value: DecimalString,
  decimalSeparator: string,
): string {
  return value.replace('.', decimalSeparator);
}
