import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Rectangle } from '../../../domain/geometry';
import type { Layer } from '../../../domain/records';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii } from '../../../theme/theme';
import { useCanvasValues } from '../context/CanvasContext';
import { useEditor } from '../context/EditorContext';
import { CanvasStatus } from './CanvasStatus';
import { Magnifier } from './Magnifier';
import { SceneCanvas } from './SceneCanvas';
import { useEditorFrame } from './useEditorFrame';
import { useViewportFit } from './useViewportFit';

interface EditorCanvasProps {
  visibleArea: Rectangle;
  selectedLayer: Layer | undefined;
  /** In portrait, crops the photo to enlarge the selected layer. */
  zoomsToLayer: boolean;
  isShowingBefore: boolean;
}

/** The room photo with the scheme on it, fitted into `visibleArea`. */
export function EditorCanvas({
  visibleArea,
  selectedLayer,
  zoomsToLayer,
  isShowingBefore,
}: EditorCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const { photoBounds } = useCanvasValues();
  const { isMaskPending } = useEditor();
  const { status, isPending, retry } = useEditorFrame(
    selectedLayer?.id ?? null,
  );
  useViewportFit(visibleArea, selectedLayer, zoomsToLayer);

  const boundsStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = photoBounds.get();
    return { left: x, top: y, width, height };
  });

  return (
    <>
      <Animated.View
        testID="editor-photo"
        accessible
        role="img"
        aria-label={t('editor.roomPhoto')}
        aria-busy={isPending || isMaskPending}
        style={[styles.placeholder, boundsStyle]}
      />
      <SceneCanvas
        isShowingBefore={isShowingBefore}
        hasRoundCorners={isTablet && isLandscape}
      />
      <CanvasStatus
        status={status}
        visibleArea={visibleArea}
        isShowingBefore={isShowingBefore}
        isMaskPending={isMaskPending}
        onRetry={retry}
      />
      <Magnifier />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    borderRadius: radii.card,
    backgroundColor: colors.editorControl,
  },
});
