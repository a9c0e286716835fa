import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { Button } from '../../components/design-system';
import { FormScreen, FormTextField } from '../../components/forms';
import { usePhotoImport } from '../../components/photos/usePhotoImport';
import {
  createTextSchema,
  TEXT_LIMITS,
  trimToNull,
} from '../../domain/validation';
import { useMediaHold } from '../../hooks/useMediaHold';
import { spacing } from '../../theme/theme';
import { BusinessLogo } from './BusinessLogo';
import { useSettingsForm } from './useSettingsForm';

const BUSINESS_SCHEMA = object({
  businessName: createTextSchema({ maxLength: TEXT_LIMITS.name }),
  contact: createTextSchema({ maxLength: TEXT_LIMITS.short }),
  terms: createTextSchema({ maxLength: TEXT_LIMITS.long }),
});

export function BusinessSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { initialSettings, saveChanges } = useSettingsForm();
  const { businessName, logoKey, contact, terms } = initialSettings;

  return (
    <FormScreen
      testID="business-settings"
      title={t('settings.business.title')}
      schema={BUSINESS_SCHEMA}
      initialValues={{
        businessName,
        logoKey: logoKey ?? '',
        contact: contact ?? '',
        terms: terms ?? '',
      }}
      successMessage={t('settings.saved')}
      onSave={values =>
        saveChanges({
          businessName: values.businessName.trim(),
          logoKey: values.logoKey || null,
          contact: trimToNull(values.contact),
          terms: trimToNull(values.terms),
        })
      }
    >
      <LogoField />
      <FormTextField
        testID="business-name"
        name="businessName"
        label={t('settings.business.name')}
        autoCapitalize="words"
      />
      <FormTextField
        testID="business-contact"
        name="contact"
        label={t('settings.business.contact')}
        hint={t('settings.business.contactHint')}
        multiline
      />
      <FormTextField
        testID="business-terms"
        name="terms"
        label={t('settings.business.terms')}
        hint={t('settings.business.termsHint')}
        multiline
      />
    </FormScreen>
  );
}

function LogoField(): ReactElement {
  const { t } = useTranslation();
  const { choosePhoto, isImporting } = usePhotoImport();
  const name = useField<string>('businessName').input.value;
  const { value: logoKey, onChange } = useField<string>('logoKey').input;
  useMediaHold({ logoKey });

  async function chooseLogo(): Promise<void> {
    const photo = await choosePhoto({ keepsTransparency: true });
    if (photo) {
      onChange(photo.key);
    }
  }

  return (
    <View style={styles.logoRow}>
      <BusinessLogo name={name} logoKey={logoKey} />
      <Button
        testID="business-choose-logo"
        variant="secondary"
        size="small"
        label={t(
          logoKey
            ? 'settings.business.changeLogo'
            : 'settings.business.addLogo',
        )}
        isLoading={isImporting}
        onPress={chooseLogo}
      />
      {logoKey ? (
        <Button
          testID="business-remove-logo"
          variant="plain"
          size="small"
          label={t('common.remove')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  logoRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
});
