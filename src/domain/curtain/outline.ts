import {
  calculateBounds,
  calculateDistance,
  calculateProjectiveDepth,
  createHomography,
  createRectangleQuad,
  invertHomography,
  isValidPolygon,
  isValidQuad,
  mapQuad,
  projectPoint,
  type Homography,
  type Point,
} from '../geometry';
import type { CurtainLayer, PhotoPoint } from '../records';
import { MAX_OUTLINE_POINT_COUNT } from './profile';
import { setCurtainParams, setRail } from './style';

export const WINDOW_SHAPES = [
  'rectangle',
  'arch',
  'gable',
  'slopeUp',
  'slopeDown',
  'triangle',
] as const;
export type WindowShape = (typeof WINDOW_SHAPES)[number];

export const MAX_ARCH_RISE_SHARE = 0.6;

/** Where a sloping top meets a side, as a share of the drop. */
const EAVES_SHARE = 0.3;
/** In fractions of the photo. */
const SHAPE_MATCH_TOLERANCE = 1e-4;
/** Below this homogeneous depth a point is too near the plane's horizon to map. */
const MIN_PROJECTIVE_DEPTH = 0.05;

/** Each shape's top edge on the unit square, from left to right. */
const TOP_EDGES: Record<WindowShape, [x: number, y: number][]> = {
  rectangle: [
    [0, 0],
    [1, 0],
  ],
  arch: [
    [0, 0],
    [1, 0],
  ],
  gable: [
    [0, EAVES_SHARE],
    [0.5, 0],
    [1, EAVES_SHARE],
  ],
  slopeUp: [
    [0, EAVES_SHARE],
    [1, 0],
  ],
  slopeDown: [
    [0, 0],
    [1, EAVES_SHARE],
  ],
  triangle: [[0.5, 0]],
};

function createShapeOutline(
  { corners }: CurtainLayer,
  shape: WindowShape,
): PhotoPoint[] {
  const planeToPhoto = createHomography(corners);
  const topEdge = TOP_EDGES[shape].map(([x, y]) =>
    projectPoint(planeToPhoto, { x, y }),
  );
  return [...topEdge, corners[2], corners[3]];
}

/** Replaces the outline. An arch starts as a semicircle, and a shaped top starts on a track. */
export function setWindowShape(
  layer: CurtainLayer,
  shape: WindowShape,
): CurtainLayer {
  const isIrregular = shape !== 'rectangle';
  const railedLayer = isIrregular ? setRail(layer, 'track') : layer;
  const semicircleRiseShare = Math.min(
    Number(layer.widthM) / 2 / Number(layer.heightM),
    MAX_ARCH_RISE_SHARE,
  );
  return setCurtainParams(
    { ...railedLayer, points: createShapeOutline(layer, shape) },
    {
      isIrregular,
      archRiseShare: shape === 'arch' ? semicircleRiseShare : 0,
    },
  );
}

/** Returns undefined once the points have been edited. */
export function findWindowShape(layer: CurtainLayer): WindowShape | undefined {
  const isArched = layer.params.archRiseShare > 0;
  return WINDOW_SHAPES.find(shape => {
    const outline = createShapeOutline(layer, shape);
    return (
      isArched === (shape === 'arch') &&
      layer.params.isIrregular === (shape !== 'rectangle') &&
      outline.length === layer.points.length &&
      outline.every(
        (point, index) =>
          calculateDistance(point, layer.points[index]) < SHAPE_MATCH_TOLERANCE,
      )
    );
  });
}

function canProject(matrix: Homography, points: readonly Point[]): boolean {
  'worklet';
  return points.every(
    point => calculateProjectiveDepth(matrix, point) > MIN_PROJECTIVE_DEPTH,
  );
}

/**
 * Sets the outline, and moves the corners within their plane to enclose it, so that the layer's
 * sizes stay its full width and longest drop. Returns null when `points` cannot be an outline.
 */
export function setCurtainOutline(
  layer: CurtainLayer,
  points: PhotoPoint[],
): CurtainLayer | null {
  'worklet';
  const planeToPhoto = createHomography(layer.corners);
  const photoToPlane = invertHomography(planeToPhoto);
  if (
    points.length > MAX_OUTLINE_POINT_COUNT ||
    !isValidPolygon(points) ||
    !canProject(photoToPlane, points)
  ) {
    return null;
  }

  const bounds = createRectangleQuad(
    calculateBounds(points.map(point => projectPoint(photoToPlane, point))),
  );
  const corners = mapQuad(bounds, corner => projectPoint(planeToPhoto, corner));
  if (!canProject(planeToPhoto, bounds) || !isValidQuad(corners)) {
    return null;
  }
  return setCurtainParams({ ...layer, corners, points }, { isIrregular: true });
}
