import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';
import { useOverlayTransition } from './useOverlayTransition';

const CLOSE_DISTANCE_PT = 80;

export interface SheetContainerProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** A fixed, tall height instead of the content's, for a list with a search field. */
  isTall?: boolean;
  children: ReactNode;
  testID: string;
}

/**
 * A modal sheet with its header: edge to edge on a phone, centred on a tablet. The children render
 * under the nearest `OverlayHost` (each screen has one) and read only the contexts above it.
 */
export function SheetContainer(
  props: SheetContainerProps,
): ReactElement | null {
  const { isVisible, onClose } = props;
  const { isMounted, progress } = useOverlayTransition(isVisible);
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();

  // A closing sheet keeps its last content, so that the caller can clear its state at once.
  const [displayedProps, setDisplayedProps] = useState(props);
  if (isVisible && displayedProps !== props) {
    setDisplayedProps(props);
  }

  if (!isMounted) {
    return null;
  }
  return (
    <ModalOverlay
      label={displayedProps.title}
      isVisible={isVisible}
      progress={progress}
      onClose={onClose}
      style={[
        isTablet ? styles.centered : styles.docked,
        { paddingTop: insets.top + spacing.md },
      ]}
    >
      <SheetPanel {...displayedProps} progress={progress} />
    </ModalOverlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  isTall = false,
  onClose,
  children,
  testID,
  progress,
}: SheetContainerProps & { progress: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const { height, isTablet, margin } = useLayout();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const panGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      'worklet';
      dragOffset.value = Math.max(0, event.translationY);
    },
    onDeactivate: () => {
      'worklet';
      if (dragOffset.value > CLOSE_DISTANCE_PT) {
        scheduleOnRN(onClose);
      }
      dragOffset.value = withTiming(0);
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.value) * height + dragOffset.value },
    ],
  }));
  const phonePadding = {
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Animated.View
      testID={testID}
      style={[
        styles.panel,
        isTablet ? styles.tabletPanel : phonePadding,
        isTall && styles.tall,
        slideStyle,
      ]}
    >
      <GestureDetector gesture={panGesture}>
        <View
          collapsable={false}
          style={{ paddingLeft: margin, paddingRight: margin - spacing.sm }}
        >
          <View style={[styles.handle, isTablet && styles.hiddenHandle]} />
          <View style={styles.header}>
            <View style={styles.title}>
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              testID={`${testID}-close`}
              variant="plain"
              icon={X}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  docked: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tabletPanel: {
    maxWidth: sizes.formMaxWidth,
    marginBottom: spacing.xl,
    paddingBottom: spacing.xl,
    borderRadius: radii.sheet,
  },
  tall: { height: 680 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  hiddenHandle: { opacity: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
