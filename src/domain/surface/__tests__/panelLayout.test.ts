import * as fc from 'fast-check';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { buildPanelLayer } from '../../../testing/factories/surfaceLayers';
import {
  createNumberArbitrary,
  PROPERTY_OPTIONS,
} from '../../../testing/geometryArbitraries';
import {
  acceptsButtons,
  fitCellSize,
  getPanelFields,
  PANEL_SHAPES,
  setPanelFinish,
  setSurroundLayout,
} from '../panelLayout';

const sizeArbitrary = createNumberArbitrary(0.1, 20).map(String);
const regionFields = {
  shape: fc.constantFrom(...Object.keys(PANEL_SHAPES)),
  gridSizeM: createNumberArbitrary(0.01, 5),
};
const panelArbitrary = fc
  .record({
    widthM: sizeArbitrary,
    heightM: sizeArbitrary,
    params: fc.record({
      center: fc.record(regionFields),
      surround: fc.option(
        fc.record({
          ...regionFields,
          layout: fc.constantFrom('border', 'sides'),
          widthM: createNumberArbitrary(0.01, 5),
        }),
      ),
    }),
  })
  .map(buildPanelLayer);

it('divides any panel into non-empty fields that add up to its area', async () => {
  await fc.assert(
    fc.property(panelArbitrary, layer => {
      const fields = getPanelFields(layer);

      expect(fields.every(field => field.width > 0 && field.height > 0)).toBe(
        true,
      );
      expect(
        fields.reduce((sum, field) => sum + field.width * field.height, 0),
      ).toBeCloseTo(layer.widthM * layer.heightM, 6);
    }),
    PROPERTY_OPTIONS,
  );
});

it('fits a whole number of cells into every field', async () => {
  await fc.assert(
    fc.property(panelArbitrary, layer => {
      for (const field of getPanelFields(layer)) {
        const cell = fitCellSize(field);
        for (const cellCount of [
          field.width / cell.width,
          field.height / cell.height,
        ]) {
          expect(cellCount).toBeCloseTo(Math.max(1, Math.round(cellCount)), 6);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('starts a surround in the finish of the centre', () => {
  const finish = buildProductSnapshot();

  const combined = setSurroundLayout(
    buildPanelLayer({ productSnapshots: [finish] }),
    'border',
  );

  expect(combined.params.surround.productId).toBe(finish.productId);
});

it('changes the finish of one region only', () => {
  const [first, second] = [buildProductSnapshot(), buildProductSnapshot()];
  const combined = setSurroundLayout(
    buildPanelLayer({ productSnapshots: [first] }),
    'sides',
  );

  const { center, surround } = setPanelFinish(
    combined,
    'surround',
    second,
  ).params;

  expect([center.productId, surround.productId]).toEqual([
    first.productId,
    second.productId,
  ]);
});

it.each([
  ['upholstered', 'diamond', true],
  ['upholstered', 'fluted', false],
  ['hard', 'diamond', false],
])('a %s %s panel accepts buttons: %s', (construction, shape, expected) => {
  const { params } = buildPanelLayer({
    params: { construction, center: { shape, gridSizeM: 0.3 } },
  });

  expect(acceptsButtons(params)).toBe(expected);
});
