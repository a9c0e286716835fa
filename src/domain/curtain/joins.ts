import { clamp } from '../geometry';
import type { CurtainLayer } from '../records';
import type { CurtainParams } from './defaults';
import { setCurtainParams } from './style';

export const MAX_JOINED_FABRIC_COUNT = 3;
export const MAX_VERTICAL_BAND_COUNT = 5;

/** The index of a vertical band, or the horizontal band. */
export type BandId = number | 'horizontal';

type VerticalBand = CurtainParams['verticalBands'][number];
export type BandEdge = NonNullable<CurtainParams['horizontalBand']>['edge'];
/** Null for the main fabric. */
export type BandProductId = string | null;

interface Range {
  minimum: number;
  maximum: number;
}

// Shares are whole percentages, so that they always sum to exactly 1.
const MIN_BAND_PERCENT = 3;
const MIN_BAND_HEIGHT_M = 0.02;
const MAX_BAND_HEIGHT_SHARE = 0.8;
const DEFAULT_BAND_HEIGHT_SHARE = 0.18;

function toPercent(band: VerticalBand): number {
  'worklet';
  return Math.round(Number(band.widthShare) * 100);
}

function toShare(percent: number): string {
  'worklet';
  return (percent / 100).toFixed(2);
}

export function listBandIds(params: CurtainParams): BandId[] {
  const indexes = params.verticalBands.map((_band, index) => index);
  return params.horizontalBand ? [...indexes, 'horizontal'] : indexes;
}

/** Returns the fabric that a band shows, which may be the main fabric. */
export function getBandProductId(
  params: CurtainParams,
  bandId: BandId,
): string | null | undefined {
  const band =
    bandId === 'horizontal'
      ? params.horizontalBand
      : params.verticalBands[bandId];
  return band?.productId ?? params.main.productId;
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

/** Returns the width shares that `resizeVerticalBand` can give a band. */
export function getBandWidthRange(
  { verticalBands }: CurtainParams,
  bandIndex: number,
): Range {
  const neighbor = verticalBands[bandIndex + 1] ?? verticalBands[bandIndex - 1];
  const pairPercent = toPercent(verticalBands[bandIndex]) + toPercent(neighbor);
  return {
    minimum: MIN_BAND_PERCENT / 100,
    maximum: (pairPercent - MIN_BAND_PERCENT) / 100,
  };
}

export function getBandHeightRange(layer: CurtainLayer): Range {
  'worklet';
  return {
    minimum: MIN_BAND_HEIGHT_M,
    maximum: MAX_BAND_HEIGHT_SHARE * Number(layer.heightM),
  };
}

function toBandHeight(layer: CurtainLayer, heightM: number): string {
  'worklet';
  const { minimum, maximum } = getBandHeightRange(layer);
  return clamp(heightM, minimum, maximum).toFixed(2);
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

export function setHorizontalBand(
  layer: CurtainLayer,
  edge: BandEdge,
  productId: BandProductId,
): CurtainLayer {
  const heightM = toBandHeight(
    layer,
    DEFAULT_BAND_HEIGHT_SHARE * Number(layer.heightM),
  );
  return setCurtainParams(layer, {
    horizontalBand: { productId, edge, heightM },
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
