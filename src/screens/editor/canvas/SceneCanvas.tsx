import { ClipOp, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import {
  drawScaledImage,
  recordPicture,
} from '../../../rendering/scene/drawing';
import { drawEditorFrame } from '../../../rendering/scene/editorFrame';
import { useCanvasValues } from '../context/CanvasContext';
import { PhotoCanvas } from './PhotoCanvas';

/** As a fraction of the photo's width. */
const CORNER_RADIUS = 0.012;

interface SceneCanvasProps {
  isShowingBefore: boolean;
  hasRoundCorners: boolean;
}

/** Records the scene on the UI thread when the frame or the previewed layer changes, and at no other time. */
export const SceneCanvas = memo(function SceneCanvasView({
  isShowingBefore,
  hasRoundCorners,
}: SceneCanvasProps): ReactElement {
  const { photoSize, frame, previewedLayer } = useCanvasValues();
  const [emptyPicture] = useState(() => recordPicture(photoSize, () => {}));
  const picture = useSharedValue(emptyPicture);
  const recordedPicture = useSharedValue<SkPicture | null>(null);
  const radius = hasRoundCorners ? CORNER_RADIUS * photoSize.width : 0;

  useAnimatedReaction(
    () => ({ currentFrame: frame.get(), layer: previewedLayer.get() }),
    ({ currentFrame, layer }) => {
      if (!currentFrame) {
        return;
      }
      const nextPicture = recordPicture(photoSize, canvas => {
        canvas.clipRRect(
          { rect: { x: 0, y: 0, ...photoSize }, rx: radius, ry: radius },
          ClipOp.Intersect,
          true,
        );
        if (isShowingBefore) {
          drawScaledImage(canvas, currentFrame.photo, photoSize);
        } else {
          drawEditorFrame(canvas, currentFrame, layer);
        }
      });
      picture.set(nextPicture);
      recordedPicture.get()?.dispose();
      recordedPicture.set(nextPicture);
    },
  );

  // A picture keeps the pixels of its images in memory until it is disposed.
  useEffect(
    () => () =>
      scheduleOnUI(() => {
        'worklet';
        picture.set(emptyPicture);
        recordedPicture.get()?.dispose();
        recordedPicture.set(null);
      }),
    [picture, recordedPicture, emptyPicture],
  );

  // A canvas that renders again reads `picture` on the JS thread, while the UI thread may dispose it.
  return useMemo(
    () => (
      <PhotoCanvas>
        <Picture picture={picture} />
      </PhotoCanvas>
    ),
    [picture],
  );
});
