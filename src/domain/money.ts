import Big, { type BigSource } from 'big.js';

import { countFractionDigits } from './decimal';
import type { DecimalString } from './records';

// ISO 4217. A table, because `Intl` data differs between devices and totals must not.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Rounds half up to the currency's minor unit. */
export function roundMoney({
  amount,
  currency,
}: {
  amount: BigSource;
  currency: string;
}): DecimalString {
  return Big(amount).toFixed(getMinorUnitDigits(currency), Big.roundHalfUp);
}

// Hermes constructs each `Intl.NumberFormat` through a slow native call.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  locale: string,
  fractionDigits: number,
  currency?: string,
): Intl.NumberFormat {
  const cacheKey = `${locale}:${fractionDigits}:${currency}`;
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

interface MoneyFormatInput {
  amount: DecimalString;
  currency: string;
  locale: string;
}

export function formatMoney({
  amount,
  currency,
  locale,
}: MoneyFormatInput): string {
  const numberFormat = getNumberFormat(
    locale,
    getMinorUnitDigits(currency),
    currency,
  );
  return numberFormat.format(Number(roundMoney({ amount, currency })));
}

/** As `formatMoney`, but a whole amount has no fraction digits: "$48", "$48.50". */
export function formatPrice(input: MoneyFormatInput): string {
  const roundedAmount = Number(roundMoney(input));
  return Number.isInteger(roundedAmount)
    ? getNumberFormat(input.locale, 0, input.currency).format(roundedAmount)
    : formatMoney(input);
}

/** Pads to `minimumFractionDigits` and never rounds. */
export function formatDecimal({
  value,
  locale,
  minimumFractionDigits = 0,
}: {
  value: DecimalString;
  locale: string;
  minimumFractionDigits?: number;
}): string {
  const fractionDigits = Math.max(
    minimumFractionDigits,
    countFractionDigits(value),
  );
  return getNumberFormat(locale, fractionDigits).format(Number(value));
}
