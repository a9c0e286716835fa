import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text, Touchable } from '../../../components/design-system';
import { getEdgeMidpoint } from '../../../domain/geometry';
import type { Dimension } from '../../../domain/layers';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, sizes, spacing } from '../../../theme/theme';
import { toScreenPoint } from '../canvas/viewport';
import { useCanvasValues } from '../context/CanvasContext';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';

const FRAME_WIDTH_PT = 120;
/** From the middle of an edge to the centre of its label. */
const LABEL_OFFSET_PT = { x: 46, y: 22 };

/** The selected layer's width above its top edge, and its height beside its right edge. */
export function SizeLabels(): ReactElement {
  return (
    <>
      <SizeLabel dimension="width" />
      <SizeLabel dimension="height" />
    </>
  );
}

function SizeLabel({ dimension }: { dimension: Dimension }): ReactElement {
  const { t } = useTranslation();
  const { formatMetres } = useFormat();
  const { openSizeMode } = useEditor();
  const { layer, liveLayer } = useLayerEditor();
  const { photoBounds, visibleArea } = useCanvasValues();
  const isWidth = dimension === 'width';
  const length = formatMetres(isWidth ? layer.widthM : layer.heightM);
  const isMeasured = isWidth ? layer.isWidthMeasured : layer.isHeightMeasured;
  const text = isMeasured
    ? length
    : t('pricing.approximate', { value: length });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(
      getEdgeMidpoint(liveLayer.get().corners, isWidth ? 0 : 1),
      photoBounds.get(),
    );
    const area = visibleArea.get();
    const fitsOutside = x + 2 * LABEL_OFFSET_PT.x < area.x + area.width;
    const sideOffset = fitsOutside ? LABEL_OFFSET_PT.x : -LABEL_OFFSET_PT.x;
    return {
      transform: [
        { translateX: isWidth ? x : x + sideOffset },
        { translateY: isWidth ? y - LABEL_OFFSET_PT.y : y },
      ],
    };
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.frame, positionStyle]}
    >
      <Touchable
        testID={`size-label-${dimension}`}
        aria-label={`${t(`editor.size.${dimension}`)} ${text}`}
        onPress={() => openSizeMode(dimension)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Text
            variant="badge"
            color="textInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {text}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_WIDTH_PT / 2,
    top: -sizes.touchTarget / 2,
    width: FRAME_WIDTH_PT,
    alignItems: 'center',
  },
  target: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    // On Android, Gesture Handler passes touches through a view that has no background drawable.
    borderRadius: radii.pill,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayDark,
  },
});
