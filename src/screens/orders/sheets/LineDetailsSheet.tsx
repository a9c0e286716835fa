import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  FormChipField,
  FormSheet,
  FormTextField,
} from '../../../components/forms';
import { updateLine } from '../../../domain/orders/orderEdits';
import { NOTE_SCHEMA } from '../../../domain/orders/orderValidation';
import { NAME_SCHEMA, trimToNull } from '../../../domain/validation';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { StyleField } from './StyleField';

const DETAILS_SCHEMA = object({ name: NAME_SCHEMA, note: NOTE_SCHEMA });

const HARDWARE = ['pole', 'track'] as const;

export function LineDetailsSheet({
  line,
  visibility,
}: OrderSheetProps<'lineDetails'>): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useOrderEditor();
  const curtainValues = 'parts' in line && {
    style: line.style,
    hardware: line.hardware,
  };

  return (
    <FormSheet
      {...visibility}
      testID="line-details"
      title={line.name}
      schema={DETAILS_SCHEMA}
      initialValues={{
        name: line.name,
        note: line.note ?? '',
        ...curtainValues,
      }}
      onSave={values =>
        applyEdit(order =>
          updateLine(order, line, () => ({
            ...values,
            name: values.name.trim(),
            note: trimToNull(values.note),
          })),
        )
      }
    >
      <FormTextField testID="line-name" name="name" label={t('common.name')} />
      {curtainValues && (
        <>
          <StyleField />
          <FormChipField
            testID="line-hardware"
            name="hardware"
            label={t('orders.line.hardware')}
            options={HARDWARE.map(value => ({
              value,
              label: t(`orders.line.${value}`),
            }))}
          />
        </>
      )}
      <FormTextField
        testID="line-note"
        name="note"
        label={t('orders.line.note')}
      />
    </FormSheet>
  );
}
