import { useCallback, useEffect, useRef } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useImageFiles } from '../../../components/scene/useImageFiles';
import {
  useSceneTask,
  type SceneTaskState,
} from '../../../components/scene/useSceneTask';
import {
  createEditorFrame,
  type EditorFrame,
} from '../../../rendering/scene/editorFrame';
import { CacheLease } from '../../../rendering/scene/imageCache';
import {
  MAX_OUTPUT_EDGE_PX,
  prepareScene,
} from '../../../rendering/scene/renderScene';
import { useCanvasValues } from '../context/CanvasContext';
import { useEditor } from '../context/EditorContext';

/** Ahead of the style thumbnails in an open sheet. */
const RENDER_PRIORITY = 1;

/** Prepares a frame on the JS thread after each committed edit, and hands it to the UI thread. */
export function useEditorFrame(selectedLayerId: string | null): SceneTaskState {
  const { photoKey, layers } = useEditor().scheme;
  const { frame, previewedLayer, isGestureActive } = useCanvasValues();
  const files = useImageFiles();
  const { width, height } = useWindowDimensions();
  const longEdgePx = Math.min(
    MAX_OUTPUT_EDGE_PX,
    PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height)),
  );
  const shownLeaseRef = useRef<CacheLease | null>(null);
  const isMountedRef = useRef(false);

  // The old frame's images are released only after the UI thread has replaced that frame.
  const replaceFrame = useCallback(
    (
      nextFrame: EditorFrame | null,
      lease: CacheLease | null,
      isLatest: boolean,
    ) => {
      const previousLease = shownLeaseRef.current;
      const releasePreviousLease = (): void => previousLease?.release();
      shownLeaseRef.current = lease;
      scheduleOnUI(() => {
        'worklet';
        frame.set(nextFrame);
        if (isLatest && !isGestureActive.get()) {
          previewedLayer.set(null);
        }
        scheduleOnRN(releasePreviousLease);
      });
    },
    [frame, previewedLayer, isGestureActive],
  );

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      replaceFrame(null, null, true);
    };
  }, [replaceFrame]);

  const prepareFrame = useCallback(
    async (signal: AbortSignal) => {
      const lease = new CacheLease();
      try {
        const scene = await prepareScene(
          { scene: { photoKey, layers }, longEdgePx, files },
          lease,
        );
        const nextFrame = await createEditorFrame(scene, selectedLayerId);
        if (isMountedRef.current) {
          replaceFrame(nextFrame, lease, !signal.aborted);
        }
        return scene.missingMediaKeys;
      } finally {
        if (shownLeaseRef.current !== lease) {
          lease.release();
        }
      }
    },
    [photoKey, layers, selectedLayerId, longEdgePx, files, replaceFrame],
  );

  return useSceneTask(prepareFrame, RENDER_PRIORITY);
}
