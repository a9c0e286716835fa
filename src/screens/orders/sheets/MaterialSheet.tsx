import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button, FieldRow, ListRow } from '../../../components/design-system';
import {
  FormDecimalField,
  FormSheet,
  FormSwitchRow,
} from '../../../components/forms';
import { Swatch } from '../../../components/orders/Swatch';
import { useRowText } from '../../../components/orders/useRowText';
import {
  updateMaterial,
  type MaterialChanges,
  type MaterialTarget,
} from '../../../domain/orders/materials';
import { removeById, updateLine } from '../../../domain/orders/orderEdits';
import {
  PRICE_SCHEMA,
  QUANTITY_RULE,
} from '../../../domain/orders/orderValidation';
import {
  DEFAULT_VALANCE_DEPTH_M,
  getInheritedFullness,
} from '../../../domain/pricing/curtainRows';
import type { CurtainLine, CurtainPart } from '../../../domain/records';
import {
  createDecimalSchema,
  FULLNESS_RULE,
  SIZE_RULE,
} from '../../../domain/validation';
import { useFormat } from '../../../hooks/useFormat';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { useUndoableRemoval } from '../useUndoableRemoval';

interface MaterialValues {
  unitPrice: string;
  quantityOverride: string;
  fullness: string;
  depthM: string;
  isCutInWidths: boolean;
}

const MATERIAL_SCHEMA = object({
  unitPrice: PRICE_SCHEMA,
  quantityOverride: createDecimalSchema(QUANTITY_RULE),
  fullness: createDecimalSchema({ ...FULLNESS_RULE, isRequired: false }),
  depthM: createDecimalSchema(SIZE_RULE),
});

function getInitialValues(target: MaterialTarget): MaterialValues {
  const material: MaterialChanges =
    target.kind === 'curtain' ? target.part : target.line;
  return {
    unitPrice: material.unitPrice ?? '',
    quantityOverride: material.quantityOverride ?? '',
    fullness: material.fullness ?? '',
    depthM: material.depthM ?? '',
    isCutInWidths: material.isCutInWidths ?? false,
  };
}

function getChanges(
  target: MaterialTarget,
  values: MaterialValues,
): MaterialChanges {
  return {
    unitPrice: values.unitPrice,
    quantityOverride: values.quantityOverride || null,
    ...(target.kind === 'curtain' && {
      fullness: values.fullness || null,
      depthM: values.depthM || null,
      isCutInWidths: values.isCutInWidths,
    }),
  };
}

/** Edits the product, price and quantity of a curtain part or a wall line. */
export function MaterialSheet({
  target,
  row,
  visibility,
}: OrderSheetProps<'material'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { getRowTitle } = useRowText();
  const { summary, applyEdit, openSheet } = useOrderEditor();
  const removeWithUndo = useUndoableRemoval();
  const unit = t(`common.unit.${row.product?.unit ?? 'm'}`);

  function removePart(line: CurtainLine): void {
    visibility.onClose();
    removeWithUndo({
      name: getRowTitle(row),
      remove: order =>
        updateLine(order, line, ({ parts }) => ({
          parts: removeById(parts, row.id),
        })),
      restore: order => updateMaterial(order, target, {}),
    });
  }

  return (
    <FormSheet
      {...visibility}
      testID="material-sheet"
      title={target.line.name}
      schema={MATERIAL_SCHEMA}
      initialValues={getInitialValues(target)}
      onSave={values =>
        applyEdit(order =>
          updateMaterial(order, target, getChanges(target, values)),
        )
      }
      secondaryAction={
        target.kind === 'curtain' &&
        target.line.parts.length > 1 && (
          <Button
            testID="material-remove"
            variant="dangerPlain"
            size="small"
            label={t('common.remove')}
            onPress={() => removePart(target.line)}
          />
        )
      }
    >
      <ListRow
        testID="material-change"
        leading={<Swatch product={row.product} icon={SwatchBook} />}
        title={getRowTitle(row)}
        subtitle={row.product?.model ?? undefined}
        value={t('orders.row.change')}
        onPress={() => openSheet({ name: 'materialPicker', target })}
      />
      <FieldRow>
        <FormDecimalField
          testID="material-quantity"
          name="quantityOverride"
          label={t('orders.row.quantity')}
          suffix={unit}
          placeholder={
            row.calculatedQuantity
              ? formatNumber(row.calculatedQuantity)
              : undefined
          }
          hint={t('orders.row.quantityHint')}
        />
        <FormDecimalField
          testID="material-price"
          name="unitPrice"
          autoFocus={!row.unitPrice}
          label={t('orders.row.pricePer', { unit })}
          suffix={summary.data.currency}
        />
      </FieldRow>
      {target.kind === 'curtain' && <PartFields {...target} />}
    </FormSheet>
  );
}

function PartFields({
  line,
  part,
}: {
  line: CurtainLine;
  part: CurtainPart;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <>
      <FieldRow>
        <FormDecimalField
          testID="material-fullness"
          name="fullness"
          label={t('orders.row.fullness')}
          suffix={t('orders.fullnessSuffix')}
          placeholder={formatNumber(getInheritedFullness(line, part), 1)}
        />
        {part.role === 'valance' && (
          <FormDecimalField
            testID="material-depth"
            name="depthM"
            label={t('orders.row.depth')}
            suffix={t('orders.metresSuffix')}
            placeholder={formatNumber(DEFAULT_VALANCE_DEPTH_M)}
          />
        )}
      </FieldRow>
      {part.product?.fixedHeight && (
        <FormSwitchRow
          testID="material-cut-in-widths"
          name="isCutInWidths"
          title={t('orders.row.cutInWidths')}
          subtitle={t('orders.row.cutInWidthsHint')}
        />
      )}
    </>
  );
}
