import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../../components/design-system';
import {
  FormDecimalField,
  FormSheet,
  FormSwitchRow,
} from '../../../components/forms';
import {
  CHARGE_SCHEMA,
  ChargeFields,
} from '../../../components/orders/ChargeFields';
import {
  removeById,
  updateLine,
  upsertById,
  type OrderEdit,
} from '../../../domain/orders/orderEdits';
import { QUANTITY_RULE } from '../../../domain/orders/orderValidation';
import { isChargeApplicable } from '../../../domain/pricing/chargeRows';
import type { Charge, LineCharge } from '../../../domain/records';
import {
  CHARGE_TARGETS,
  createBlankCharge,
  MAX_SETTINGS_CHARGE_COUNT,
} from '../../../domain/settings/charges';
import { createDecimalSchema } from '../../../domain/validation';
import { useSaveSettings } from '../../../hooks/useSaveSettings';
import { useSettings } from '../../../hooks/useSettings';
import { useOrderEditor } from '../OrderEditorContext';
import type { OrderSheetProps } from '../orderSheet';
import { useUndoableRemoval } from '../useUndoableRemoval';

interface LineChargeValues extends Charge {
  quantityOverride: string;
  isSavedInSettings: boolean;
}

const LINE_CHARGE_SCHEMA = CHARGE_SCHEMA.shape({
  quantityOverride: createDecimalSchema(QUANTITY_RULE),
});

/** Edits `charge`, or adds a charge to `line` when there is none. */
export function LineChargeSheet({
  line,
  charge,
  visibility,
}: OrderSheetProps<'charge'>): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { canSaveSettings, saveSettings } = useSaveSettings();
  const { summary, applyEdit } = useOrderEditor();
  const removeWithUndo = useUndoableRemoval();
  const canSaveInSettings =
    !charge &&
    canSaveSettings &&
    summary.data.currency === settings.currency &&
    settings.charges.length < MAX_SETTINGS_CHARGE_COUNT;

  function editCharges(
    getCharges: (charges: LineCharge[]) => LineCharge[],
  ): OrderEdit {
    return order =>
      updateLine(order, line, ({ charges }) => ({
        charges: getCharges(charges),
      }));
  }

  async function saveCharge({
    quantityOverride,
    isSavedInSettings,
    ...values
  }: LineChargeValues): Promise<boolean> {
    // The new id detaches an edited charge from the settings, so "Update prices" leaves it alone.
    const savedCharge = {
      ...values,
      id: createUuid(),
      name: values.name.trim(),
    };
    const lineCharge = {
      ...savedCharge,
      quantityOverride: quantityOverride || null,
    };
    const isSaved = await applyEdit(
      editCharges(charges =>
        charge
          ? charges.map(other => (other.id === charge.id ? lineCharge : other))
          : [...charges, lineCharge],
      ),
    );
    if (isSaved && isSavedInSettings) {
      await saveSettings({ charges: [...settings.charges, savedCharge] });
    }
    return isSaved;
  }

  function removeCharge(removedCharge: LineCharge): void {
    visibility.onClose();
    removeWithUndo({
      name: removedCharge.name,
      remove: editCharges(charges => removeById(charges, removedCharge.id)),
      restore: editCharges(charges => upsertById(charges, removedCharge)),
    });
  }

  return (
    <FormSheet<LineChargeValues>
      {...visibility}
      testID="charge-sheet"
      title={t(charge ? 'orders.charge.edit' : 'orders.charge.add')}
      schema={LINE_CHARGE_SCHEMA}
      initialValues={{
        ...(charge ?? createBlankCharge()),
        quantityOverride: charge?.quantityOverride ?? '',
        isSavedInSettings: canSaveInSettings && settings.charges.length === 0,
      }}
      onSave={saveCharge}
      secondaryAction={
        charge && (
          <Button
            testID="charge-remove"
            variant="dangerPlain"
            size="small"
            label={t('common.remove')}
            onPress={() => removeCharge(charge)}
          />
        )
      }
    >
      <ChargeFields
        currency={summary.data.currency}
        hasPresets={!charge}
        targets={CHARGE_TARGETS.filter(appliesTo =>
          isChargeApplicable({ appliesTo }, line),
        )}
      />
      {charge && (
        <FormDecimalField
          testID="charge-quantity"
          name="quantityOverride"
          label={t('orders.row.quantity')}
          hint={t('orders.row.quantityHint')}
        />
      )}
      {canSaveInSettings && (
        <FormSwitchRow
          testID="charge-save-in-settings"
          name="isSavedInSettings"
          title={t('orders.charge.saveAsDefault')}
        />
      )}
    </FormSheet>
  );
}
