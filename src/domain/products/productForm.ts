import type {
  DecimalString,
  MediaKey,
  ProductCategory,
  ProductData,
  Unit,
} from '../records';
import { truncateText } from '../text';
import { TEXT_LIMITS, trimToNull } from '../validation';
import {
  canHaveFixedHeight,
  CATEGORY_RULES,
  hasRollField,
  isCutoutCategory,
  ROLL_FIELDS,
  type RollField,
} from './categories';
import { addImages, type ProductImages } from './productImages';
import { NO_TEXTURE, roundTextureSize, type ProductTexture } from './texture';

/** An empty field is "". */
export interface ProductFormValues extends Record<RollField, string> {
  name: string;
  model: string;
  category: ProductCategory;
  price: string;
  unit: Unit;
  fixedHeight: boolean;
  cutoutWidthM: string;
  notes: string;
  images: ProductImages;
}

const NO_IMAGES: ProductImages = {
  imageKeys: [],
  tile: NO_TEXTURE,
  tileImageKeys: [],
  cutout: NO_TEXTURE,
};

export function createFormValues(
  category: ProductCategory,
  imageKeys: readonly MediaKey[] = [],
): ProductFormValues {
  const rules = CATEGORY_RULES[category];
  return {
    name: '',
    model: '',
    category,
    price: '',
    unit: rules.units[0],
    rollWidthM: '',
    rollLengthM: '',
    patternRepeatM: '',
    ...rules.rollDefaults,
    fixedHeight: rules.defaultFixedHeight ?? false,
    cutoutWidthM: rules.defaultPhotoWidthM,
    notes: '',
    images: addImages(NO_IMAGES, imageKeys),
  };
}

export function convertToFormValues(data: ProductData): ProductFormValues {
  const texture = {
    textureKey: data.textureKey ?? null,
    textureWidthM: data.textureWidthM ?? null,
    textureHeightM: data.textureHeightM ?? null,
  };
  const images = {
    ...NO_IMAGES,
    imageKeys: data.imageKeys,
    ...(isCutoutCategory(data.category)
      ? { cutout: texture }
      : { tile: texture, tileImageKeys: data.imageKeys }),
  };
  return {
    name: data.name,
    model: data.model ?? '',
    category: data.category,
    price: data.price,
    unit: data.unit,
    rollWidthM: data.rollWidthM ?? '',
    rollLengthM: data.rollLengthM ?? '',
    patternRepeatM: data.patternRepeatM ?? '',
    fixedHeight: data.fixedHeight,
    cutoutWidthM:
      images.cutout.textureWidthM ??
      CATEGORY_RULES[data.category].defaultPhotoWidthM,
    notes: data.notes ?? '',
    images,
  };
}

/** The model is left empty, because a price list identifies a product by it. */
export function createDuplicateValues(
  data: ProductData,
  nameSuffix: string,
): ProductFormValues {
  const maxLength = TEXT_LIMITS.name - nameSuffix.length;
  return {
    ...convertToFormValues(data),
    name: truncateText(data.name, maxLength) + nameSuffix,
    model: '',
  };
}

/** Applies the defaults of `category` to each field that is empty or still has the previous default. */
export function changeCategory(
  values: ProductFormValues,
  category: ProductCategory,
): ProductFormValues {
  const previousDefaults = createFormValues(values.category);
  const defaults = createFormValues(category);
  const result = { ...values, category };
  for (const field of [...ROLL_FIELDS, 'cutoutWidthM'] as const) {
    if (values[field] === '' || values[field] === previousDefaults[field]) {
      result[field] = defaults[field];
    }
  }
  if (values.fixedHeight === previousDefaults.fixedHeight) {
    result.fixedHeight = defaults.fixedHeight;
  }
  if (
    values.unit === previousDefaults.unit ||
    !CATEGORY_RULES[category].units.includes(values.unit)
  ) {
    result.unit = defaults.unit;
  }
  return result;
}

/** Only a finished cut-out has a height. The editor cuts out a plain photo, by default the cover. */
function resizeCutout(
  { cutout, imageKeys }: ProductImages,
  widthM: DecimalString,
): ProductTexture {
  const { textureKey, textureWidthM, textureHeightM } = cutout;
  return {
    textureKey: textureKey ?? imageKeys.at(0) ?? null,
    textureWidthM: widthM,
    textureHeightM:
      textureWidthM && textureHeightM
        ? roundTextureSize(
            (Number(textureHeightM) * Number(widthM)) / Number(textureWidthM),
          )
        : null,
  };
}

/** Clears the fields that do not apply to the category. */
export function convertToProductData(values: ProductFormValues): ProductData {
  const { category, images } = values;

  function getRollValue(field: RollField): DecimalString | null {
    return hasRollField(category, field) ? trimToNull(values[field]) : null;
  }

  return {
    name: values.name.trim(),
    model: trimToNull(values.model),
    category,
    price: values.price,
    unit: values.unit,
    rollWidthM: getRollValue('rollWidthM'),
    rollLengthM: getRollValue('rollLengthM'),
    patternRepeatM: getRollValue('patternRepeatM'),
    fixedHeight: canHaveFixedHeight(category) && values.fixedHeight,
    notes: trimToNull(values.notes),
    imageKeys: images.imageKeys,
    ...(isCutoutCategory(category)
      ? resizeCutout(images, values.cutoutWidthM)
      : images.tile),
  };
}
