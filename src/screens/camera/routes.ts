import { CameraScreen } from './CameraScreen';

export const cameraRoutes = {
  Camera: { screen: CameraScreen, options: { animation: 'slide_from_bottom' } },
} as const;
