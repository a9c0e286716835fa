import * as fc from 'fast-check';
import {
  createRectangleQuad,
  isValidQuad,
  mapQuad,
  type Quad,
} from '../domain/geometry';

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

/** Uniform, unlike `fc.double`, most of whose values are close to zero. */
export function createNumberArbitrary(
  minimum: number,
  maximum: number,
): fc.Arbitrary<number> {
  return fc
    .integer({ min: minimum * 1000, max: maximum * 1000 })
    .map(value => value / 1000);
}

/** A point inside the photo, or up to half a photo outside it. */
export const photoPointArbitrary = fc
  .tuple(createNumberArbitrary(-0.5, 1.5), createNumberArbitrary(-0.5, 1.5))
  .map(([x, y]) => ({ x, y }));

const BASE_QUAD = createRectangleQuad({ x: 0, y: 0, width: 0.6, height: 0.6 });

export const validQuadArbitrary: fc.Arbitrary<Quad> = fc
  .array(photoPointArbitrary, { minLength: 4, maxLength: 4 })
  .map(offsets =>
    mapQuad(BASE_QUAD, ({ x, y }, index) => ({
      x: x + 0.4 * offsets[index].x,
      y: y + 0.4 * offsets[index].y,
    })),
  )
  .filter(isValidQuad);
