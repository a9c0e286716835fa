import { v4 as createUuid } from 'uuid';
import {
  calculateDistance,
  interpolatePoints,
  isValidQuad,
  mapQuad,
  type Quad,
} from '../geometry';
import { moveLayerCorners } from '../layers';
import type { CurtainLayer, Layer, PhotoPoint } from '../records';
import { setCurtainParams, setRail } from './style';

export const BAY_SIDES = ['left', 'right'] as const;
export type BaySide = (typeof BAY_SIDES)[number];

/** A side's starting width, as a share of the centre's width in the photo. */
const SIDE_WIDTH_SHARE = 0.35;
/** In fractions of the photo. */
const MIN_SIDE_WIDTH = 0.06;
/** A side comes toward the camera, so its outer edge is longer at each end by this share. */
const OUTER_EDGE_EXTENSION = 0.07;
/** In fractions of the photo. Snapped corners differ only by rounding. */
const SAME_POINT_DISTANCE = 1e-6;
/** For each corner, the index of the corner of the next curtain that meets it. */
const OPPOSITE_CORNER_INDEXES = [1, 0, 3, 2];

function isSamePoint(first: PhotoPoint, second: PhotoPoint): boolean {
  'worklet';
  return calculateDistance(first, second) < SAME_POINT_DISTANCE;
}

function sharesCorner(
  neighbor: Layer,
  layer: Layer,
  cornerIndex: number,
): boolean {
  'worklet';
  return (
    layer.kind === 'curtain' &&
    neighbor.kind === 'curtain' &&
    isSamePoint(
      layer.corners[cornerIndex],
      neighbor.corners[OPPOSITE_CORNER_INDEXES[cornerIndex]],
    )
  );
}

function getSideEdge({ corners }: Layer, side: BaySide): PhotoPoint[] {
  return side === 'left' ? [corners[0], corners[3]] : [corners[1], corners[2]];
}

/** Returns a curtain in the same style that shares one side edge of `layer` and stacks away from it. */
export function createBaySide(
  layer: CurtainLayer,
  side: BaySide,
  name: string,
): CurtainLayer {
  const [top, bottom] = getSideEdge(layer, side);
  const width = Math.max(
    SIDE_WIDTH_SHARE * calculateDistance(layer.corners[0], layer.corners[1]),
    MIN_SIDE_WIDTH,
  );
  const offsetX = side === 'left' ? -width : width;
  const [outerTop, outerBottom] = [
    -OUTER_EDGE_EXTENSION,
    1 + OUTER_EDGE_EXTENSION,
  ].map(fraction => {
    const { x, y } = interpolatePoints(top, bottom, fraction);
    return { x: x + offsetX, y };
  });
  const corners: Quad =
    side === 'left'
      ? [outerTop, top, bottom, outerBottom]
      : [top, outerTop, outerBottom, bottom];

  return setCurtainParams(
    {
      ...setRail(layer, 'track'),
      id: createUuid(),
      name,
      corners,
      points: [...corners],
      isWidthMeasured: false,
    },
    { arrangement: side, isIrregular: false, archRiseShare: 0 },
  );
}

/** False when another curtain already meets that edge, or the edge is too slanted for a side. */
export function canAddBaySide(
  layer: CurtainLayer,
  side: BaySide,
  layers: readonly Layer[],
): boolean {
  const topCornerIndex = side === 'left' ? 0 : 1;
  const hasNeighbor = layers.some(other =>
    sharesCorner(other, layer, topCornerIndex),
  );
  return (
    !hasNeighbor && isValidQuad(createBaySide(layer, side, layer.name).corners)
  );
}

/** Returns the curtains that share a corner with `layer`. */
export function listBayNeighbors(
  layer: CurtainLayer,
  layers: readonly Layer[],
): Layer[] {
  return layers.filter(other =>
    layer.corners.some((_corner, index) => sharesCorner(other, layer, index)),
  );
}

/** Returns the corners of other curtains, except the shared ones, which move with `layer`'s. */
export function listBaySnapPoints(
  layer: CurtainLayer,
  layers: readonly Layer[],
): PhotoPoint[] {
  return layers
    .flatMap(other => (other.kind === 'curtain' ? other.corners : []))
    .filter(point => !layer.corners.some(corner => isSamePoint(corner, point)));
}

/**
 * Keeps `neighbor` joined to a curtain that changed from `before` to `after` by moving one corner.
 * Moving the whole curtain takes it out of the bay, and a locked neighbour stays where it is.
 */
export function moveSharedCorner(
  neighbor: Layer,
  before: Layer,
  after: Layer,
): Layer {
  'worklet';
  const movedIndexes = [0, 1, 2, 3].filter(
    index => !isSamePoint(before.corners[index], after.corners[index]),
  );
  const [movedIndex] = movedIndexes;
  if (
    neighbor.isLocked ||
    movedIndexes.length !== 1 ||
    !sharesCorner(neighbor, before, movedIndex)
  ) {
    return neighbor;
  }
  const corners = mapQuad(neighbor.corners, (corner, index) =>
    index === OPPOSITE_CORNER_INDEXES[movedIndex]
      ? after.corners[movedIndex]
      : corner,
  );
  return moveLayerCorners(neighbor, corners) ?? neighbor;
}
