import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';
import { useSheetContentWidth } from '../useSheetContentWidth';

export const TILE_GAP = spacing.md;

const MIN_COLUMN_COUNT = 2;
const MIN_TAB_TILE_SIZE_PT = 168;
const MIN_SHEET_TILE_SIZE_PT = 140;

export interface GridLayout {
  columnCount: number;
  tileSize: number;
  hasTabBar: boolean;
}

function calculateColumns(
  width: number,
  minTileSize: number,
): Omit<GridLayout, 'hasTabBar'> {
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((width + TILE_GAP) / (minTileSize + TILE_GAP)),
  );
  return { columnCount, tileSize: (width + TILE_GAP) / columnCount - TILE_GAP };
}

export function useTabGridLayout(sidebarWidth: number): GridLayout {
  const { contentWidth } = useLayout();
  return {
    ...calculateColumns(contentWidth - sidebarWidth, MIN_TAB_TILE_SIZE_PT),
    hasTabBar: true,
  };
}

export function useSheetGridLayout(): GridLayout {
  const width = useSheetContentWidth();
  return {
    ...calculateColumns(width, MIN_SHEET_TILE_SIZE_PT),
    hasTabBar: false,
  };
}
