import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../../components/design-system';
import { colors, radii, spacing } from '../../../theme/theme';
import { useSheetLayout } from '../context/SheetLayoutContext';
import { STACKING_ORDER } from '../stackingOrder';

const SWIPE_DISTANCE_PT = 16;

interface SheetFrameProps {
  header: ReactNode;
  isCollapsed: boolean;
  onCollapsedChange: (isCollapsed: boolean) => void;
  children: ReactNode;
}

/** The white panel of an editor sheet. Swiping its header or tapping its grabber collapses it. */
export function SheetFrame({
  header,
  isCollapsed,
  onCollapsedChange,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sideWidth, maxHeight, isKeyboardOpen, onSizeChange } =
    useSheetLayout();
  // The sheet does not shrink for a shorter tab, so its tabs and the photo stay where they are.
  const [tallestHeight, setTallestHeight] = useState(0);

  const swipeGesture = usePanGesture({
    activeOffsetY: [-SWIPE_DISTANCE_PT, SWIPE_DISTANCE_PT],
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(onCollapsedChange, event.translationY > 0);
    },
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onSizeChange({ height: layout.height, isCollapsed });
    setTallestHeight(Math.max(tallestHeight, layout.height));
  }

  const safeAreaStyle = {
    paddingRight: insets.right,
    paddingBottom: isKeyboardOpen ? 0 : insets.bottom,
  };
  if (sideWidth !== null) {
    return (
      <View
        testID="tool-sheet"
        style={[
          styles.sheet,
          styles.side,
          safeAreaStyle,
          { width: sideWidth, paddingTop: insets.top + spacing.sm },
        ]}
      >
        {header}
        {children}
      </View>
    );
  }

  const minHeight = isCollapsed ? 0 : Math.min(tallestHeight, maxHeight);
  return (
    <View
      testID="tool-sheet"
      onLayout={handleLayout}
      style={[
        styles.sheet,
        styles.bottom,
        safeAreaStyle,
        { minHeight, maxHeight, paddingLeft: insets.left },
      ]}
    >
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.header}>
          <Touchable
            testID="tool-sheet-collapse"
            aria-label={t(
              isCollapsed ? 'editor.expandSheet' : 'editor.collapseSheet',
            )}
            aria-expanded={!isCollapsed}
            onPress={() => onCollapsedChange(!isCollapsed)}
            style={styles.grabberTarget}
          >
            <View style={styles.grabber} />
          </Touchable>
          {header}
        </View>
      </GestureDetector>
      {!isCollapsed && children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    zIndex: STACKING_ORDER.sheet,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  side: { top: 0, borderBottomLeftRadius: radii.sheet },
  bottom: { left: 0, borderTopRightRadius: radii.sheet },
  header: { paddingTop: spacing.lg + 2 },
  // It lies under the whole header, whose text lets touches through.
  grabberTarget: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  grabber: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
