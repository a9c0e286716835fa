/** A horizontally periodic run of folds, from which the renderer crops hanging panels. */
import {
  CUT_FOLDS,
  CUT_PERIOD_FOLD_COUNT,
  MARGIN_FOLD_COUNT,
} from '../../../src/assets/curtain-templates/constants';
import { interpolatePiecewise, mix, smoothstep } from '../math/scalar';
import { createMesh, getRowValues, getVertex, type Mesh } from '../mesh/mesh';
import { COLUMNS_PER_FOLD, COLUMNS_PER_KNOT, type Heading } from './panel';
import { buildPanelMesh } from './panelMesh';

export const PERIOD_FOLD_COUNT = 2 * CUT_PERIOD_FOLD_COUNT;
/** Without a sheared projection, folds look symmetrical and soft. */
export const STRIP_SHEAR = 0.17;
const BLEND_FOLD_COUNT = 3;
/** One fold more than the strip reads, because a panel's last fold is a free edge. */
const SOURCE_FOLD_COUNT =
  MARGIN_FOLD_COUNT + PERIOD_FOLD_COUNT + BLEND_FOLD_COUNT + 1;
const PERIOD_CUT_FOLDS = [
  ...CUT_FOLDS,
  ...CUT_FOLDS.map(fold => fold + CUT_PERIOD_FOLD_COUNT),
];

interface Strip {
  heading: Heading;
  /** The span of one fold. */
  pitchM: number;
  /** The flat fabric width of one fold. */
  flatPitchM: number;
  seed: number;
}

/** Cross-fades the first folds of the period from the folds one period later. */
function tilePanelMesh(source: Mesh, { pitchM, flatPitchM }: Strip): Mesh {
  const periodColumnCount = PERIOD_FOLD_COUNT * COLUMNS_PER_FOLD;
  const marginColumnCount = MARGIN_FOLD_COUNT * COLUMNS_PER_FOLD;
  const columnCount = periodColumnCount + 2 * marginColumnCount + 1;
  const periodM = PERIOD_FOLD_COUNT * pitchM;
  const flatPeriodM = PERIOD_FOLD_COUNT * flatPitchM;

  return createMesh(columnCount, source.rowCount, (column, row) => {
    const tileIndex = Math.floor(
      (column - marginColumnCount) / periodColumnCount,
    );
    const sourceColumn = column - tileIndex * periodColumnCount;
    const foldPosition = (sourceColumn - marginColumnCount) / COLUMNS_PER_FOLD;
    const vertex = getVertex(source, sourceColumn, row);
    if (foldPosition < BLEND_FOLD_COUNT) {
      const later = getVertex(source, sourceColumn + periodColumnCount, row);
      const weight = smoothstep(0, BLEND_FOLD_COUNT, foldPosition);
      vertex.x = mix(later.x - periodM, vertex.x, weight);
      vertex.y = mix(later.y, vertex.y, weight);
      vertex.z = mix(later.z, vertex.z, weight);
      vertex.across = mix(later.across - flatPeriodM, vertex.across, weight);
      vertex.down = mix(later.down, vertex.down, weight);
    }
    vertex.x += tileIndex * periodM;
    vertex.across += tileIndex * flatPeriodM;
    return vertex;
  });
}

/** Extends the values of one period to the periods before and after it. */
function repeatPeriod(values: number[], period: number): number[] {
  return [-period, 0, period].flatMap(offset =>
    values.map(value => value + offset),
  );
}

/** The visible boundary between two folds: their valley, or the edge of a flank that hides it. */
function findFoldBoundary(
  projectedXM: Float64Array,
  valleyColumn: number,
): number {
  const leftFlank = projectedXM.subarray(
    valleyColumn - COLUMNS_PER_KNOT,
    valleyColumn + 1,
  );
  const rightFlank = projectedXM.subarray(
    valleyColumn,
    valleyColumn + COLUMNS_PER_KNOT + 1,
  );
  return (
    Math.max(...leftFlank) + Math.min(...rightFlank) - projectedXM[valleyColumn]
  );
}

/** Warps a row so that each cut valley has the same x and across coordinate in every row. */
function alignCutValleys(
  mesh: Mesh,
  row: number,
  { pitchM, flatPitchM }: Strip,
): void {
  const x = getRowValues(mesh, 'x', row);
  const z = getRowValues(mesh, 'z', row);
  const across = getRowValues(mesh, 'across', row);
  const projectedXM = x.map((value, column) => value + STRIP_SHEAR * z[column]);

  const cutColumns = PERIOD_CUT_FOLDS.map(
    fold => (fold + MARGIN_FOLD_COUNT) * COLUMNS_PER_FOLD,
  );
  const actualXM = repeatPeriod(
    cutColumns.map(column => findFoldBoundary(projectedXM, column)),
    PERIOD_FOLD_COUNT * pitchM,
  );
  const actualAcrossM = repeatPeriod(
    cutColumns.map(column => across[column]),
    PERIOD_FOLD_COUNT * flatPitchM,
  );
  const folds = repeatPeriod(PERIOD_CUT_FOLDS, PERIOD_FOLD_COUNT);
  const targetXM = folds.map(fold => fold * pitchM);
  const targetAcrossM = folds.map(
    fold => (fold + MARGIN_FOLD_COUNT) * flatPitchM,
  );

  for (let column = 0; column < mesh.columnCount; column++) {
    x[column] =
      interpolatePiecewise(actualXM, targetXM, projectedXM[column]) -
      STRIP_SHEAR * z[column];
    across[column] = interpolatePiecewise(
      actualAcrossM,
      targetAcrossM,
      across[column],
    );
  }
}

/** The period starts at x = 0, where the across coordinate is the margin's flat width. */
export function buildStripMesh(strip: Strip, rowHeightsM: number[]): Mesh {
  const spanM = SOURCE_FOLD_COUNT * strip.pitchM;
  const source = buildPanelMesh(
    {
      heading: strip.heading,
      foldCount: SOURCE_FOLD_COUNT,
      spanM,
      flatWidthM: SOURCE_FOLD_COUNT * strip.flatPitchM,
      seed: strip.seed,
    },
    rowHeightsM.map(y => ({ y, widthM: spanM, compression: 0, depthScale: 1 })),
  );
  const mesh = tilePanelMesh(source, strip);
  for (let row = 0; row < mesh.rowCount; row++) {
    alignCutValleys(mesh, row, strip);
  }
  return mesh;
}
