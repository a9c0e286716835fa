import { screen, userEvent } from '@testing-library/react-native';
import { object } from 'yup';
import { NAME_SCHEMA } from '../../../domain/validation';
import { PlatformError } from '../../../platform/PlatformError';
import { ReadOnlyRecordError } from '../../../services/storage/localSave';
import { pressControl, typeText } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { FormSheet, FormTextField } from '..';

const SCHEMA = object({ name: NAME_SCHEMA });

let onSave;
let onClose;
let reportError;

function NameSheet({ name = 'Mara' }) {
  return (
    <FormSheet
      testID="sheet"
      title="Customer"
      isVisible
      schema={SCHEMA}
      initialValues={{ name }}
      onSave={onSave}
      onClose={onClose}
    >
      <FormTextField testID="name" name="name" label="Name" />
    </FormSheet>
  );
}

async function submitName(name) {
  await typeText('name', name);
  await pressControl('sheet-submit');
}

beforeEach(async () => {
  onSave = jest.fn().mockResolvedValue(undefined);
  onClose = jest.fn();
  const { platform } = await renderWithProviders(<NameSheet />);
  reportError = jest
    .spyOn(platform.crashReporter, 'reportError')
    .mockImplementation();
});

it('closes after a save', async () => {
  await submitName('Owen');

  expect(onClose).toHaveBeenCalled();
});

it('saves once for a double tap', async () => {
  await submitName('Owen');
  await pressControl('sheet-submit');

  expect(onSave).toHaveBeenCalledTimes(1);
});

it('saves pasted text without the characters that the server rejects', async () => {
  await submitName('Owen\0');

  expect(onSave).toHaveBeenCalledWith({ name: 'Owen' });
});

it('shows a validation error beside its field', async () => {
  await submitName(' ');

  expect(screen.getByTestId('name-error')).toHaveTextContent('Fill this in.');
});

it('keeps the typed text when a sync changes the record', async () => {
  await typeText('name', 'Owen');

  await screen.rerender(<NameSheet name="Priya" />);

  expect(screen.getByTestId('name')).toHaveDisplayValue('Owen');
});

it('asks before it discards typed text', async () => {
  await typeText('name', 'Owen');

  await userEvent.press(screen.getByTestId('sheet-close'));

  expect(
    await screen.findByText('Discard your changes?', {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
});

describe('after a failed save', () => {
  const diskFullError = new PlatformError('diskFull', 'No space left');

  it('saves the same values on a retry', async () => {
    onSave.mockRejectedValueOnce(diskFullError);
    await submitName('Owen');

    await pressControl('sheet-submit');

    expect(onSave).toHaveBeenNthCalledWith(2, { name: 'Owen' });
  });

  it.each([
    ['a full disk', diskFullError, /free space/],
    ['a read-only record', new ReadOnlyRecordError(), /newer version/],
  ])('explains %s', async (_name, error, expectedMessage) => {
    onSave.mockRejectedValue(error);

    await submitName('Owen');

    expect(
      screen.getByTestId('toast', { includeHiddenElements: true }),
    ).toHaveTextContent(expectedMessage);
  });

  it('sends only an unexpected error to the crash reporter', async () => {
    const unexpectedError = new TypeError('name is undefined');
    onSave
      .mockRejectedValueOnce(diskFullError)
      .mockRejectedValueOnce(unexpectedError);

    await submitName('Owen');
    await submitName('Owen');

    expect(reportError.mock.calls).toEqual([[unexpectedError]]);
  });
});
