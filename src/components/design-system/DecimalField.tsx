import { useState, type ReactElement } from 'react';
import {
  formatDecimalInput,
  normalizeDecimalInput,
} from '../../domain/numberInput';
import { useFormat } from '../../hooks/useFormat';
import { TextField, type TextFieldProps } from './TextField';

export interface DecimalFieldProps
  extends Omit<TextFieldProps, 'onChangeText' | 'onChange'> {
  /** Receives a decimal string such as "2.55", or the typed text when it is not a number. */
  onChange: (value: string) => void;
}

/** A number field that shows the device's decimal separator and accepts numbers as people type them. */
export function DecimalField({
  value,
  onChange,
  ...fieldProps
}: DecimalFieldProps): ReactElement {
  const { decimalSeparator } = useFormat();
  const [typedText, setTypedText] = useState('');
  const isTypedValue =
    normalizeDecimalInput(typedText, decimalSeparator) === value;
  return (
    <TextField
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={24}
      {...fieldProps}
      value={
        isTypedValue ? typedText : formatDecimalInput(value, decimalSeparator)
      }
      onChangeText={text => {
        setTypedText(text);
        onChange(normalizeDecimalInput(text, decimalSeparator));
      }}
    />
  );
}
