import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FieldRow, ListRow } from '../../../components/design-system';
import {
  FormChipField,
  FormDecimalField,
  FormSheet,
  FormTextField,
} from '../../../components/forms';
import { Swatch } from '../../../components/orders/Swatch';
import { ProductPickerSheet } from '../../../components/products/ProductPickerSheet';
import { createItemLine } from '../../../domain/orders/createLines';
import {
  applyItemValues,
  getItemValues,
  ITEM_CATEGORIES,
  ITEM_UNITS,
  type ItemValues,
} from '../../../domain/orders/itemValues';
import { insertLine, updateLine } from '../../../domain/orders/orderEdits';
import {
  NOTE_SCHEMA,
  PRICE_SCHEMA,
  QUANTITY_RULE,
} from '../../../domain/orders/orderValidation';
import type { ProductSnapshot } from '../../../domain/records';
import { createDecimalSchema, NAME_SCHEMA } from '../../../domain/validation';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { useOrderPricing } from '../useOrderPricing';

const ITEM_SCHEMA = object({
  name: NAME_SCHEMA,
  quantity: createDecimalSchema({ ...QUANTITY_RULE, isRequired: true }),
  unitPrice: PRICE_SCHEMA,
  note: NOTE_SCHEMA,
});

/** Edits `line`, or adds an item to `space` when there is none. */
export function ItemSheet({
  space,
  line,
  visibility,
}: OrderSheetProps<'item'>): ReactElement {
  const { t } = useTranslation();
  const { summary, applyEdit } = useOrderEditor();
  const newLine = { ...createItemLine(''), quantity: '1' };

  function saveItem(values: ItemValues): Promise<boolean> {
    return applyEdit(order =>
      line
        ? updateLine(order, line, current => applyItemValues(current, values))
        : insertLine(order, {
            spaceId: space.id,
            line: { kind: 'item', line: applyItemValues(newLine, values) },
          }),
    );
  }

  return (
    <FormSheet
      {...visibility}
      testID="item-sheet"
      title={t(line ? 'orders.line.details.item' : 'orders.item.addTitle')}
      schema={ITEM_SCHEMA}
      initialValues={getItemValues(line ?? newLine)}
      onSave={saveItem}
    >
      <ProductField />
      <FormTextField testID="item-name" name="name" label={t('common.name')} />
      <FieldRow>
        <FormDecimalField
          testID="item-quantity"
          name="quantity"
          label={t('orders.row.quantity')}
        />
        <FormDecimalField
          testID="item-price"
          name="unitPrice"
          label={t('orders.item.unitPrice')}
          suffix={summary.data.currency}
        />
      </FieldRow>
      <FormChipField
        testID="item-unit"
        name="unit"
        label={t('orders.item.unit')}
        options={ITEM_UNITS.map(value => ({
          value,
          label: t(`common.unit.${value}`),
        }))}
      />
      <FormTextField
        testID="item-note"
        name="note"
        label={t('orders.line.note')}
      />
    </FormSheet>
  );
}

/** Picking a product fills in the name, unit and price. */
function ProductField(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<ItemValues>();
  const product = useField<ProductSnapshot | null>('product', {
    allowNull: true,
  }).input.value;
  const { adaptProduct } = useOrderPricing();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectProduct(snapshot: ProductSnapshot): void {
    form.batch(() => {
      form.change('product', snapshot);
      form.change('name', snapshot.name);
      form.change('unit', snapshot.unit);
      form.change('unitPrice', snapshot.price ?? '');
    });
  }

  return (
    <>
      <ListRow
        testID="item-product"
        leading={<Swatch product={product} icon={Package} />}
        title={product?.name ?? t('orders.item.chooseProduct')}
        subtitle={
          product
            ? product.model ?? undefined
            : t('orders.item.chooseProductHint')
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <ProductPickerSheet
        isVisible={isPickerOpen}
        title={t('orders.item.chooseProduct')}
        categories={ITEM_CATEGORIES}
        selectedProductId={product?.productId}
        onSelect={snapshot => selectProduct(adaptProduct(snapshot))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
