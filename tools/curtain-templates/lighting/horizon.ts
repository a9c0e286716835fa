/** Folds are nearly extrusions, so their occlusion is a two-dimensional problem. */
import type { Mesh } from '../mesh/mesh';
import type { AngleInterval } from './environment';

/** Distances in vertices. They reach about two folds. */
const SCAN_OFFSETS = [
  1, 2, 4, 6, 8, 11, 14, 17, 20, 24, 28, 32, 36, 41, 54, 68,
];

/** Scans along a row for 'x', and along a column for 'y'. */
type ScanAxis = 'x' | 'y';

/** The elevation of the highest occluder on one side; above π/2 under an overhang. */
function findHorizonRad(
  mesh: Mesh,
  index: number,
  axis: ScanAxis,
  direction: 1 | -1,
): number {
  const { columnCount, rowCount, z } = mesh;
  const isAlongRow = axis === 'x';
  const positions = isAlongRow ? mesh.x : mesh.y;
  const stride = isAlongRow ? 1 : columnCount;
  const lineLength = isAlongRow ? columnCount : rowCount;
  const lineIndex = Math.floor(index / stride) % lineLength;
  const maxOffset = direction > 0 ? lineLength - 1 - lineIndex : lineIndex;

  let horizonRun = 1;
  let horizonRise = 0;
  for (const offset of SCAN_OFFSETS) {
    if (offset > maxOffset) {
      break;
    }
    const occluderIndex = index + direction * offset * stride;
    const run = direction * (positions[occluderIndex] - positions[index]);
    const rise = z[occluderIndex] - z[index];
    if (rise > 0 && rise * horizonRun > run * horizonRise) {
      horizonRun = run;
      horizonRise = rise;
    }
  }
  return Math.atan2(horizonRise, horizonRun);
}

/** The angles from which light reaches a vertex. The interval is reversed if there are none. */
export function findVisibleInterval(
  mesh: Mesh,
  index: number,
  axis: ScanAxis,
): AngleInterval {
  return {
    startRad: findHorizonRad(mesh, index, axis, -1) - Math.PI / 2,
    endRad: Math.PI / 2 - findHorizonRad(mesh, index, axis, 1),
  };
}
