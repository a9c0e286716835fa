import { buildPanelMesh, listRowHeights } from '../../panel/panelMesh';
import { EYELET, fitEyelets } from '../eyelet';

const FOLD_COUNT = 4;
const SPAN_M = 0.68;
const uncutCloth = buildPanelMesh(
  {
    heading: EYELET,
    foldCount: FOLD_COUNT,
    spanM: SPAN_M,
    flatWidthM: 1.5,
    seed: 1,
  },
  listRowHeights(0.2, 0.01).map(y => ({
    y,
    widthM: SPAN_M,
    compression: 0,
    depthScale: 1,
  })),
);

it('builds two eyelets per fold and one pole', () => {
  expect(fitEyelets(uncutCloth).hardware).toHaveLength(2 * FOLD_COUNT + 1);
});

it('cuts the cloth only within the eyelets', () => {
  const { cloth } = fitEyelets(uncutCloth);

  const cutHeightsM = cloth.y.filter(
    (_, index) => cloth.holeDistance[index] < 0,
  );
  expect(cutHeightsM.length).toBeGreaterThan(0);
  expect(Math.min(...cutHeightsM)).toBeGreaterThan(0.02);
  expect(Math.max(...cutHeightsM)).toBeLessThan(0.076);
});
