import Big from 'big.js';
import { string, type StringSchema } from 'yup';
import type { DecimalString } from './records';

/** The text limits of the record models in `server/pelmet/records/fields.py`. */
export const TEXT_LIMITS = { name: 60, short: 200, long: 4000 } as const;

export interface ValidationError {
  code:
    | 'required'
    | 'tooLong'
    | 'notNumber'
    | 'outOfRange'
    | 'outOfRangeMetres'
    | 'notMetres'
    | 'tooSmall'
    | 'tooLarge'
    | 'tooManyDecimals'
    | 'notWholeNumber';
  minimum?: DecimalString;
  maximum?: DecimalString;
}

export interface DecimalRule {
  minimum: DecimalString;
  /** Defaults to the largest amount that the app accepts. */
  maximum?: DecimalString;
  maxDecimalPlaces?: number;
  isRequired?: boolean;
  isMetres?: boolean;
}

const MAX_AMOUNT = '9999999999';
const DEFAULT_MAX_DECIMAL_PLACES = 3;

export const SIZE_RULE = {
  minimum: '0.1',
  maximum: '20',
  isMetres: true,
} satisfies DecimalRule;
export const FULLNESS_RULE: DecimalRule = {
  minimum: '1',
  maximum: '3',
  maxDecimalPlaces: 2,
  isRequired: true,
};
export const AMOUNT_RULE: DecimalRule = { minimum: '0' };

function validateRange(
  value: Big,
  { minimum, maximum, isMetres }: DecimalRule,
): ValidationError | undefined {
  const isTooLarge = value.gt(maximum ?? MAX_AMOUNT);
  if (!isTooLarge && value.gte(minimum)) {
    return undefined;
  }
  if (maximum === undefined) {
    return { code: isTooLarge ? 'tooLarge' : 'tooSmall', minimum };
  }
  if (isMetres) {
    return {
      code: isTooLarge ? 'notMetres' : 'outOfRangeMetres',
      minimum,
      maximum,
    };
  }
  return { code: 'outOfRange', minimum, maximum };
}

/** Validates the result of `normalizeDecimalInput`. */
export function validateDecimal(
  value: string,
  rule: DecimalRule,
): ValidationError | undefined {
  if (value === '') {
    return rule.isRequired ? { code: 'required' } : undefined;
  }
  if (/^[-\u2212]\s*\d/.test(value)) {
    return { code: 'tooSmall', minimum: rule.minimum };
  }

  if (!/^\d+(\.\d{1,8})?$/.test(value)) {
    return { code: 'notNumber' };
  }
  const { maxDecimalPlaces = DEFAULT_MAX_DECIMAL_PLACES } = rule;
  if (!Big(value).round(maxDecimalPlaces).eq(value)) {
    return {
      code: maxDecimalPlaces === 0 ? 'notWholeNumber' : 'tooManyDecimals',
      maximum: String(maxDecimalPlaces),
    };
  }
  return validateRange(Big(value), rule);
}

interface TextRule {
  maxLength: number;
  isRequired?: boolean;
}

export function validateText(
  value: string,
  { maxLength, isRequired }: TextRule,
): ValidationError | undefined {
  const characterCount = [...value.trim()].length;
  if (characterCount === 0 && isRequired) {
    return { code: 'required' };
  }
  return characterCount > maxLength
    ? { code: 'tooLong', maximum: String(maxLength) }
    : undefined;
}

function createStringSchema(
  validateValue: (value: string) => ValidationError | undefined,
): StringSchema {
  return string().test((value, context) => {
    const error = validateValue(value ?? '');
    return error ? context.createError({ message: () => error }) : true;
  });
}

export function createDecimalSchema(rule: DecimalRule): StringSchema {
  return createStringSchema(value => validateDecimal(value, rule));
}

export function createTextSchema(rule: TextRule): StringSchema {
  return createStringSchema(value => validateText(value, rule));
}

export const NAME_SCHEMA = createTextSchema({
  maxLength: TEXT_LIMITS.name,
  isRequired: true,
});

/** Converts an optional form field to its record value. */
export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}
