import { clamp } from '../geometry';
import type { CurtainLayer } from '../records';
import type { CurtainParams } from './defaults';
import { setCurtainParams } from './style';

export const MAX_JOINED_FABRIC_COUNT = 3;
export const MAX_VERTICAL_BAND_COUNT = 5;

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

/** The index of a vertical band, or the horizontal band. */
export type BandId = number | 'horizontal';

type VerticalBand = CurtainParams['verticalBands'][number];
type BandEdge = NonNullable<CurtainParams['horizontalBand']>['edge'];
/** Null for the main fabric. */
type BandProductId = string | null;

// Shares are whole percentages, so that they always sum to exactly 1.
const MIN_BAND_PERCENT = 3;
const MIN_BAND_HEIGHT_M = 0.02;
const MAX_BAND_HEIGHT_SHARE = 0.8;
const DEFAULT_BAND_HEIGHT_SHARE = 0.18;

/** Bands at even indexes, counted from the leading edge, take the contrast fabric. */
const PRESET_LAYOUTS: Record<
  JoinPreset,
  { bandPercents: number[]; edge?: BandEdge }
> = {
  plain: { bandPercents: [] },
  border: { bandPercents: [12, 88] },
  hemBand: { bandPercents: [], edge: 'bottom' },
  borderAndHem: { bandPercents: [12, 88], edge: 'bottom' },
  topBand: { bandPercents: [], edge: 'top' },
  bothEdges: { bandPercents: [12, 76, 12] },
  stripes: { bandPercents: [20, 20, 20, 20, 20] },
};

function toPercent(band: VerticalBand): number {
  'worklet';
  return Math.round(Number(band.widthShare) * 100);
}

function toShare(percent: number): string {
  'worklet';
  return (percent / 100).toFixed(2);
}

/** Returns the fabrics that are joined to the main fabric, without repeats. */
export function getJoinedProductIds(params: CurtainParams): string[] {
  const productIds = [...params.verticalBands, params.horizontalBand].flatMap(
    band => band?.productId ?? [],
  );
  return [...new Set(productIds)].filter(id => id !== params.main.productId);
}

/** Returns each vertical join's distance from the leading edge, as a share of the panel. */
export function getJoinShares({ verticalBands }: CurtainParams): number[] {
  'worklet';
  let share = 0;
  return verticalBands.slice(0, -1).map(band => {
    share += Number(band.widthShare);
    return share;
  });
}

/** Moves a vertical join toward `share`, as far as the bands on its two sides allow. */
export function moveJoin(
  layer: CurtainLayer,
  joinIndex: number,
  share: number,
): CurtainLayer {
  'worklet';
  const bands = [...layer.params.verticalBands];
  const [before, after] = bands.slice(joinIndex);
  const pairPercent = toPercent(before) + toPercent(after);
  const shift = share - getJoinShares(layer.params)[joinIndex];
  const beforePercent = clamp(
    toPercent(before) + Math.round(shift * 100),
    MIN_BAND_PERCENT,
    pairPercent - MIN_BAND_PERCENT,
  );
  bands[joinIndex] = { ...before, widthShare: toShare(beforePercent) };
  bands[joinIndex + 1] = {
    ...after,
    widthShare: toShare(pairPercent - beforePercent),
  };
  return setCurtainParams(layer, { verticalBands: bands });
}

/** A band trades width with the next band, and the last band with the previous one. */
export function resizeVerticalBand(
  layer: CurtainLayer,
  bandIndex: number,
  widthShare: number,
): CurtainLayer {
  'worklet';
  const joinShares = getJoinShares(layer.params);
  return bandIndex < joinShares.length
    ? moveJoin(layer, bandIndex, (joinShares[bandIndex - 1] ?? 0) + widthShare)
    : moveJoin(layer, bandIndex - 1, 1 - widthShare);
}

function toBandHeight(layer: CurtainLayer, heightM: number): string {
  'worklet';
  const maxHeightM = MAX_BAND_HEIGHT_SHARE * Number(layer.heightM);
  return clamp(heightM, MIN_BAND_HEIGHT_M, maxHeightM).toFixed(2);
}

export function resizeHorizontalBand(
  layer: CurtainLayer,
  heightM: number,
): CurtainLayer {
  'worklet';
  const band = layer.params.horizontalBand;
  return setCurtainParams(layer, {
    horizontalBand: band && { ...band, heightM: toBandHeight(layer, heightM) },
  });
}

