import { useEffect, useRef, type ReactElement } from 'react';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  canHaveFixedHeight,
  CATEGORY_RULES,
  isCutoutCategory,
  listRollFields,
  ROLL_FIELDS,
} from '../../domain/products/categories';
import {
  changeCategory,
  type ProductFormValues,
} from '../../domain/products/productForm';
import type { ProductCategory, Unit } from '../../domain/records';
import { useSettings } from '../../hooks/useSettings';
import { FieldRow, SelectField, type TextFieldRef } from '../design-system';
import {
  FormDecimalField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '../forms';
import { useCategoryOptions } from './useCategoryOptions';

const CATEGORY_FIELDS = [
  ...ROLL_FIELDS,
  'fixedHeight',
  'cutoutWidthM',
] as const;

interface ProductFieldsProps {
  categories: readonly ProductCategory[];
}

/** The fields that apply to the form's category, apart from images and notes. */
export function ProductFields({
  categories,
}: ProductFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<ProductFormValues>();
  const category = useField<ProductCategory>('category').input.value;
  const unit = useField<Unit>('unit').input.value;
  const modelRef = useRef<TextFieldRef>(null);
  const priceRef = useRef<TextFieldRef>(null);
  const { units } = CATEGORY_RULES[category];
  const rollFields = listRollFields(category);
  const categoryOptions = useCategoryOptions(categories);
  const { currency } = useSettings();

  // react-final-form resets an unregistered field to its initial value when its control mounts.
  useEffect(() => {
    const unregisterFunctions = CATEGORY_FIELDS.map(field =>
      form.registerField(field, () => {}, {}),
    );
    return () =>
      unregisterFunctions.forEach(unregisterField => unregisterField());
  }, [form]);

  function selectCategory(nextCategory: ProductCategory): void {
    const values = changeCategory(form.getState().values, nextCategory);
    form.batch(() => {
      for (const field of Object.keys(values) as (keyof ProductFormValues)[]) {
        form.change(field, values[field]);
      }
    });
  }

  return (
    <>
      {categories.length > 1 && (
        <SelectField
          testID="product-category"
          label={t('products.fields.category')}
          options={categoryOptions}
          value={category}
          onChange={selectCategory}
        />
      )}
      <FormTextField
        name="name"
        testID="product-name"
        label={t('products.fields.name')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => modelRef.current?.focus()}
      />
      <FieldRow>
        <FormTextField
          name="model"
          ref={modelRef}
          testID="product-model"
          label={t('products.fields.model')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => priceRef.current?.focus()}
        />
        <FormDecimalField
          name="price"
          ref={priceRef}
          testID="product-price"
          label={t('orders.row.pricePer', { unit: t(`common.unit.${unit}`) })}
          suffix={currency}
        />
      </FieldRow>
      {units.length > 1 && (
        <FormSelectField
          name="unit"
          testID="product-unit"
          label={t('products.fields.unit')}
          options={units.map(value => ({
            value,
            label: t(`common.unit.${value}`),
          }))}
        />
      )}
      {rollFields.length > 0 && (
        <FieldRow>
          {rollFields.map(field => (
            <FormDecimalField
              key={field}
              name={field}
              testID={`product-${field}`}
              label={t(`products.fields.${field}`)}
              suffix={t('common.unit.m')}
            />
          ))}
        </FieldRow>
      )}
      {canHaveFixedHeight(category) && (
        <FormSwitchRow
          name="fixedHeight"
          testID="product-fixedHeight"
          title={t('products.fields.fixedHeight')}
          subtitle={t('products.form.fixedHeightHint')}
        />
      )}
      {isCutoutCategory(category) && (
        <FormDecimalField
          name="cutoutWidthM"
          testID="product-cutoutWidthM"
          label={t('products.fields.cutoutWidthM')}
          hint={t('products.form.cutoutWidthHint')}
          suffix={t('common.unit.m')}
        />
      )}
    </>
  );
}
