/** A panel that sweeps from its heading to a tie at its outer edge, and hangs below it. */
import { TIED_DROP_M } from '../../../src/assets/curtain-templates/constants';
import { clamp } from '../../../src/domain/geometry/point';
import { createNoise } from '../math/noise';
import {
  calculateArcLengths,
  calculateDecay,
  calculateGaussian,
  mix,
  smoothstep,
} from '../math/scalar';
import { createMesh, getVertex, type Mesh, type Vertex } from '../mesh/mesh';
import { COLUMNS_PER_FOLD, type Panel, type PanelRow } from './panel';
import { buildPanelMesh, listRowHeights } from './panelMesh';

export const TIE_Y_M = 1.55;
/** The tie holds the cloth this far from the outer edge. */
export const TIE_INSET_M = 0.02;
const TIE_INSET_FADE_M = 0.2;
const MAX_ROW_STEP_M = 0.014;

// The leading edge is a blend of a taut curve and a slack one, which turns sharply into the tie.
const SWEEP_START_M = 0.08;
const TAUT_EXPONENT = 1.5;
const SLACK_EXPONENT = 3.2;
const SLACK_TURN_EXPONENT = 0.62;
const SLACK_SHARE = 0.45;

const RELEASE_START_M = 0.03;
const RELEASE_LENGTH_M = 0.16;
/** The width that the cloth regains below the tie, per metre of flat width. */
const RELEASE_WIDTH_SHARE = 0.032;
const RELEASED_COMPRESSION = 0.9;
/** Metres of width per metre below the tie. */
const SKIRT_FLARE = 0.085;

const TIE_FLATTENING = { share: 0.42, widthM: 0.13 };
/** Folds lose this share of their depth by the hem, as they turn sideways and overlap. */
const HEM_FLATTENING_SHARE = 0.4;
/** The cloth forms a round bundle at the tie. */
const BUNDLE = { depthM: 0.045, widthM: 0.22, recessShare: 0.4 };
/** The tie is lower at the leading edge than at its hook. */
const TILT = { dropM: 0.1, widthM: 0.4 };
/** Slack folds hang over the tie. */
const SAG = { dropM: 0.075, fadeM: 0.14 };
/** Cloth buckles within about this distance of the tie. */
const BUCKLE_WIDTH_M = 0.42;
const TIE_SHADOWS = [
  { strength: 0.55, offsetM: 0.012, widthM: 0.05 },
  { strength: 0.18, offsetM: 0.06, widthM: 0.12 },
];

// A swept column is longer than a vertical one: that moves the print and raises the hem.
const PRINT_SHIFT_SHARE = 0.7;
/** Just within the largest offset that the cloth map encodes. */
const MAX_PRINT_SHIFT_M = 0.76;
const HEM_LIFT_SHARE = 0.35;
const MAX_HEM_LIFT_M = 0.17;
const HEM_LIFT_EXPONENT = 1.3;

// Sampled by y.
const sampleEdgeOffsetM = createNoise('leading edge', {
  amplitude: 0.008,
  xFrequency: 2.5,
});
// Sampled by fold position and y.
const sampleSag = createNoise('sag', {
  amplitude: 0.8,
  xFrequency: 1.1,
  yFrequency: 3.5,
  skew: 0.7,
});
const sampleBuckleDepthM = createNoise('buckle depth', {
  amplitude: 0.016,
  xFrequency: 1.3,
  yFrequency: 9,
  skew: 1.7,
});
const sampleBuckleShiftM = createNoise('buckle shift', {
  amplitude: 0.009,
  xFrequency: 0.8,
  yFrequency: 8,
  skew: 0.9,
});
const sampleHemOffsetM = createNoise('hem', {
  amplitude: 0.009,
  xFrequency: 0.7,
});

export interface TiedPanel extends Panel {
  /** The width of the cloth inside the tie. */
  tieWidthM: number;
}

type RowOutline = Pick<PanelRow, 'widthM' | 'compression'>;

function calculateSweepOutline(panel: TiedPanel, y: number): RowOutline {
  const progress = Math.max(y - SWEEP_START_M, 0) / (TIE_Y_M - SWEEP_START_M);
  const compression = mix(
    progress ** TAUT_EXPONENT,
    1 - (1 - progress ** SLACK_EXPONENT) ** SLACK_TURN_EXPONENT,
    SLACK_SHARE,
  );
  const edgeOffsetM =
    Math.sin(Math.PI * progress) * sampleEdgeOffsetM(panel.seed, y);
  return {
    widthM: mix(panel.spanM, panel.tieWidthM, compression) + edgeOffsetM,
    compression,
  };
}

function calculateSkirtOutline(panel: TiedPanel, y: number): RowOutline {
  const belowTieM = y - TIE_Y_M;
  const release =
    1 - calculateDecay(belowTieM - RELEASE_START_M, RELEASE_LENGTH_M);
  const releasedWidthM = release * RELEASE_WIDTH_SHARE * panel.flatWidthM;
  return {
    widthM: panel.tieWidthM + releasedWidthM + SKIRT_FLARE * belowTieM,
    compression: mix(1, RELEASED_COMPRESSION, release),
  };
}

