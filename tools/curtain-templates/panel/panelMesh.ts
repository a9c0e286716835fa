import { clamp } from '../../../src/domain/geometry/point';
import { createNoise } from '../math/noise';
import { calculateDecay } from '../math/scalar';
import {
  createMesh,
  getRowValues,
  type Mesh,
  type VertexInput,
} from '../mesh/mesh';
import { calculateAcrossCoordinates } from './acrossCoordinates';
import { traceFoldProfile } from './foldProfile';
import { calculateRelaxation } from './knotLayout';
import { createKnotTraits } from './knotTraits';
import type { FoldPoint, Panel, PanelRow } from './panel';

const MIN_ROW_STEP_M = 0.01;
const DENSE_ROWS_DEPTH_M = 0.14;
/** Metres of row step per metre below the dense rows. */
const ROW_STEP_GROWTH = 0.12;
const HEADING_RIPPLE_SHARE = 0.2;
const TOP_EDGE_FADE_M = 0.125;
const WEFT_FADE_M = 0.33;
/** Above this gather ratio, folds overlap and pass proportionally less backlight. */
const SINGLE_LAYER_GATHER_RATIO = 2.6;
/** Sway varies this many times faster along z than along x. */
const SWAY_DEPTH_WEIGHT = 4;

// Sampled by knot position and y.
const sampleRippleM = createNoise('ripple', {
  amplitude: 0.0032,
  xFrequency: 1.25,
  yFrequency: 2.6,
  skew: 0.4,
});
const sampleTopEdgeM = createNoise('top edge', {
  amplitude: 0.0025,
  xFrequency: 1.1,
});
const sampleWeftOffsetM = createNoise('weft', {
  amplitude: 0.005,
  xFrequency: 0.8,
  yFrequency: 2.5,
});
// Sampled by horizontal position and y.
const sampleSwayM = createNoise('sway', {
  amplitude: 0.009,
  xFrequency: 5,
  yFrequency: 1.5,
  skew: 1.3,
});
const samplePuckerM = createNoise('pucker', {
  amplitude: 0.0018,
  xFrequency: 11,
  yFrequency: 7,
});

/** The y of each mesh row, from 0 to `dropM`. Rows are densest in the heading. */
export function listRowHeights(dropM: number, maxStepM: number): number[] {
  const heightsM: number[] = [];
  let y = 0;
  while (y < dropM - MIN_ROW_STEP_M) {
    heightsM.push(y);
    const stepM = MIN_ROW_STEP_M + ROW_STEP_GROWTH * (y - DENSE_ROWS_DEPTH_M);
    y += clamp(stepM, MIN_ROW_STEP_M, maxStepM);
  }
  return [...heightsM, dropM];
}

/** Applies the heading and the small irregularities of real cloth. */
function createPanelVertex(
  panel: Panel,
  row: PanelRow,
  relaxation: number,
  point: FoldPoint,
): VertexInput {
  const { seed } = panel;
  const { y } = row;
  const { x, z } = panel.heading.constrainPoint(point, panel);
  const knotPosition = 2 * point.foldIndex + 1 + point.crestOffset;
  const swayPositionM = x + SWAY_DEPTH_WEIGHT * z;
  const swayM =
    sampleSwayM(seed, swayPositionM, y) + samplePuckerM(seed, swayPositionM, y);
  const rippleWeight = Math.min(relaxation + HEADING_RIPPLE_SHARE, 1);
  const topEdgeWeight = calculateDecay(y, TOP_EDGE_FADE_M);
  const weftWeight = Math.min(y / WEFT_FADE_M, 1);
  const gatherRatio = panel.flatWidthM / row.widthM;
  return {
    x: x + Math.min(relaxation, 1) * swayM,
    y: y + topEdgeWeight * sampleTopEdgeM(seed, knotPosition),
    z: z + rippleWeight * sampleRippleM(seed, knotPosition, y),
    down: y + weftWeight * sampleWeftOffsetM(seed, knotPosition, y),
    transmittance: Math.min(SINGLE_LAYER_GATHER_RATIO / gatherRatio, 1),
  };
}

/** Builds folded cloth whose outer edge is at x = 0, with one mesh row for each of `rows`. */
export function buildPanelMesh(panel: Panel, rows: PanelRow[]): Mesh {
  const traits = createKnotTraits(panel);
  const profiles = rows.map(row => traceFoldProfile(panel, traits, row));
  const relaxations = rows.map(row => calculateRelaxation(panel, row));
  const mesh = createMesh(profiles[0].length, rows.length, (column, row) =>
    createPanelVertex(
      panel,
      rows[row],
      relaxations[row],
      profiles[row][column],
    ),
  );
  for (let row = 0; row < mesh.rowCount; row++) {
    const coordinatesM = calculateAcrossCoordinates(panel, mesh, row);
    getRowValues(mesh, 'across', row).set(coordinatesM);
  }
  return mesh;
}
