import { useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type {
  Camera,
  ViewfinderProps,
} from '../../src/platform/PlatformServices';
import type { BrowserFileSystem } from './BrowserFileSystem';
import cameraScene from './camera-scene.jpg';

/** A camera that always points at the same rendered room. */
export function createCameraStandIn(files: BrowserFileSystem): Camera {
  async function capturePhoto(): Promise<string> {
    const response = await fetch(String(cameraScene));
    return files.addTemporaryFile(await response.blob(), 'capture.jpg');
  }

  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return (
      <Image
        source={cameraScene}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
        onLoad={() => onReady({ hasFlash: true })}
      />
    );
  }

  return { Viewfinder };
}
