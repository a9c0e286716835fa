import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePickerDialog } from '../AndroidDatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 0, 31, 23, 30);

function buildDialog({ onConfirm = jest.fn(), onCancel = jest.fn() } = {}) {
  return (
    <AndroidDatePickerDialog
      value="2027-01-09"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('opens at local noon of the calendar date', async () => {
  await render(buildDialog());

  expect(getDialogOptions().value).toEqual(new Date(2027, 0, 9, 12));
});

it('confirms the local date that the dialog returns', async () => {
  const onConfirm = jest.fn();
  await render(buildDialog({ onConfirm }));

  getDialogOptions().onValueChange({}, LATE_EVENING);

  expect(onConfirm).toHaveBeenCalledWith('2027-01-31');
});

it('cancels when the dialog is dismissed', async () => {
  const onCancel = jest.fn();
  await render(buildDialog({ onCancel }));

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

it('does not reset the open dialog when its callbacks change', async () => {
  await render(buildDialog());

  await screen.rerender(buildDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms through the latest callback', async () => {
  const onConfirm = jest.fn();
  await render(buildDialog());
  await screen.rerender(buildDialog({ onConfirm }));

  getDialogOptions().onValueChange({}, LATE_EVENING);

  expect(onConfirm).toHaveBeenCalled();
});

it('closes the dialog on unmount', async () => {
  await render(buildDialog());

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
