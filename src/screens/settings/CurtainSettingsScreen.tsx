import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner } from '../../components/design-system';
import { FormDecimalField, FormScreen } from '../../components/forms';
import { createDecimalSchema, FULLNESS_RULE } from '../../domain/validation';
import { useSettingsForm } from './useSettingsForm';

const ALLOWANCE_SCHEMA = createDecimalSchema({
  minimum: '0',
  maximum: '2',
  isMetres: true,
  isRequired: true,
});
const CURTAIN_SCHEMA = object({
  defaultFullness: createDecimalSchema(FULLNESS_RULE),
  allowances: object({
    sideHemM: ALLOWANCE_SCHEMA,
    topBottomAllowanceM: ALLOWANCE_SCHEMA,
  }),
});

export function CurtainSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { initialSettings, saveChanges } = useSettingsForm();
  const { defaultFullness, allowances } = initialSettings;

  return (
    <FormScreen
      testID="curtain-settings"
      title={t('settings.curtains.title')}
      schema={CURTAIN_SCHEMA}
      initialValues={{ defaultFullness, allowances }}
      successMessage={t('settings.saved')}
      onSave={saveChanges}
    >
      <FormDecimalField
        testID="default-fullness"
        name="defaultFullness"
        label={t('settings.label.fullness')}
        hint={t('settings.curtains.fullnessHint')}
        suffix={t('orders.fullnessSuffix')}
      />
      <FormDecimalField
        testID="side-hems"
        name="allowances.sideHemM"
        label={t('settings.label.hems')}
        hint={t('settings.curtains.hemsHint')}
        suffix={t('orders.metresSuffix')}
      />
      <FormDecimalField
        testID="top-bottom-allowance"
        name="allowances.topBottomAllowanceM"
        label={t('settings.label.allowance')}
        hint={t('settings.curtains.allowanceHint')}
        suffix={t('orders.metresSuffix')}
      />
      <Banner tone="neutral" message={t('settings.appliesToNewOrders')} />
    </FormScreen>
  );
}
