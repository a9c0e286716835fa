import * as fc from 'fast-check';
import {
  PROPERTY_OPTIONS,
  validQuadArbitrary,
} from '../../../../testing/geometryArbitraries';
import { toScreenPoint } from '../viewport';
import { areHandlesVisible, fitDesign, fitHandles } from '../viewportFit';

const AREA = { x: 0, y: 100, width: 400, height: 500 };
const PHOTO_BOUNDS = { x: 0, y: 200, width: 400, height: 300 };
const PHOTO_SIZE = { width: 2400, height: 1800 };

it('centres the whole photo when it has no design', () => {
  expect(fitDesign(PHOTO_SIZE, AREA, [])).toEqual(PHOTO_BOUNDS);
});

it('fills the area with the side of the photo that has the design', () => {
  const designPoints = [
    { x: 0.05, y: 0.2 },
    { x: 0.3, y: 0.8 },
  ];

  expect(fitDesign(PHOTO_SIZE, AREA, designPoints)).toMatchObject({
    x: 0,
    y: 100,
    height: 500,
  });
});

it.each([
  ['photoWidth', 300],
  ['layer', 500],
])(
  'with the zoom %s, shows the photo %i pt high around a small layer',
  (zoom, expected) => {
    const handlePoints = [
      { x: 0.4, y: 0.3 },
      { x: 0.6, y: 0.7 },
    ];

    const { height } = fitHandles({
      photoSize: PHOTO_SIZE,
      visibleArea: AREA,
      handlePoints,
      zoom,
    });

    expect(height).toBeCloseTo(expected);
  },
);

it('keeps the touch target of every handle inside the visible area', async () => {
  const lengthArbitrary = fc.integer({ min: 160, max: 2400 });
  const sizeArbitrary = fc.record({
    width: lengthArbitrary,
    height: lengthArbitrary,
  });

  await fc.assert(
    fc.property(
      validQuadArbitrary,
      sizeArbitrary,
      sizeArbitrary,
      fc.constantFrom('wholePhoto', 'photoWidth', 'layer'),
      (handlePoints, photoSize, areaSize, zoom) => {
        const photoBounds = fitHandles({
          photoSize,
          visibleArea: { x: 0, y: 0, ...areaSize },
          handlePoints,
          zoom,
        });

        const edgeDistances = handlePoints
          .map(point => toScreenPoint(point, photoBounds))
          .flatMap(({ x, y }) => [
            x,
            y,
            areaSize.width - x,
            areaSize.height - y,
          ]);
        expect(Math.min(...edgeDistances)).toBeGreaterThanOrEqual(22);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['all', 0.06, true],
  ['part', 0.04, false],
])(
  'with %s of its touch target in the area, a handle at x = %f is visible: %s',
  (_extent, x, expected) => {
    expect(areHandlesVisible([{ x, y: 0.5 }], PHOTO_BOUNDS, AREA)).toBe(
      expected,
    );
  },
);
