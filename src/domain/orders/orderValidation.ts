import Big from 'big.js';
import type { StringSchema } from 'yup';

import { getMinorUnitDigits } from '../money';
import type { DecimalString } from '../records';
import {
  AMOUNT_RULE,
  createDecimalSchema,
  createTextSchema,
  TEXT_LIMITS,
  validateDecimal,
  type DecimalRule,
} from '../validation';

export const QUANTITY_RULE: DecimalRule = { minimum: '0.01', maximum: '99999' };
export const PRICE_SCHEMA = createDecimalSchema({
  ...AMOUNT_RULE,
  isRequired: true,
});
export const NOTE_SCHEMA = createTextSchema({ maxLength: TEXT_LIMITS.short });

interface MoneyField {
  currency: string;
  /** The translated error for an amount above the limit. */
  limitMessage: string;
}

function createMoneySchema(
  baseRule: DecimalRule,
  limit: DecimalString,
  { currency, limitMessage }: MoneyField,
): StringSchema {
  const rule = { ...baseRule, maxDecimalPlaces: getMinorUnitDigits(currency) };
  return createDecimalSchema(rule).test({
    message: limitMessage,
    test: value =>
      !value ||
      validateDecimal(value, rule) !== undefined ||
      Big(value).lte(limit),
  });
}

export function createDiscountSchema({
  subtotal,
  ...field
}: MoneyField & { subtotal: DecimalString }): StringSchema {
  return createMoneySchema(AMOUNT_RULE, subtotal, field);
}

/** A payment is at least one minor unit and at most `outstanding`. */
export function createPaymentAmountSchema({
  outstanding,
  ...field
}: MoneyField & { outstanding: DecimalString }): StringSchema {
  const minimum = Big(10).pow(-getMinorUnitDigits(field.currency)).toFixed();
  return createMoneySchema({ minimum, isRequired: true }, outstanding, field);
}
