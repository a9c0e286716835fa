import { clamp } from '../geometry';
import { attachSnapshots, toPlanePoint } from '../layers';
import type { PhotoPoint, ProductSnapshot, WallLayer } from '../records';
import type { WallBand } from './defaults';
import { getPlaneSize, projectPlaneFraction } from './plane';

export const MAX_BAND_COUNT = 5;

// Shares are whole thousandths, so that they sum to exactly 1 without big.js in a worklet.
const SHARE_UNITS = 1000;
const MIN_BAND_UNITS = 40;

function getUnits(band: WallBand): number {
  'worklet';
  return Math.round(Number(band.share) * SHARE_UNITS);
}

function setUnits(band: WallBand, units: number): WallBand {
  'worklet';
  return { ...band, share: String(units / SHARE_UNITS) };
}

/** Returns the position of each edge as a fraction of the wall, from 0 to 1. */
export function getBandEdges(bands: readonly WallBand[]): number[] {
  'worklet';
  const edges = [0];
  bands.forEach((band, index) => edges.push(edges[index] + Number(band.share)));
  return edges;
}

export function distributeBands(bands: readonly WallBand[]): WallBand[] {
  const getEdge = (index: number) =>
    Math.round((index * SHARE_UNITS) / bands.length);
  return bands.map((band, index) =>
    setUnits(band, getEdge(index + 1) - getEdge(index)),
  );
}

/** Appends a band and makes all bands equal. From the third band on, products alternate. */
export function addBand(bands: readonly WallBand[]): WallBand[] {
  const productId = bands[bands.length - 2]?.productId;
  return distributeBands([...bands, { productId, share: '0' }]);
}

/** The previous band, or the next one for the first band, takes the removed share. */
export function removeBand(
  bands: readonly WallBand[],
  bandIndex: number,
): WallBand[] {
  const neighborIndex = Math.max(0, bandIndex - 1);
  return bands
    .filter((_band, index) => index !== bandIndex)
    .map((band, index) =>
      index === neighborIndex
        ? setUnits(band, getUnits(band) + getUnits(bands[bandIndex]))
        : band,
    );
}

/** Returns the point at `fraction` of the way along the join that follows band `joinIndex`. */
export function getJoinPoint(
  layer: WallLayer,
  joinIndex: number,
  fraction: number,
): PhotoPoint {
  'worklet';
  const edge = getBandEdges(layer.params.bands)[joinIndex + 1];
  return projectPlaneFraction(
    layer,
    layer.params.bandDirection === 'vertical'
      ? { x: edge, y: fraction }
      : { x: fraction, y: edge },
  );
}

/** Moves the join that follows band `joinIndex` to `point`. Only its two bands change. */
export function moveJoin(
  layer: WallLayer,
  joinIndex: number,
  point: PhotoPoint,
): WallLayer {
  'worklet';
  const bands = [...layer.params.bands];
  const { width, height } = getPlaneSize(layer);
  const { x, y } = toPlanePoint(layer, point);
  const edge =
    layer.params.bandDirection === 'vertical' ? x / width : y / height;
  if (Number.isNaN(edge)) {
    return layer;
  }
  const pairUnits = getUnits(bands[joinIndex]) + getUnits(bands[joinIndex + 1]);
  const firstUnits = clamp(
    Math.round((edge - getBandEdges(bands)[joinIndex]) * SHARE_UNITS),
    MIN_BAND_UNITS,
    pairUnits - MIN_BAND_UNITS,
  );
  bands[joinIndex] = setUnits(bands[joinIndex], firstUnits);
  bands[joinIndex + 1] = setUnits(bands[joinIndex + 1], pairUnits - firstUnits);
  return { ...layer, params: { ...layer.params, bands } };
}

export function setBandProduct(
  layer: WallLayer,
  bandIndex: number,
  product: ProductSnapshot,
): WallLayer {
  const bands = layer.params.bands.map((band, index) =>
    index === bandIndex ? { ...band, productId: product.productId } : band,
  );
  return attachSnapshots({ ...layer, params: { ...layer.params, bands } }, [
    product,
  ]);
}
