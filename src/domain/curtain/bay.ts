import { v4 as createUuid } from 'uuid';
import {
  calculateDistance,
  interpolatePoints,
  isValidQuad,
  type Quad,
} from '../geometry';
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
/** In fractions of the photo. */
const SHARED_CORNER_DISTANCE = 0.01;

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
  const [top] = getSideEdge(layer, side);
  const oppositeSide = side === 'left' ? 'right' : 'left';
  const hasNeighbor = layers.some(
    other =>
      other.kind === 'curtain' &&
      calculateDistance(getSideEdge(other, oppositeSide)[0], top) <
        SHARED_CORNER_DISTANCE,
  );
  return (
    !hasNeighbor && isValidQuad(createBaySide(layer, side, layer.name).corners)
  );
}
