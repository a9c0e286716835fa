import { object, string, type StringSchema } from 'yup';
import type { ProductCategory } from '../records';
import {
  AMOUNT_RULE,
  createDecimalSchema,
  createTextSchema,
  TEXT_LIMITS,
  type DecimalRule,
} from '../validation';
import { hasRollField, isCutoutCategory, type RollField } from './categories';
import { PHOTO_WIDTH_RULE } from './texture';

// The form and the price list import share these limits of `server/pelmet/records/product.py`.
export const PRODUCT_TEXT_RULES = {
  name: { maxLength: TEXT_LIMITS.name, isRequired: true },
  model: { maxLength: TEXT_LIMITS.short },
  notes: { maxLength: TEXT_LIMITS.long },
};

export const PRODUCT_DECIMAL_RULES: Record<RollField | 'price', DecimalRule> = {
  price: { ...AMOUNT_RULE, isRequired: true },
  rollWidthM: { minimum: '0.1', maximum: '4', isMetres: true },
  rollLengthM: { minimum: '0.1', maximum: '200', isMetres: true },
  patternRepeatM: { minimum: '0', maximum: '3', isMetres: true },
};

/** A field that the category hides is not validated, because its error could not be seen. */
function createCategoryFieldSchema(
  rule: DecimalRule,
  isApplicable: (category: ProductCategory) => boolean,
): StringSchema {
  return string().when('category', {
    is: isApplicable,
    then: () => createDecimalSchema(rule),
  });
}

function createRollFieldSchema(field: RollField): StringSchema {
  return createCategoryFieldSchema(PRODUCT_DECIMAL_RULES[field], category =>
    hasRollField(category, field),
  );
}

export const PRODUCT_SCHEMA = object({
  name: createTextSchema(PRODUCT_TEXT_RULES.name),
  model: createTextSchema(PRODUCT_TEXT_RULES.model),
  notes: createTextSchema(PRODUCT_TEXT_RULES.notes),
  price: createDecimalSchema(PRODUCT_DECIMAL_RULES.price),
  rollWidthM: createRollFieldSchema('rollWidthM'),
  rollLengthM: createRollFieldSchema('rollLengthM'),
  patternRepeatM: createRollFieldSchema('patternRepeatM'),
  cutoutWidthM: createCategoryFieldSchema(PHOTO_WIDTH_RULE, isCutoutCategory),
});
