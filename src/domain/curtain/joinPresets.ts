import type { CurtainLayer, DecimalString } from '../records';
import type { CurtainParams } from './defaults';
import { setHorizontalBand, type BandEdge, type BandProductId } from './joins';
import { setCurtainParams } from './style';

export const JOIN_PRESETS = [
  'plain',
  'border',
  'hemBand',
  'borderAndHem',
  'topBand',
  'bothEdges',
  'stripes',
] as const;
export type JoinPreset = (typeof JOIN_PRESETS)[number];

/** Bands at even indexes, counted from the leading edge, take the contrast fabric. */
const PRESET_LAYOUTS: Record<
  JoinPreset,
  { widthShares: DecimalString[]; edge?: BandEdge }
> = {
  plain: { widthShares: [] },
  border: { widthShares: ['0.12', '0.88'] },
  hemBand: { widthShares: [], edge: 'bottom' },
  borderAndHem: { widthShares: ['0.12', '0.88'], edge: 'bottom' },
  topBand: { widthShares: [], edge: 'top' },
  bothEdges: { widthShares: ['0.12', '0.76', '0.12'] },
  stripes: { widthShares: ['0.2', '0.2', '0.2', '0.2', '0.2'] },
};

export function applyJoinPreset(
  layer: CurtainLayer,
  preset: JoinPreset,
  contrastProductId: BandProductId,
): CurtainLayer {
  const { widthShares, edge } = PRESET_LAYOUTS[preset];
  const bandedLayer = setCurtainParams(layer, {
    horizontalBand: null,
    verticalBands: widthShares.map((widthShare, index) => ({
      productId: index % 2 === 0 ? contrastProductId : null,
      widthShare,
    })),
  });
  return edge
    ? setHorizontalBand(bandedLayer, edge, contrastProductId)
    : bandedLayer;
}

/** Returns the preset with the same bands, whatever their sizes and fabrics. */
export function findJoinPreset(params: CurtainParams): JoinPreset | undefined {
  return JOIN_PRESETS.find(preset => {
    const { widthShares, edge } = PRESET_LAYOUTS[preset];
    return (
      widthShares.length === params.verticalBands.length &&
      edge === params.horizontalBand?.edge
    );
  });
}
