import type { DecimalString, ProductCategory, Unit } from '../records';

export const ROLL_FIELDS = [
  'rollWidthM',
  'rollLengthM',
  'patternRepeatM',
] as const;

export type RollField = (typeof ROLL_FIELDS)[number];

interface CategoryRules {
  /** The first is the default. */
  units: readonly Unit[];
  /** The roll fields that apply to the category, with their usual values. */
  rollDefaults: Partial<Record<RollField, DecimalString>>;
  /** Absent where `fixedHeight` does not apply. */
  defaultFixedHeight?: boolean;
  /** The real width that a photo is assumed to show until the user enters it. */
  defaultPhotoWidthM: DecimalString;
}

const SURFACE_RULES: CategoryRules = {
  units: ['m2', 'piece', 'm', 'set'],
  rollDefaults: {},
  defaultPhotoWidthM: '1',
};

export const CATEGORY_RULES: Record<ProductCategory, CategoryRules> = {
  curtainFabric: {
    units: ['m'],
    rollDefaults: { rollWidthM: '1.4', patternRepeatM: '0' },
    defaultFixedHeight: false,
    defaultPhotoWidthM: '0.3',
  },
  sheer: {
    units: ['m'],
    rollDefaults: { rollWidthM: '3', patternRepeatM: '0' },
    defaultFixedHeight: true,
    defaultPhotoWidthM: '0.3',
  },
  wallpaper: {
    units: ['roll'],
    rollDefaults: {
      rollWidthM: '0.53',
      rollLengthM: '10',
      patternRepeatM: '0',
    },
    defaultPhotoWidthM: '0.53',
  },
  wallCloth: {
    units: ['m', 'm2'],
    rollDefaults: { rollWidthM: '2.8' },
    defaultPhotoWidthM: '0.5',
  },
  panelFinish: { ...SURFACE_RULES, defaultPhotoWidthM: '0.3' },
  flooring: SURFACE_RULES,
  tile: { ...SURFACE_RULES, defaultPhotoWidthM: '0.6' },
  ceiling: SURFACE_RULES,
  featureWall: SURFACE_RULES,
  furniture: {
    units: ['piece', 'set'],
    rollDefaults: {},
    defaultPhotoWidthM: '1',
  },
  accessory: {
    units: ['piece', 'set', 'm', 'm2'],
    rollDefaults: {},
    defaultPhotoWidthM: '0.5',
  },
};

export const PRODUCT_CATEGORIES = Object.keys(
  CATEGORY_RULES,
) as ProductCategory[];

/** Whether a design shows the product as one picture instead of a repeating tile. */
export function isCutoutCategory(category: ProductCategory): boolean {
  return category === 'furniture' || category === 'accessory';
}

export function hasRollField(
  category: ProductCategory,
  field: RollField,
): boolean {
  return field in CATEGORY_RULES[category].rollDefaults;
}

export function listRollFields(category: ProductCategory): RollField[] {
  return ROLL_FIELDS.filter(field => hasRollField(category, field));
}

export function canHaveFixedHeight(category: ProductCategory): boolean {
  return CATEGORY_RULES[category].defaultFixedHeight !== undefined;
}
