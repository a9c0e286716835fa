import type { ComponentProps, ReactElement } from 'react';
import { useField } from 'react-final-form';
import {
  ChipGroup,
  DateField,
  DecimalField,
  FieldFrame,
  SelectField,
  SwitchRow,
  TextField,
} from '../design-system';
import type { SelectFieldProps } from '../design-system/SelectField';

/** The props of a control without those that the form supplies. */
type FormFieldProps<ControlProps> = { name: string } & Omit<
  ControlProps,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error'
>;

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

function useFieldBinding<Value>(name: string): FieldBinding<Value> {
  // The default parser removes a field from the values when its text is empty.
  const { input, meta } = useField<Value>(name, { parse: value => value });
  const submitError = meta.dirtySinceLastSubmit ? undefined : meta.submitError;
  return {
    value: input.value,
    error:
      meta.submitFailed || (meta.touched && meta.modified)
        ? meta.error ?? submitError
        : undefined,
    onChange: input.onChange,
    onBlur: () => input.onBlur(),
  };
}

export function FormTextField({
  name,
  ...fieldProps
}: FormFieldProps<ComponentProps<typeof TextField>>): ReactElement {
  const { onChange, ...binding } = useFieldBinding<string>(name);
  return <TextField {...fieldProps} {...binding} onChangeText={onChange} />;
}

/** Its form value is a decimal string, or "" when empty. */
export function FormDecimalField({
  name,
  ...fieldProps
}: FormFieldProps<ComponentProps<typeof DecimalField>>): ReactElement {
  const binding = useFieldBinding<string>(name);
  return <DecimalField {...fieldProps} {...binding} />;
}

export function FormSelectField({
  name,
  ...fieldProps
}: FormFieldProps<SelectFieldProps<string>>): ReactElement {
  const { value, error, onChange } = useFieldBinding<string>(name);
  return (
    <SelectField
      {...fieldProps}
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}

export function FormChipField({
  name,
  options,
  ...frameProps
}: FormFieldProps<SelectFieldProps<string>>): ReactElement {
  const { value, error, onChange } = useFieldBinding<string>(name);
  return (
    <FieldFrame {...frameProps} error={error}>
      <ChipGroup
        isWrapped
        testID={frameProps.testID}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

/** Its form value is a calendar date, or "" when empty. */
export function FormDateField({
  name,
  ...fieldProps
}: FormFieldProps<ComponentProps<typeof DateField>>): ReactElement {
  const { value, error, onChange } = useFieldBinding<string>(name);
  return (
    <DateField
      {...fieldProps}
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}

export function FormSwitchRow({
  name,
  ...rowProps
}: FormFieldProps<ComponentProps<typeof SwitchRow>>): ReactElement {
  const { value, onChange } = useFieldBinding<boolean>(name);
  return <SwitchRow {...rowProps} value={value === true} onChange={onChange} />;
}
