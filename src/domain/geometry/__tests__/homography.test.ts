import * as fc from 'fast-check';
import {
  calculateDistance,
  createHomography,
  createRectangleQuad,
  invertHomography,
  multiplyHomographies,
  projectPoint,
  toColumnMajor,
} from '..';
import {
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../testing/geometryArbitraries';

const UNIT_SQUARE = createRectangleQuad({ x: 0, y: 0, width: 1, height: 1 });

function expectMapping(matrix, sourceQuad, expectedQuad) {
  sourceQuad.forEach((corner, index) => {
    expect(
      calculateDistance(projectPoint(matrix, corner), expectedQuad[index]),
    ).toBeLessThan(1e-9);
  });
}

it('maps the unit square to any valid quad', async () => {
  await fc.assert(
    fc.property(validQuadArbitrary, quad =>
      expectMapping(createHomography(quad), UNIT_SQUARE, quad),
    ),
    PROPERTY_OPTIONS,
  );
});

it('maps any valid quad back to the unit square when inverted', async () => {
  await fc.assert(
    fc.property(validQuadArbitrary, quad =>
      expectMapping(
        invertHomography(createHomography(quad)),
        quad,
        UNIT_SQUARE,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

it('applies the inner matrix of a product first', async () => {
  await fc.assert(
    fc.property(validQuadArbitrary, validQuadArbitrary, (source, target) => {
      const product = multiplyHomographies(
        createHomography(target),
        invertHomography(createHomography(source)),
      );

      expectMapping(product, source, target);
    }),
    PROPERTY_OPTIONS,
  );
});

it('transposes a matrix for a shader uniform', () => {
  expect(toColumnMajor([1, 2, 3, 4, 5, 6, 7, 8, 9])).toEqual([
    1, 4, 7, 2, 5, 8, 3, 6, 9,
  ]);
});
