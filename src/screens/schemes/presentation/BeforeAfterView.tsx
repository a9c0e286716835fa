import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/design-system';
import { MediaImage } from '../../../components/media/MediaImage';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import { clamp, type Size } from '../../../domain/geometry';
import type { Scheme } from '../../../domain/records';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii, shadows, sizes } from '../../../theme/theme';

const INITIAL_POSITION = 0.5;
const ACCESSIBILITY_STEP = 0.25;
/** The picture fills the window when that enlarges it by at most this factor. */
const MAX_FILL_ZOOM = 1.2;
/** How much higher the option bar of a phone in portrait is than its top bar. */
const PORTRAIT_BAR_OFFSET_PT = 130;

function fitPictureWidth(aspectRatio: number, windowSize: Size): number {
  const containedWidth = Math.min(
    windowSize.width,
    windowSize.height * aspectRatio,
  );
  const filledWidth = Math.max(
    windowSize.width,
    windowSize.height * aspectRatio,
  );
  return filledWidth / containedWidth <= MAX_FILL_ZOOM
    ? filledWidth
    : containedWidth;
}

/** The bare photo left of a draggable divider, and the scheme right of it. */
export function BeforeAfterView({ scheme }: { scheme: Scheme }): ReactElement {
  const { t } = useTranslation();
  const layout = useLayout();
  const position = useSharedValue(INITIAL_POSITION);
  const [announcedPosition, setAnnouncedPosition] = useState(INITIAL_POSITION);
  const aspectRatio = scheme.data.photoWidthPx / scheme.data.photoHeightPx;
  const pictureWidth = fitPictureWidth(aspectRatio, layout);
  const frameWidth = Math.min(pictureWidth, layout.width);
  const pictureStyle = {
    width: pictureWidth,
    aspectRatio,
    marginLeft: (frameWidth - pictureWidth) / 2,
  };
  const spareHeight = Math.max(0, layout.height - pictureWidth / aspectRatio);

  const panGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      position.value = clamp(event.x / frameWidth, 0, 1);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setAnnouncedPosition, position.value);
    },
  });
  const beforeStyle = useAnimatedStyle(() => ({
    width: position.value * frameWidth,
  }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: clamp(
          position.value * frameWidth - sizes.touchTarget / 2,
          0,
          frameWidth - sizes.touchTarget,
        ),
      },
    ],
  }));

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextPosition = clamp(
      announcedPosition + direction * ACCESSIBILITY_STEP,
      0,
      1,
    );
    position.value = nextPosition;
    setAnnouncedPosition(nextPosition);
  }

  return (
    <View
      style={[
        styles.container,
        { paddingBottom: Math.min(spareHeight, PORTRAIT_BAR_OFFSET_PT) },
      ]}
    >
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={[styles.frame, { width: frameWidth }]}>
          <SchemePicture
            testID="presentation-after"
            scheme={scheme}
            size="full"
            isRendered
            isBadgeHidden
            style={[styles.picture, pictureStyle]}
          />
          <Animated.View
            testID="presentation-before"
            style={[styles.before, beforeStyle]}
          >
            <MediaImage
              mediaKey={scheme.data.photoKey}
              size="full"
              isBadgeHidden
              style={[styles.picture, pictureStyle]}
            />
            <View style={styles.divider} />
          </Animated.View>
          <Animated.View
            testID="presentation-slider"
            accessible
            role="slider"
            aria-label={t('schemes.share.beforeAfter')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(announcedPosition * 100)}
            accessibilityActions={[
              { name: 'increment' },
              { name: 'decrement' },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            style={[styles.handle, handleStyle]}
          >
            <Icon icon={ChevronsLeftRight} size={24} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: { justifyContent: 'center', overflow: 'hidden' },
  picture: {
    borderRadius: 0,
    backgroundColor: colors.editorControl,
    pointerEvents: 'none',
  },
  before: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 2,
    backgroundColor: colors.surface,
  },
  handle: {
    position: 'absolute',
    left: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
