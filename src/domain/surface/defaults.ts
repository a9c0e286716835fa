import type { HardFinishLayer, PanelLayer, WallLayer } from '../records';

export type WallParams = WallLayer['params'];
export type WallBand = WallParams['bands'][number];
export type PanelParams = PanelLayer['params'];
export type PanelShape = PanelParams['center']['shape'];
export type HardFinishKind = HardFinishLayer['kind'];
export type HardFinishParams = HardFinishLayer['params'];
export type HardFinishLayout = HardFinishParams['layout'];
export type OldSurface = WallParams['oldSurface'];

export const DEFAULT_SURFACE_PARAMS = {
  blendPercent: 100,
  brightness: 1,
  oldSurface: 'automatic' as const,
  cutouts: [],
  offsetXM: 0,
  offsetYM: 0,
  rotationDegrees: 0,
};

export const GROUT_COLORS = {
  white: '#F2F0EB',
  ivory: '#DDD3C0',
  grey: '#A9A6A0',
  taupe: '#8A7B6A',
  charcoal: '#3B3A39',
};

export const DEFAULT_WALL_PARAMS: WallParams = {
  ...DEFAULT_SURFACE_PARAMS,
  patternMatch: 'straight',
  bandDirection: 'vertical',
  bands: [{ share: '1' }],
};

export const DEFAULT_PANEL_PARAMS: PanelParams = {
  ...DEFAULT_SURFACE_PARAMS,
  construction: 'upholstered',
  trim: 'buttons',
  center: { shape: 'diamond', gridSizeM: 0.3 },
};

const DEFAULT_BOARD_PARAMS: HardFinishParams = {
  ...DEFAULT_SURFACE_PARAMS,
  layout: 'staggered',
  pieceWidthM: 0.18,
  pieceLengthM: 1.2,
  groutWidthM: 0,
  groutColor: GROUT_COLORS.grey,
};

export const DEFAULT_HARD_FINISH_PARAMS: Record<
  HardFinishKind,
  HardFinishParams
> = {
  floor: DEFAULT_BOARD_PARAMS,
  tile: {
    ...DEFAULT_BOARD_PARAMS,
    layout: 'straight',
    pieceWidthM: 0.6,
    pieceLengthM: 0.6,
    groutWidthM: 0.004,
  },
  ceiling: { ...DEFAULT_BOARD_PARAMS, layout: 'continuous' },
  featureWall: { ...DEFAULT_BOARD_PARAMS, layout: 'continuous' },
};
