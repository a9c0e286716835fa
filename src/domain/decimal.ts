import Big, { type BigSource } from 'big.js';

/** Uses the remainder, because `div` rounds its quotient at 20 decimal places. */
export function divideAndRoundDown(
  dividend: BigSource,
  divisor: BigSource,
): number {
  const remainder = Big(dividend).mod(divisor);
  return Big(dividend).minus(remainder).div(divisor).toNumber();
}

export function divideAndRoundUp(
  dividend: BigSource,
  divisor: BigSource,
): number {
  const quotient = divideAndRoundDown(dividend, divisor);
  return Big(dividend).mod(divisor).eq(0) ? quotient : quotient + 1;
}

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), Big(0));
}

export function getMinimum(first: BigSource, second: BigSource): Big {
  return Big(first).lt(second) ? Big(first) : Big(second);
}

export function getMaximum(first: BigSource, second: BigSource): Big {
  return Big(first).gt(second) ? Big(first) : Big(second);
}

/** Ignores trailing zeros: "2.50" has one fraction digit. */
export function countFractionDigits(value: BigSource): number {
  const [, fraction = ''] = Big(value).toFixed().split('.');
  return fraction.length;
}

/** Converts "0.21" to "21". */
export function convertToPercent(fraction: BigSource): string {
  return Big(fraction).times(100).toFixed();
}
