import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner } from '../../components/design-system';
import {
  FormDecimalField,
  FormScreen,
  FormSelectField,
} from '../../components/forms';
import { convertToPercent } from '../../domain/decimal';
import { joinTextParts } from '../../domain/text';
import { createDecimalSchema } from '../../domain/validation';
import { usePlatform } from '../../hooks/usePlatform';
import { useConfirmCurrencyChange } from './useConfirmCurrencyChange';
import { useSettingsForm } from './useSettingsForm';

const CURRENCY_SCHEMA = object({
  taxPercent: createDecimalSchema({ minimum: '0', maximum: '100' }),
});

export function CurrencySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { initialSettings, saveChanges } = useSettingsForm();
  const confirmCurrencyChange = useConfirmCurrencyChange();
  const { currency, taxRate } = initialSettings;
  const deviceCurrency = usePlatform().locale.currencyCode;
  const nameByCode: Record<string, string> = t('settings.currencyNames', {
    returnObjects: true,
  });
  const codes = new Set([currency, deviceCurrency, ...Object.keys(nameByCode)]);

  async function saveValues(values: {
    currency: string;
    taxPercent: string;
  }): Promise<boolean> {
    if (
      values.currency !== currency &&
      !(await confirmCurrencyChange(values.currency))
    ) {
      return false;
    }
    await saveChanges({
      currency: values.currency,
      taxRate: Big(values.taxPercent || 0)
        .div(100)
        .toFixed(),
    });
    return true;
  }

  return (
    <FormScreen
      testID="currency-settings"
      title={t('settings.money.title')}
      schema={CURRENCY_SCHEMA}
      initialValues={{ currency, taxPercent: convertToPercent(taxRate) }}
      successMessage={t('settings.saved')}
      onSave={saveValues}
    >
      <FormSelectField
        testID="currency"
        name="currency"
        isSearchable
        label={t('settings.label.currency')}
        hint={t('settings.money.currencyHint')}
        options={[...codes].map(code => ({
          value: code,
          label: joinTextParts([code, nameByCode[code]]),
        }))}
      />
      <FormDecimalField
        testID="tax-rate"
        name="taxPercent"
        label={t('settings.label.tax')}
        hint={t('settings.money.taxHint')}
        suffix="%"
      />
      <Banner tone="neutral" message={t('settings.appliesToNewOrders')} />
    </FormScreen>
  );
}
