import type { ReactElement } from 'react';
import { supportsAutomaticMask } from '../../../../rendering/mask/computeForegroundMask';
import { colors } from '../../../../theme/theme';
import { useCanvasValues } from '../../context/CanvasContext';
import { useEditor } from '../../context/EditorContext';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ImageOverlay } from './ImageOverlay';
import { MaskEditor } from './MaskEditor';
import { FOREGROUND_TARGET } from './maskTargets';

/** The room shows through the design, so the user can see what to mark. */
const PHOTO_OPACITY = 0.5;
const TINT_OPACITY = 0.45;

/** "Keep in front": marks the parts of the photo that the selected layer does not cover. */
export function MaskControls(): ReactElement {
  const { scheme, closeMaskMode } = useEditor();
  const { photoBounds } = useCanvasValues();
  const { layer } = useLayerEditor();
  return (
    <>
      <ImageOverlay
        testID="mask-room-photo"
        mediaKey={scheme.photoKey}
        bounds={photoBounds}
        opacity={PHOTO_OPACITY}
      />
      <ImageOverlay
        testID="mask-tint"
        mediaKey={layer.maskKey}
        bounds={photoBounds}
        tintColor={colors.maskTint}
        opacity={TINT_OPACITY}
      />
      <MaskEditor
        target={FOREGROUND_TARGET}
        imageBounds={photoBounds}
        hasAutomaticSwitch={supportsAutomaticMask(layer)}
        onDone={closeMaskMode}
      />
    </>
  );
}
