import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDatePickerDialog } from '../IosDatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('confirms the selected local date once, when Done is pressed', async () => {
  const onConfirm = jest.fn();
  await render(
    <IosDatePickerDialog
      value="2027-01-09"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  await fireEvent(
    screen.getByTestId('date-picker'),
    'valueChange',
    {},
    new Date(2027, 0, 31, 23, 30),
  );
  await fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([['2027-01-31']]);
});
