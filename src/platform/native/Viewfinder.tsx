import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../PlatformServices';

export function Viewfinder({
  ref,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const device = useCameraDevice('back');
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto(flashMode) {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode },
        {},
      );
      return filePath;
    },
  }));

  return (
    <Camera
      device="back"
      isActive
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onPreviewStarted={() => onReady({ hasFlash: device?.hasFlash ?? false })}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
