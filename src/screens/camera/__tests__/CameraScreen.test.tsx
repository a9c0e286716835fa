import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppState } from 'react-native';
import { createInMemoryPlatformServices } from '../../../testing/createInMemoryPlatformServices';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { CameraScreen } from '../CameraScreen';

async function renderCamera(permissionStatus = 'granted') {
  const capturePhoto = jest.fn(async () => '/cache/capture.jpg');
  function Viewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady({ hasFlash: true }), [onReady]);
    return null;
  }
  const platform = createInMemoryPlatformServices({ camera: { Viewfinder } });
  const requestPermission = jest
    .spyOn(platform.permissions, 'requestPermission')
    .mockResolvedValue(permissionStatus);
  AppState.addEventListener.mockClear();
  await renderWithProviders(<CameraScreen />, { platform });
  return { capturePhoto, requestPermission };
}

function activateApp() {
  return act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
}

it('captures with the selected flash mode', async () => {
  const { capturePhoto } = await renderCamera();

  await fireEvent.press(screen.getByText('Flash off'));
  await fireEvent.press(screen.getByTestId('camera-shutter'));

  expect(capturePhoto).toHaveBeenCalledWith('auto');
});

it('returns to the viewfinder on Retake', async () => {
  await renderCamera();
  await fireEvent.press(screen.getByTestId('camera-shutter'));

  await fireEvent.press(screen.getByText('Retake'));

  expect(screen.getByTestId('camera-shutter')).toBeEnabled();
});

it('shows a message when a capture fails', async () => {
  const { capturePhoto } = await renderCamera();
  capturePhoto.mockRejectedValue(new Error('Session interrupted'));

  await fireEvent.press(screen.getByTestId('camera-shutter'));

  expect(
    screen.getByText('Couldn’t take the photo. Try again.'),
  ).toBeOnTheScreen();
});

it('explains that the device has no camera', async () => {
  await renderCamera('unavailable');

  expect(screen.getByText('Camera not available')).toBeOnTheScreen();
});

it('starts the camera after the permission is granted in the system settings', async () => {
  const { requestPermission } = await renderCamera('denied');
  await fireEvent.press(screen.getByText('Open settings'));
  requestPermission.mockResolvedValue('granted');

  await activateApp();

  expect(screen.getByTestId('camera-shutter')).toBeEnabled();
});

it('does not ask again when the permission prompt closes', async () => {
  const { requestPermission } = await renderCamera('denied');

  await activateApp();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
