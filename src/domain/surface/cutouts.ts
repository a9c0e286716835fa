import { createRectangleQuad, isValidPolygon } from '../geometry';
import { slidePoints } from '../layers';
import type { PhotoPoint, SurfaceLayer } from '../records';
import { projectPlaneFraction } from './plane';

export const MAX_CUTOUT_COUNT = 16;
export const MAX_POLYGON_POINT_COUNT = 32;

/** In fractions of the plane. Successive cut-outs start at different positions, so none hides another. */
const NEW_CUTOUT = { y: 0.22, width: 0.26, height: 0.5 };
const NEW_CUTOUT_LEFT_EDGES = [0.37, 0.06, 0.68];

function setCutouts<L extends SurfaceLayer>(
  layer: L,
  cutouts: PhotoPoint[][],
): L {
  'worklet';
  return { ...layer, params: { ...layer.params, cutouts } };
}

/** Appends a window-shaped cut-out that follows the plane's perspective. */
export function addCutout<L extends SurfaceLayer>(layer: L): L {
  const { cutouts } = layer.params;
  if (cutouts.length >= MAX_CUTOUT_COUNT) {
    return layer;
  }
  const x =
    NEW_CUTOUT_LEFT_EDGES[cutouts.length % NEW_CUTOUT_LEFT_EDGES.length];
  const cutout = createRectangleQuad({ ...NEW_CUTOUT, x }).map(corner =>
    projectPlaneFraction(layer, corner),
  );
  return setCutouts(layer, [...cutouts, cutout]);
}

export function replaceCutout<L extends SurfaceLayer>(
  layer: L,
  cutoutIndex: number,
  polygon: PhotoPoint[],
): L {
  'worklet';
  return setCutouts(
    layer,
    layer.params.cutouts.map((cutout, index) =>
      index === cutoutIndex ? polygon : cutout,
    ),
  );
}

/** Moves a cut-out along the layer's plane. Returns null to refuse the position. */
export function slideCutout<L extends SurfaceLayer>(
  layer: L,
  cutoutIndex: number,
  start: PhotoPoint,
  end: PhotoPoint,
): L | null {
  'worklet';
  const cutout = layer.params.cutouts[cutoutIndex];
  const polygon = slidePoints(cutout, layer.corners, start, end);
  return polygon && isValidPolygon(polygon)
    ? replaceCutout(layer, cutoutIndex, polygon)
    : null;
}

export function removeCutout<L extends SurfaceLayer>(
  layer: L,
  cutoutIndex: number,
): L {
  return setCutouts(
    layer,
    layer.params.cutouts.filter((_cutout, index) => index !== cutoutIndex),
  );
}
