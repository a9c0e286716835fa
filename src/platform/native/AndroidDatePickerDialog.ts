import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates';
import type { DatePickerDialogProps } from '../PlatformServices';

/** Opens the dialog once. The library's component resets the selected date whenever a callback changes. */
export function AndroidDatePickerDialog({
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerDialogProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseCalendarDate(value),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(toCalendarDate(date)),
      onDismiss: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, confirmLabel, cancelLabel]);

  return null;
}
