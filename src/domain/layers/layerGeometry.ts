import {
  addPoints,
  calculateProjectiveDepth,
  createHomography,
  invertHomography,
  isValidQuad,
  mapQuad,
  multiplyHomographies,
  projectPoint,
  type Point,
  type Quad,
} from '../geometry';
import type { Layer, PhotoPoint } from '../records';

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

/**
 * Sets the corners. The outline and cut-outs keep their positions on the plane. Returns null when
 * `corners` are crossed or collapsed, or would send an outline point beyond the horizon.
 */
export function moveLayerCorners<L extends Layer>(
  layer: L,
  corners: Quad,
): L | null {
  'worklet';
  if (!isValidQuad(corners)) {
    return null;
  }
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

/** Returns the position on the layer's plane, in metres from its top left corner. */
export function toPlanePoint(layer: Layer, point: PhotoPoint): Point {
  'worklet';
  const { x, y } = projectPoint(
    invertHomography(createHomography(layer.corners)),
    point,
  );
  return { x: x * Number(layer.widthM), y: y * Number(layer.heightM) };
}
