import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { CustomerPickerSheet } from '../../../components/customers/CustomerPickerSheet';
import { ListRow } from '../../../components/design-system';
import { FormSheet, FormTextField } from '../../../components/forms';
import { NAME_SCHEMA } from '../../../domain/validation';
import { useRecord } from '../../../hooks/useRecord';
import type { SchemeDetails } from '../state/EditorSession';

const DETAILS_SCHEMA = object({ name: NAME_SCHEMA });

interface SaveSchemeSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  initialDetails: SchemeDetails;
  onSave: (details: SchemeDetails) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a scheme's name and its optional customer. */
export function SaveSchemeSheet({
  initialDetails,
  onSave,
  ...sheetProps
}: SaveSchemeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheetProps}
      testID="save-scheme"
      schema={DETAILS_SCHEMA}
      initialValues={{
        name: initialDetails.name,
        customerId: initialDetails.customerId ?? undefined,
      }}
      successMessage={t('editor.save.success')}
      onSave={({ name, customerId }) =>
        onSave({ name: name.trim(), customerId: customerId ?? null })
      }
    >
      <FormTextField
        testID="save-scheme-name"
        name="name"
        label={t('common.name')}
        selectTextOnFocus
      />
      <CustomerField />
    </FormSheet>
  );
}

function CustomerField(): ReactElement {
  const { t } = useTranslation();
  const { input } = useField<string>('customerId');
  const customer = useRecord('customer', input.value);
  const [isPicking, setIsPicking] = useState(false);

  function selectCustomer(customerId: string): void {
    input.onChange(customerId);
    setIsPicking(false);
  }

  return (
    <>
      <ListRow
        testID="save-scheme-customer"
        icon={User}
        title={t('editor.save.customer')}
        value={customer?.data.name ?? t('editor.save.noCustomer')}
        onPress={() => setIsPicking(true)}
      />
      <CustomerPickerSheet
        isVisible={isPicking}
        onSelect={selectCustomer}
        onClear={customer && (() => selectCustomer(''))}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
