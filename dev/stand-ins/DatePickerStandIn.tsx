import { useState } from 'react';
import { Modal } from 'react-native';
import type { DatePickerDialogProps } from '../../src/platform/PlatformServices';

export function DatePickerStandIn({
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerDialogProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent aria-label="Date picker" onRequestClose={onCancel}>
      <div className="date-picker">
        <form action={() => onConfirm(selectedDate)}>
          <input
            type="date"
            aria-label="Selected date"
            data-testid="date-picker-input"
            required
            value={selectedDate}
            onChange={event => setSelectedDate(event.target.value)}
          />
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit" data-testid="date-picker-confirm">
            {confirmLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
}
