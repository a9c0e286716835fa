import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';
import type { TextFieldRef } from '../../components/design-system';
import {
  FormChipField,
  FormScreen,
  FormTextField,
} from '../../components/forms';
import { selectChangedFields } from '../../domain/changedFields';
import {
  createCustomerData,
  CUSTOMER_TYPES,
} from '../../domain/customers/customers';
import type { Customer, CustomerData } from '../../domain/records';
import {
  createTextSchema,
  NAME_SCHEMA,
  TEXT_LIMITS,
  trimToNull,
} from '../../domain/validation';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useRecord } from '../../hooks/useRecord';

const CUSTOMER_SCHEMA = object({
  name: NAME_SCHEMA,
  phone: createTextSchema({ maxLength: TEXT_LIMITS.short }).nullable(),
  address: createTextSchema({ maxLength: TEXT_LIMITS.short }).nullable(),
  notes: createTextSchema({ maxLength: TEXT_LIMITS.long }).nullable(),
});

export function CustomerFormScreen({
  route,
}: StaticScreenProps<{ customerId?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const storedCustomer = useRecord('customer', route.params.customerId);
  const [initialData] = useState(
    storedCustomer?.data ?? createCustomerData(''),
  );
  const [customerId] = useState(() => route.params.customerId ?? createUuid());
  const phoneRef = useRef<TextFieldRef>(null);
  const addressRef = useRef<TextFieldRef>(null);

  function saveCustomer(values: CustomerData): Promise<Customer> {
    const data = {
      ...values,
      name: values.name.trim(),
      phone: trimToNull(values.phone),
      address: trimToNull(values.address),
      notes: trimToNull(values.notes),
    };
    return storedCustomer
      ? recordStore.updateRecord(
          'customer',
          customerId,
          selectChangedFields(initialData, data),
        )
      : recordStore.saveRecord('customer', customerId, data);
  }

  function openNewCustomer(): void {
    navigation.dispatch(StackActions.replace('CustomerDetail', { customerId }));
  }

  return (
    <FormScreen
      testID="customer-form"
      title={t(
        storedCustomer ? 'customers.form.editTitle' : 'customers.form.newTitle',
      )}
      schema={CUSTOMER_SCHEMA}
      initialValues={initialData}
      onSave={saveCustomer}
      onSaved={storedCustomer ? undefined : openNewCustomer}
      successMessage={t('customers.form.saved')}
    >
      <FormTextField
        name="name"
        testID="customer-form-name"
        label={t('common.name')}
        autoFocus={!storedCustomer}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <FormTextField
        name="phone"
        ref={phoneRef}
        testID="customer-form-phone"
        label={t('customers.form.phone')}
        inputMode="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current?.focus()}
      />
      <FormTextField
        name="address"
        ref={addressRef}
        testID="customer-form-address"
        label={t('customers.form.address')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormChipField
        name="type"
        testID="customer-form-type"
        label={t('customers.form.type')}
        options={CUSTOMER_TYPES.map(value => ({
          value,
          label: t(`customers.type.${value}`),
        }))}
      />
      <FormTextField
        name="notes"
        testID="customer-form-notes"
        label={t('customers.form.notes')}
        multiline
      />
    </FormScreen>
  );
}