function createTiedRow(panel: TiedPanel, y: number): PanelRow {
  const outline =
    y < TIE_Y_M
      ? calculateSweepOutline(panel, y)
      : calculateSkirtOutline(panel, y);
  const tieFlattening =
    TIE_FLATTENING.share *
    calculateGaussian(y - TIE_Y_M, TIE_FLATTENING.widthM);
  const hemFlattening = HEM_FLATTENING_SHARE * smoothstep(0, TIED_DROP_M, y);
  return {
    y,
    ...outline,
    depthScale: (1 - tieFlattening) * (1 - hemFlattening),
  };
}

function calculateTieExposure(belowTieM: number): number {
  let exposure = 1;
  for (const { strength, offsetM, widthM } of TIE_SHADOWS) {
    exposure -= strength * calculateGaussian(belowTieM - offsetM, widthM);
  }
  return exposure;
}

/** Bundles, tilts, buckles and shades the cloth around the tie. */
function deformAroundTie(
  vertex: Vertex,
  row: PanelRow,
  foldPosition: number,
  seed: number,
): Vertex {
  const belowTieM = row.y - TIE_Y_M;
  const widthShare = clamp(vertex.x / row.widthM, 0, 1);

  const insetM =
    TIE_INSET_M * calculateDecay(Math.abs(belowTieM), TIE_INSET_FADE_M);
  const roundness = Math.sqrt(1 - (2 * widthShare - 1) ** 2);
  const bundleM =
    BUNDLE.depthM *
    (roundness - BUNDLE.recessShare) *
    calculateGaussian(belowTieM, BUNDLE.widthM);
  const tiltM =
    TILT.dropM * (widthShare - 0.5) * calculateGaussian(belowTieM, TILT.widthM);
  const sagWeight =
    widthShare * row.compression * smoothstep(0, SAG.fadeM, -belowTieM);
  const sagM =
    SAG.dropM * sagWeight * (1 + sampleSag(seed, foldPosition, row.y));
  const buckleWeight = calculateGaussian(belowTieM, BUCKLE_WIDTH_M);
  return {
    ...vertex,
    x:
      vertex.x +
      insetM +
      buckleWeight * sampleBuckleShiftM(seed, foldPosition, row.y),
    y: vertex.y + tiltM + sagM,
    z:
      vertex.z +
      bundleM +
      buckleWeight * sampleBuckleDepthM(seed, foldPosition, row.y),
    exposure: calculateTieExposure(belowTieM),
  };
}

/** For each row, how much longer the column is than a vertical one, down to at most the tie. */
function calculateExcessLengths(
  mesh: Mesh,
  rows: PanelRow[],
  column: number,
): number[] {
  const tieRow = rows.findLastIndex(({ y }) => y < TIE_Y_M);
  const positionsM = rows.map(
    (_, row) => mesh.x[Math.min(row, tieRow) * mesh.columnCount + column],
  );
  const heightsM = rows.map(({ y }) => y);
  return calculateArcLengths(positionsM, heightsM).map(
    (lengthM, row) => lengthM - heightsM[row],
  );
}

/** Approaches ±`limit` smoothly, and leaves small values unchanged. */
function clampSmoothly(value: number, limit: number): number {
  return limit * Math.tanh(value / limit);
}

export function buildTiedPanelMesh(panel: TiedPanel): Mesh {
  const { seed } = panel;
  const rows = listRowHeights(TIED_DROP_M, MAX_ROW_STEP_M).map(y =>
    createTiedRow(panel, y),
  );
  const swept = buildPanelMesh(panel, rows);
  const excessLengthsM = Array.from(
    { length: swept.columnCount },
    (_, column) => calculateExcessLengths(swept, rows, column),
  );

  return createMesh(swept.columnCount, swept.rowCount, (column, row) => {
    const foldPosition = column / COLUMNS_PER_FOLD;
    const vertex = deformAroundTie(
      getVertex(swept, column, row),
      rows[row],
      foldPosition,
      seed,
    );
    const excessM = excessLengthsM[column][row];
    const skirtProgress =
      Math.max(rows[row].y - TIE_Y_M, 0) / (TIED_DROP_M - TIE_Y_M);
    const hemLiftM =
      clampSmoothly(HEM_LIFT_SHARE * excessM, MAX_HEM_LIFT_M) +
      sampleHemOffsetM(seed, foldPosition);
    const y = vertex.y - hemLiftM * skirtProgress ** HEM_LIFT_EXPONENT;
    const printShiftM =
      vertex.down - y + PRINT_SHIFT_SHARE * excessM * (1 - skirtProgress);
    return {
      ...vertex,
      y,
      down: y + clampSmoothly(printShiftM, MAX_PRINT_SHIFT_M),
    };
  });
}
