import * as fc from 'fast-check';
import { EYELET } from '../../headings/eyelet';
import { PENCIL_PLEAT } from '../../headings/pencilPleat';
import { PINCH_PLEAT } from '../../headings/pinchPleat';
import { WAVE } from '../../headings/wave';
import { calculateArcLengths } from '../../math/scalar';
import { getRowValues, getVertex } from '../../mesh/mesh';
import { COLUMNS_PER_FOLD } from '../panel';
import { buildPanelMesh } from '../panelMesh';
import { buildStripMesh, PERIOD_FOLD_COUNT } from '../stripMesh';
import { buildTiedPanelMesh, TIE_Y_M } from '../tiedPanelMesh';

const PARAMETERS = { seed: 1, numRuns: 12 };
const FLAT_PITCH_M = 0.3;
const FOLD_COUNT = 12;
const FLAT_WIDTH_M = FOLD_COUNT * FLAT_PITCH_M;

const strips = fc.record({
  heading: fc.constantFrom(PINCH_PLEAT, PENCIL_PLEAT, EYELET, WAVE),
  pitchM: fc.double({ min: 0.05, max: 0.2, noNaN: true }),
  flatPitchM: fc.constant(FLAT_PITCH_M),
  seed: fc.nat(),
});
const bodyHeightsM = fc.double({ min: 1, max: 4, noNaN: true });

function buildPanelRow({ heading, pitchM, seed }, y) {
  const spanM = FOLD_COUNT * pitchM;
  return buildPanelMesh(
    { heading, foldCount: FOLD_COUNT, spanM, flatWidthM: FLAT_WIDTH_M, seed },
    [{ y, widthM: spanM, compression: 0, depthScale: 1 }],
  );
}

describe('a row of a hanging panel', () => {
  it('is within 10% of the flat width in length', async () => {
    await fc.assert(
      fc.property(strips, bodyHeightsM, (strip, y) => {
        const mesh = buildPanelRow(strip, y);

        const lengthM = calculateArcLengths(mesh.x, mesh.z).at(-1);
        expect(Math.abs(lengthM / FLAT_WIDTH_M - 1)).toBeLessThan(0.1);
      }),
      PARAMETERS,
    );
  });

  it('has across coordinates that ascend to the flat width', async () => {
    await fc.assert(
      fc.property(strips, bodyHeightsM, (strip, y) => {
        const { across } = buildPanelRow(strip, y);

        expect(across).toEqual(across.toSorted());
        expect(across.at(-1)).toBeCloseTo(FLAT_WIDTH_M, 9);
      }),
      PARAMETERS,
    );
  });
});

describe('a strip', () => {
  it('repeats after one period', async () => {
    const columns = fc.nat(4 * COLUMNS_PER_FOLD);

    await fc.assert(
      fc.property(strips, bodyHeightsM, columns, (strip, y, column) => {
        const mesh = buildStripMesh(strip, [y]);

        const first = getVertex(mesh, column, 0);
        const second = getVertex(
          mesh,
          column + PERIOD_FOLD_COUNT * COLUMNS_PER_FOLD,
          0,
        );
        expect(second.x - first.x).toBeCloseTo(
          PERIOD_FOLD_COUNT * strip.pitchM,
          9,
        );
        expect(second.across - first.across).toBeCloseTo(
          PERIOD_FOLD_COUNT * FLAT_PITCH_M,
          9,
        );
        expect(second.z).toBeCloseTo(first.z, 9);
      }),
      PARAMETERS,
    );
  });

  it('has the same across coordinate at every height of a cut valley', async () => {
    const cutFolds = fc.constantFrom(0, 2, 5, 8, 12, 14, 17, 20, 24);

    await fc.assert(
      fc.property(strips, bodyHeightsM, cutFolds, (strip, y, fold) => {
        const mesh = buildStripMesh(strip, [y]);

        const valley = getVertex(mesh, (fold + 2) * COLUMNS_PER_FOLD, 0);
        expect(valley.across).toBeCloseTo((fold + 2) * FLAT_PITCH_M, 9);
      }),
      PARAMETERS,
    );
  });
});

describe('a tied panel', () => {
  const mesh = buildTiedPanelMesh({
    heading: PINCH_PLEAT,
    foldCount: 3,
    spanM: 0.55,
    flatWidthM: 1.1,
    tieWidthM: 0.12,
    seed: 1,
  });

  it('is about as wide as its tie just below it', () => {
    const row = Math.floor(
      mesh.y.findIndex(y => y > TIE_Y_M + 0.07) / mesh.columnCount,
    );

    const x = getRowValues(mesh, 'x', row);

    expect(Math.max(...x) - Math.min(...x)).toBeCloseTo(0.12, 1);
  });

  it('has a higher hem at its leading edge', () => {
    const hemHeightsM = getRowValues(mesh, 'y', mesh.rowCount - 1);

    expect(hemHeightsM.at(-1)).toBeLessThan(hemHeightsM[0] - 0.02);
  });
});
