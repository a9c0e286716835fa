import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { DecimalString } from '../../domain/records';
import { validateDecimal, type DecimalRule } from '../../domain/validation';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { DecimalField, type DecimalFieldProps } from './DecimalField';

interface LiveDecimalFieldProps
  extends Omit<DecimalFieldProps, 'value' | 'onChange' | 'onBlur'> {
  value: DecimalString | null | undefined;
  rule: DecimalRule;
  /** Called for each keystroke that gives a valid value; null is an empty optional field. */
  onChange?: (value: DecimalString | null) => void;
  /** Called when the user leaves the field after changing it to a valid value. */
  onCommit?: (value: DecimalString | null) => void;
  /**
   * Called for each keystroke that gives invalid text, to undo what `onChange` applied. It cannot
   * wait for a blur event: on a device, pressing a button leaves the field focused.
   */
  onReject?: () => void;
}

/** A number field outside a form. Invalid text stays in the field, with its error. */
export function LiveDecimalField({
  value,
  rule,
  onChange,
  onCommit,
  onReject,
  error,
  ...fieldProps
}: LiveDecimalFieldProps): ReactElement {
  const formatValidationError = useValidationMessage();
  const [typedValue, setTypedValue] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const validationError =
    typedValue === null ? undefined : validateDecimal(typedValue, rule);
  // "" and "0" are steps towards "0.5", so their errors wait until the user leaves the field.
  const isIncomplete = isEditing && Number(typedValue) < Number(rule.minimum);

  function commitTypedValue(): void {
    if (typedValue !== null && !validationError) {
      onCommit?.(typedValue || null);
      setTypedValue(null);
    }
  }

  // On a device, a field that unmounts while focused receives no blur event.
  const commitOnUnmount = useEffectEvent(commitTypedValue);
  useEffect(() => () => commitOnUnmount(), []);

  function handleChange(nextValue: string): void {
    setTypedValue(nextValue);
    setIsEditing(true);
    if (validateDecimal(nextValue, rule)) {
      onReject?.();
    } else {
      onChange?.(nextValue || null);
    }
  }

  function handleBlur(): void {
    setIsEditing(false);
    commitTypedValue();
  }

  return (
    <DecimalField
      {...fieldProps}
      value={typedValue ?? value ?? ''}
      error={
        validationError && !isIncomplete
          ? formatValidationError(validationError)
          : error
      }
      onChange={handleChange}
      onBlur={handleBlur}
    />
  );
}
