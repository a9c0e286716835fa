import {
  addPoints,
  calculateProjectiveDepth,
  createHomography,
  invertHomography,
  isValidQuad,
  mapQuad,
  multiplyHomographies,
  projectPoint,
  subtractPoints,
  type Point,
  type Quad,
} from '../geometry';
import type { Layer, PhotoPoint } from '../records';
import { calculateExtendedOutline, hasExtendedOutline } from './outlineExtent';

/** One drag brings a point no nearer than this share of its distance from the camera. */
const MIN_SLIDE_DEPTH_RATIO = 0.3;

export function getCutouts(layer: Layer): PhotoPoint[][] {
  'worklet';
  return 'cutouts' in layer.params ? layer.params.cutouts : [];
}

function mapLayerPoints<L extends Layer>(
  layer: L,
  transform: (point: PhotoPoint) => PhotoPoint,
): L {
  'worklet';
  const cutouts = getCutouts(layer).map(cutout => cutout.map(transform));
  return {
    ...layer,
    corners: mapQuad(layer.corners, transform),
    points: layer.points.map(transform),
    params: cutouts.length > 0 ? { ...layer.params, cutouts } : layer.params,
  };
}

/** Moves the corners, outline and cut-outs by `offset`, in fractions of the photo. */
export function translateLayer<L extends Layer>(layer: L, offset: Point): L {
  'worklet';
  return mapLayerPoints(layer, point => addPoints(point, offset));
}

function reprojectLayer<L extends Layer>(layer: L, corners: Quad): L | null {
  'worklet';
  const oldToNew = multiplyHomographies(
    createHomography(corners),
    invertHomography(createHomography(layer.corners)),
  );
  const crossesHorizon = [layer.points, ...getCutouts(layer)].some(polygon =>
    polygon.some(point => calculateProjectiveDepth(oldToNew, point) <= 0),
  );
  if (crossesHorizon) {
    return null;
  }
  return mapLayerPoints(layer, point => {
    // A point on a corner takes the new corner exactly, so rounding never separates the two.
    const cornerIndex = layer.corners.findIndex(
      ({ x, y }) => x === point.x && y === point.y,
    );
    return cornerIndex >= 0
      ? corners[cornerIndex]
      : projectPoint(oldToNew, point);
  });
}

/**
 * Sets the corners. The outline and cut-outs keep their positions on the plane, except that an extended
 * outline still reaches the photo's edges. Returns null when `corners` are crossed or collapsed, or
 * would send an outline point beyond the horizon.
 */
export function moveLayerCorners<L extends Layer>(
  layer: L,
  corners: Quad,
): L | null {
  'worklet';
  if (!isValidQuad(corners)) {
    return null;
  }
  if (!hasExtendedOutline(layer)) {
    return reprojectLayer(layer, corners);
  }
  const movedLayer = reprojectLayer(
    { ...layer, points: layer.corners },
    corners,
  );
  const points = movedLayer && calculateExtendedOutline(movedLayer);
  return points && { ...movedLayer, points };
}

/**
 * Moves `points` along the plane of `corners`, by the distance on it from `start` to `end`. Returns
 * null when one would come too near the camera.
 */
export function slidePoints(
  points: readonly PhotoPoint[],
  corners: Quad,
  start: PhotoPoint,
  end: PhotoPoint,
): PhotoPoint[] | null {
  'worklet';
  const planeToPhoto = createHomography(corners);
  const photoToPlane = invertHomography(planeToPhoto);
  const { x, y } = subtractPoints(
    projectPoint(photoToPlane, end),
    projectPoint(photoToPlane, start),
  );
  const translation = [1, 0, x, 0, 1, y, 0, 0, 1];
  const oldToNew = multiplyHomographies(
    planeToPhoto,
    multiplyHomographies(translation, photoToPlane),
  );
  const isInRange = points.every(
    point => calculateProjectiveDepth(oldToNew, point) >= MIN_SLIDE_DEPTH_RATIO,
  );
  return isInRange ? points.map(point => projectPoint(oldToNew, point)) : null;
}

/** Moves the layer along its own plane, so it keeps its real size. Returns null to refuse the position. */
export function slideLayer<L extends Layer>(
  layer: L,
  start: PhotoPoint,
  end: PhotoPoint,
): L | null {
  'worklet';
  const corners = slidePoints(layer.corners, layer.corners, start, end);
  return corners && moveLayerCorners(layer, corners as Quad);
}

/** Returns the position on the layer's plane, in metres from its top left corner. */
export function toPlanePoint(layer: Layer, point: PhotoPoint): Point {
  'worklet';
  const { x, y } = projectPoint(
    invertHomography(createHomography(layer.corners)),
    point,
  );
  return { x: x * Number(layer.widthM), y: y * Number(layer.heightM) };
}
