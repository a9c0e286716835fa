import * as fc from 'fast-check';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import {
  createNumberArbitrary,
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';
import { calculateDistance, projectPoint } from '../../geometry';
import { toPlanePoint } from '../../layers';
import {
  createPlaneToPattern,
  dragPattern,
  projectPlaneFraction,
} from '../plane';

const fractionArbitrary = fc.record({
  x: createNumberArbitrary(0, 1),
  y: createNumberArbitrary(0, 1),
});

function getPatternPoint(layer, point) {
  return projectPoint(
    createPlaneToPattern(layer, 0),
    toPlanePoint(layer, point),
  );
}

it('keeps the dragged part of the pattern under the finger, at any rotation and perspective', async () => {
  await fc.assert(
    fc.property(
      validQuadArbitrary,
      createNumberArbitrary(-180, 180),
      fc.tuple(fractionArbitrary, fractionArbitrary),
      (corners, rotationDegrees, fractions) => {
        const layer = buildWallLayer({ corners, params: { rotationDegrees } });
        const [start, end] = fractions.map(fraction =>
          projectPlaneFraction(layer, fraction),
        );

        const dragged = dragPattern(layer, start, end);

        expect(
          calculateDistance(
            getPatternPoint(layer, start),
            getPatternPoint(dragged, end),
          ),
        ).toBeCloseTo(0, 6);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('ignores a drag to the horizon of a floor', () => {
  const layer = buildHardFinishLayer();

  expect(dragPattern(layer, { x: 0.5, y: 0.9 }, { x: 0.5, y: 0.3 })).toBe(
    layer,
  );
});
