import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/theme';

const TABLET_MIN_SIDE_PT = 600;
const TWO_PANE_MIN_WIDTH_PT = 800;
const NARROW_MAX_WIDTH_PT = 330;
const LARGE_TEXT_MIN_SCALE = 1.4;

interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
  /** The window fits two panes side by side. */
  isWide: boolean;
  /** At its text size, the window holds no more than a 320 pt phone does. */
  isNarrow: boolean;
  /** The system text size calls for stacking what otherwise shares a row. */
  hasLargeText: boolean;
  /** The horizontal screen margin. */
  margin: number;
  /** The width inside the safe area and the margins. */
  contentWidth: number;
  /** The bottom padding that keeps a tab's content clear of the floating tab bar. */
  tabBarInset: number;
}

/** Derives the layout from the window's current size, so rotation and split view apply. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE_PT;
  const margin = isTablet ? spacing.xl : spacing.lg;
  return {
    width,
    height,
    isTablet,
    isLandscape: width > height,
    isWide: isTablet && width >= TWO_PANE_MIN_WIDTH_PT,
    isNarrow: width / fontScale <= NARROW_MAX_WIDTH_PT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    margin,
    contentWidth: width - insets.left - insets.right - 2 * margin,
    tabBarInset: sizes.tabBarHeight + insets.bottom + spacing.xxl,
  };
}
