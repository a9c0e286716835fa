import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { PRICE_SCHEMA } from '../../domain/orders/orderValidation';
import type { Charge } from '../../domain/records';
import {
  CHARGE_BASES,
  CHARGE_PRESETS,
  CHARGE_TARGETS,
} from '../../domain/settings/charges';
import { NAME_SCHEMA } from '../../domain/validation';
import { spacing } from '../../theme/theme';
import { Chip, FieldRow } from '../design-system';
import { FormChipField, FormDecimalField, FormTextField } from '../forms';

export const CHARGE_SCHEMA = object({ name: NAME_SCHEMA, price: PRICE_SCHEMA });

interface ChargeFieldsProps {
  currency: string;
  /** Offers the usual charges as starting points. */
  hasPresets: boolean;
  targets?: readonly Charge['appliesTo'][];
}

/** The fields of a charge, for a form in the settings or in an order. */
export function ChargeFields({
  currency,
  hasPresets,
  targets = CHARGE_TARGETS,
}: ChargeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<Charge>();
  const presets = CHARGE_PRESETS.filter(({ appliesTo }) =>
    targets.includes(appliesTo),
  );

  function applyPreset({
    key,
    basis,
    appliesTo,
  }: (typeof presets)[number]): void {
    form.batch(() => {
      form.change('name', t(`orders.charge.preset.${key}`));
      form.change('basis', basis);
      form.change('appliesTo', appliesTo);
    });
  }

  return (
    <>
      {hasPresets && (
        <View style={styles.presets}>
          {presets.map(preset => (
            <Chip
              key={preset.key}
              testID={`charge-preset-${preset.key}`}
              label={t(`orders.charge.preset.${preset.key}`)}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </View>
      )}
      <FieldRow>
        <FormTextField
          testID="charge-name"
          name="name"
          label={t('common.name')}
        />
        <FormDecimalField
          testID="charge-price"
          name="price"
          label={t('orders.charge.price')}
          suffix={currency}
        />
      </FieldRow>
      <FormChipField
        testID="charge-basis"
        name="basis"
        label={t('orders.charge.basisLabel')}
        options={CHARGE_BASES.map(value => ({
          value,
          label: t(`orders.charge.basis.${value}`),
        }))}
      />
      <FormChipField
        testID="charge-applies-to"
        name="appliesTo"
        label={t('orders.charge.appliesToLabel')}
        options={targets.map(value => ({
          value,
          label: t(`orders.charge.appliesTo.${value}`),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
