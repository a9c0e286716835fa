import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-vision-camera';
import { Viewfinder } from '../Viewfinder';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: () => ({ hasFlash: false }),
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: async ({ flashMode }) => ({
      filePath: `/cache/flash-${flashMode}.${containerFormat}`,
    }),
  }),
}));

it('captures a JPEG file with the requested flash mode', async () => {
  const ref = createRef();
  await render(
    <Viewfinder ref={ref} onReady={jest.fn()} onError={jest.fn()} />,
  );

  expect(await ref.current.capturePhoto('auto')).toBe('/cache/flash-auto.jpeg');
});

it('reports a camera without a flash when the preview starts', async () => {
  const onReady = jest.fn();
  await render(<Viewfinder ref={null} onReady={onReady} onError={jest.fn()} />);

  Camera.mock.lastCall[0].onPreviewStarted();

  expect(onReady).toHaveBeenCalledWith({ hasFlash: false });
});
