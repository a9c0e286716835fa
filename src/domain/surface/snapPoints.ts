import { isHorizontalSurface } from '../layers';
import type { Layer, PhotoPoint } from '../records';

/** Walls meet walls, and floors meet floors. A skirting board or a cornice separates the two. */
export function listSurfaceSnapPoints(
  layer: Layer,
  otherLayers: readonly Layer[],
): PhotoPoint[] {
  return otherLayers
    .filter(({ kind }) => kind !== 'curtain' && kind !== 'furniture')
    .filter(other => isHorizontalSurface(other) === isHorizontalSurface(layer))
    .flatMap(other => other.corners);
}
