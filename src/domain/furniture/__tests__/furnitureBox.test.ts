import * as fc from 'fast-check';
import { buildFurnitureLayer } from '../../../testing/factories/furnitureLayer';
import {
  createNumberArbitrary,
  photoPointArbitrary,
  PROPERTY_OPTIONS,
} from '../../../testing/geometryArbitraries';
import { createRectangleQuad } from '../../geometry';
import {
  getFurnitureBox,
  rotateFurnitureToPoint,
  scaleFurnitureToPoint,
  transformFurniture,
} from '../furnitureBox';

const PHOTO_SIZE = { width: 1000, height: 500 };
/** 200 x 100 pixels, in the middle of the photo. */
const sofa = buildFurnitureLayer({
  corners: createRectangleQuad({ x: 0.4, y: 0.4, width: 0.2, height: 0.2 }),
});

it('rotates in pixels, so a turned piece keeps its shape in a wide photo', () => {
  const { corners } = transformFurniture(sofa, 1, Math.PI / 2, PHOTO_SIZE);

  expect(corners[0]).toEqual({
    x: expect.closeTo(0.55),
    y: expect.closeTo(0.3),
  });
});

it('snaps a nearly upright piece upright', () => {
  const turnedSofa = transformFurniture(sofa, 1, 0.04, PHOTO_SIZE);

  expect(getFurnitureBox(turnedSofa, PHOTO_SIZE).rotationRadians).toBe(0);
});

it('moves the corner to a scale handle that is dragged along the diagonal', () => {
  const { corners } = scaleFurnitureToPoint(
    sofa,
    { x: 0.7, y: 0.7 },
    PHOTO_SIZE,
  );

  expect(corners[2]).toEqual({
    x: expect.closeTo(0.7),
    y: expect.closeTo(0.7),
  });
});

it('keeps the centre, the proportions and a usable size through any gestures', async () => {
  const gestureArbitrary = fc.oneof(
    fc.tuple(createNumberArbitrary(0, 20), createNumberArbitrary(-7, 7)).map(
      ([scale, radians]) =>
        layer =>
          transformFurniture(layer, scale, radians, PHOTO_SIZE),
    ),
    fc
      .tuple(
        fc.constantFrom(scaleFurnitureToPoint, rotateFurnitureToPoint),
        photoPointArbitrary,
      )
      .map(
        ([moveHandle, point]) =>
          layer =>
            moveHandle(layer, point, PHOTO_SIZE),
      ),
  );

  await fc.assert(
    fc.property(fc.array(gestureArbitrary), gestures => {
      const box = getFurnitureBox(
        gestures.reduce((layer, applyGesture) => applyGesture(layer), sofa),
        PHOTO_SIZE,
      );

      expect(box.center).toEqual({
        x: expect.closeTo(500),
        y: expect.closeTo(250),
      });
      expect(box.width / box.height).toBeCloseTo(2);
      expect(box.width).toBeGreaterThan(39);
      expect(box.width).toBeLessThan(2001);
    }),
    PROPERTY_OPTIONS,
  );
});
