import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { DatePickerDialog } from '../DatePickerDialog';
import { Viewfinder } from '../Viewfinder';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: () => ({ hasFlash: false }),
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: async ({ flashMode }) => ({
      filePath: `/cache/flash-${flashMode}.${containerFormat}`,
    }),
  }),
}));

describe('Viewfinder', () => {
  it('captures a JPEG file with the requested flash mode', async () => {
    const ref = createRef();
    await render(
      <Viewfinder ref={ref} onReady={jest.fn()} onError={jest.fn()} />,
    );

    expect(await ref.current.capturePhoto('auto')).toBe(
      '/cache/flash-auto.jpeg',
    );
  });

  it('reports a camera without a flash when the preview starts', async () => {
    const onReady = jest.fn();
    await render(
      <Viewfinder ref={null} onReady={onReady} onError={jest.fn()} />,
    );

    Camera.mock.lastCall[0].onPreviewStarted();

    expect(onReady).toHaveBeenCalledWith({ hasFlash: false });
  });
});

describe('DatePickerDialog', () => {
  const lateEvening = new Date(2027, 0, 31, 23, 30);

  async function renderDialog(os) {
    jest.replaceProperty(Platform, 'OS', os);
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    await render(
      <DatePickerDialog
        value="2027-01-09"
        confirmLabel="Done"
        cancelLabel="Cancel"
        {...handlers}
      />,
    );
    return handlers;
  }

  it('opens at local noon of the calendar date', async () => {
    await renderDialog('android');

    expect(screen.getByTestId('date-picker').props.value).toEqual(
      new Date(2027, 0, 9, 12),
    );
  });

  it('confirms the local date that the Android dialog returns', async () => {
    const { onConfirm } = await renderDialog('android');

    await fireEvent(
      screen.getByTestId('date-picker'),
      'valueChange',
      {},
      lateEvening,
    );

    expect(onConfirm).toHaveBeenCalledWith('2027-01-31');
  });

  it('cancels when the Android dialog is dismissed', async () => {
    const { onCancel } = await renderDialog('android');

    await fireEvent(screen.getByTestId('date-picker'), 'dismiss');

    expect(onCancel).toHaveBeenCalled();
  });

  it('confirms once on iOS, when Done is pressed', async () => {
    const { onConfirm } = await renderDialog('ios');

    await fireEvent(
      screen.getByTestId('date-picker'),
      'valueChange',
      {},
      lateEvening,
    );
    await fireEvent.press(screen.getByText('Done'));

    expect(onConfirm.mock.calls).toEqual([['2027-01-31']]);
  });
});
