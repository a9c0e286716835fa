import {
  calculateArcLengths,
  interpolatePiecewise,
  mix,
  smoothstep,
} from '../math/scalar';
import { getRowValues, type Mesh } from '../mesh/mesh';
import { COLUMNS_PER_FOLD, type Panel } from './panel';

/** Arc length alone shears a print where folds merge, so crests move toward where they are sewn. */
const CREST_ANCHOR_WEIGHT = 0.45;
const FULL_ANCHOR_FULLNESS = 2.2;

/** Returns metres of flat fabric from the outer edge, for each column of a row. */
export function calculateAcrossCoordinates(
  { foldCount, flatWidthM, heading }: Panel,
  mesh: Mesh,
  row: number,
): number[] {
  const arcLengthsM = calculateArcLengths(
    getRowValues(mesh, 'x', row),
    getRowValues(mesh, 'z', row),
  );
  const rowLengthM = arcLengthsM[mesh.columnCount - 1];

  const crestFolds = Array.from(
    { length: foldCount },
    (_, index) => index + 0.5,
  );
  const anchorFolds = [0, ...crestFolds, foldCount];
  const anchorLengthsM = anchorFolds.map(
    fold => arcLengthsM[fold * COLUMNS_PER_FOLD],
  );
  const sewnShares = anchorFolds.map(fold => fold / foldCount);
  const fullness = flatWidthM / (foldCount * heading.closedPitchM);
  const anchorWeight =
    CREST_ANCHOR_WEIGHT * smoothstep(1, FULL_ANCHOR_FULLNESS, fullness);

  return arcLengthsM.map(lengthM => {
    const sewnShare = interpolatePiecewise(anchorLengthsM, sewnShares, lengthM);
    return flatWidthM * mix(lengthM / rowLengthM, sewnShare, anchorWeight);
  });
}
