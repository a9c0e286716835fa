import * as fc from 'fast-check';
import { setWindowShape, WINDOW_SHAPES } from '../../../domain/curtain/outline';
import {
  setValanceOption,
  VALANCE_OPTIONS,
} from '../../../domain/curtain/parts';
import {
  CURTAIN_STYLES,
  HANGING_OPTIONS,
  RAIL_OPTIONS,
  setRail,
} from '../../../domain/curtain/style';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { layOutCurtain, listCandidateTemplates } from '../layout/layOutCurtain';
import { RAIL_POINT_COUNT } from '../shader/railShader';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

function createDecimalArbitrary(minimum, maximum) {
  return fc
    .integer({ min: 100 * minimum, max: 100 * maximum })
    .map(value => (value / 100).toFixed(2));
}

const layerArbitrary = fc
  .record({
    templateId: fc.constantFrom(...CURTAIN_STYLES),
    widthM: createDecimalArbitrary(0.1, 20),
    heightM: createDecimalArbitrary(0.1, 20),
    opening: createDecimalArbitrary(0, 1).map(Number),
    fullness: createDecimalArbitrary(1, 3),
    hanging: fc.constantFrom(...Object.values(HANGING_OPTIONS)),
    shape: fc.constantFrom(...WINDOW_SHAPES),
    rail: fc.constantFrom(...RAIL_OPTIONS),
    valance: fc.constantFrom(...VALANCE_OPTIONS),
  })
  .map(({ opening, fullness, hanging, shape, rail, valance, ...fields }) => {
    const params = {
      opening,
      fullness,
      sheer: { finish: 'matte' },
      ...hanging,
    };
    const layer = setWindowShape(
      buildCurtainLayer({ ...fields, params }),
      shape,
    );
    return setValanceOption(setRail(layer, rail), valance);
  });

function collectNumbers(value) {
  if (typeof value === 'number') {
    return [value];
  }
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(collectNumbers)
    : [];
}

describe('for any style, shape and size', () => {
  function assertLayout(isValid) {
    return fc.assert(
      fc.property(layerArbitrary, layer =>
        isValid(layOutCurtain(layer, 1), layer),
      ),
      PROPERTY_OPTIONS,
    );
  }

  it('has only finite numbers', async () => {
    await assertLayout(layout => collectNumbers(layout).every(Number.isFinite));
  });

  it('selects only templates that are loaded', async () => {
    await assertLayout(({ sheer, main, valance }, layer) =>
      [...sheer, ...main, ...valance].every(piece =>
        listCandidateTemplates(layer).some(
          ({ name }) => name === piece.template.name,
        ),
      ),
    );
  });

  it('fits each rail into its uniform array', async () => {
    await assertLayout(({ rails }) =>
      rails.every(({ points }) => points.length <= RAIL_POINT_COUNT),
    );
  });
});

it.each([-5, 1.5, 8])(
  'keeps the print of a pair unmirrored with the camera at x = %s m',
  cameraXM => {
    const { main } = layOutCurtain(buildCurtainLayer(), cameraXM);

    const printSigns = main.map(({ geometry }) =>
      Math.sign(
        geometry.columnsPerMetre *
          geometry.acrossScale *
          geometry.printDirection,
      ),
    );

    expect(printSigns).toEqual([1, 1]);
  },
);

it('overlaps the panels of a closed pair', () => {
  const [left, right] = layOutCurtain(
    buildCurtainLayer({ params: { opening: 0 } }),
    0,
  ).main;

  expect(left.leadingXM).toBeGreaterThan(right.leadingXM);
});

it('runs the track of a gable from eaves to apex to eaves', () => {
  const { rails } = layOutCurtain(
    setWindowShape(buildCurtainLayer(), 'gable'),
    0,
  );

  for (const { x, y } of rails[0].points) {
    expect(y).toBeCloseTo(0.54 * Math.abs(x - 1.5), 1);
  }
});

it('starts a sheer below the top of a heading on rings', () => {
  const layer = buildCurtainLayer({ params: { sheer: { finish: 'matte' } } });

  const [sheer] = layOutCurtain(layer, 0).sheer;

  expect(sheer.geometry.topCropM).toBeGreaterThan(0);
});

it('stacks a fully raised blind below the eaves of a gable', () => {
  const blind = buildCurtainLayer({
    templateId: 'roman',
    params: { opening: 1 },
  });

  const { main, profile } = layOutCurtain(setWindowShape(blind, 'gable'), 0);

  const hemM = profile.heightM + main[0].geometry.hemOffsetM;
  expect(hemM).toBeGreaterThan(profile.knots[0].top);
});
