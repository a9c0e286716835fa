import { useLayout } from '../../hooks/useLayout';
import { sizes } from '../../theme/theme';

/** The width inside a modal sheet's margins. */
export function useSheetContentWidth(): number {
  const { contentWidth, isTablet, margin } = useLayout();
  return isTablet ? sizes.formMaxWidth - 2 * margin : contentWidth;
}