/** Adds the horizontal band in `productId`, or moves the existing one to `edge`. */
export function setHorizontalBand(
  layer: CurtainLayer,
  edge: BandEdge,
  productId: BandProductId,
): CurtainLayer {
  const heightM = toBandHeight(
    layer,
    DEFAULT_BAND_HEIGHT_SHARE * Number(layer.heightM),
  );
  const band = layer.params.horizontalBand ?? { productId, heightM };
  return setCurtainParams(layer, { horizontalBand: { ...band, edge } });
}

export function applyJoinPreset(
  layer: CurtainLayer,
  preset: JoinPreset,
  contrastProductId: BandProductId,
): CurtainLayer {
  const { bandPercents, edge } = PRESET_LAYOUTS[preset];
  const bandedLayer = setCurtainParams(layer, {
    horizontalBand: null,
    verticalBands: bandPercents.map((percent, index) => ({
      productId: index % 2 === 0 ? contrastProductId : null,
      widthShare: toShare(percent),
    })),
  });
  return edge
    ? setHorizontalBand(bandedLayer, edge, contrastProductId)
    : bandedLayer;
}

/** Returns the preset with the same bands, whatever their sizes and fabrics. */
export function findJoinPreset(params: CurtainParams): JoinPreset | undefined {
  return JOIN_PRESETS.find(preset => {
    const { bandPercents, edge } = PRESET_LAYOUTS[preset];
    return (
      bandPercents.length === params.verticalBands.length &&
      edge === params.horizontalBand?.edge
    );
  });
}

function getBandsOrWholePanel({
  verticalBands,
}: CurtainParams): VerticalBand[] {
  return verticalBands.length > 0 ? [...verticalBands] : [{ widthShare: '1' }];
}

/** Returns the index that `addVerticalBand` gives the new band: that of the widest band. */
export function findNewBandIndex(params: CurtainParams): number {
  const percents = getBandsOrWholePanel(params).map(toPercent);
  return percents.indexOf(Math.max(...percents));
}

/** Gives the leading third of the widest band to `productId`. */
export function addVerticalBand(
  layer: CurtainLayer,
  productId: BandProductId,
): CurtainLayer {
  const bands = getBandsOrWholePanel(layer.params);
  if (bands.length >= MAX_VERTICAL_BAND_COUNT) {
    return layer;
  }
  const index = findNewBandIndex(layer.params);
  const widestPercent = toPercent(bands[index]);
  const newPercent = Math.round(widestPercent / 3);
  bands.splice(
    index,
    1,
    { productId, widthShare: toShare(newPercent) },
    { ...bands[index], widthShare: toShare(widestPercent - newPercent) },
  );
  return setCurtainParams(layer, { verticalBands: bands });
}

/** A vertical band's width goes to its neighbour. Removing one of two leaves the main fabric. */
export function removeBand(layer: CurtainLayer, bandId: BandId): CurtainLayer {
  if (bandId === 'horizontal') {
    return setCurtainParams(layer, { horizontalBand: null });
  }
  const bands = [...layer.params.verticalBands];
  if (bands.length <= 2) {
    return setCurtainParams(layer, { verticalBands: [] });
  }
  const [removedBand] = bands.splice(bandId, 1);
  const neighborIndex = Math.min(bandId, bands.length - 1);
  const neighbor = bands[neighborIndex];
  bands[neighborIndex] = {
    ...neighbor,
    widthShare: toShare(toPercent(neighbor) + toPercent(removedBand)),
  };
  return setCurtainParams(layer, { verticalBands: bands });
}

/** Returns null when the curtain would have more than `MAX_JOINED_FABRIC_COUNT` fabrics. */
export function setBandFabric(
  layer: CurtainLayer,
  bandId: BandId,
  productId: BandProductId,
): CurtainLayer | null {
  const { main, verticalBands, horizontalBand } = layer.params;
  // A band in the main fabric keeps following it when it changes.
  const fabric = { productId: productId === main.productId ? null : productId };
  const result = setCurtainParams(layer, {
    verticalBands: verticalBands.map((band, index) =>
      index === bandId ? { ...band, ...fabric } : band,
    ),
    horizontalBand:
      horizontalBand && bandId === 'horizontal'
        ? { ...horizontalBand, ...fabric }
        : horizontalBand,
  });
  const fabricCount = 1 + getJoinedProductIds(result.params).length;
  return fabricCount <= MAX_JOINED_FABRIC_COUNT ? result : null;
}
