import { compareWithSurface } from '../compareWithSurface';
import type { Patch } from '../patches';
import type { Superpixel } from '../superpixels';
import type { SurfaceModel } from '../surfaceModel';

const WALL_COLOR = { luma: -1, warmth: 0, tint: 0 };
const WALL_SUPERPIXEL: Superpixel = {
  id: 0,
  indices: [0],
  x: 0,
  y: 0,
  linearColor: [0.36, 0.36, 0.36],
  color: WALL_COLOR,
};
const PLAIN_WALL: SurfaceModel = {
  isFloor: false,
  isPlainWall: true,
  textureTolerance: 0,
  references: new Set(),
  nearestReferences: [WALL_SUPERPIXEL],
  variation: 0.04,
  grain: -4,
  lowLuma: -1.5,
  highLuma: -0.9,
  medianWarmth: 0,
};

/** Returns the deviation of a detached patch that, but for `fields`, is like the wall. */
function measureDeviation(fields: Partial<Patch>): number {
  const patch: Patch = {
    superpixels: [WALL_SUPERPIXEL],
    areaIndices: [0],
    crossingWidthPx: 0,
    junctionLengthPx: 0,
    perimeterPx: 100,
    thicknessPx: 4,
    color: WALL_COLOR,
    variation: PLAIN_WALL.variation,
    grain: PLAIN_WALL.grain,
    contacts: [],
    ...fields,
  };
  return compareWithSurface(patch, PLAIN_WALL).deviation;
}

it('gives a thin patch a lower deviation than a thick one', () => {
  expect(measureDeviation({ thicknessPx: 3 })).toBeLessThan(
    measureDeviation({ thicknessPx: 8 }),
  );
});

it('takes a rough, bright patch for a picture’s mount', () => {
  expect(measureDeviation({ grain: PLAIN_WALL.grain + 1.4 })).toBeGreaterThan(
    1,
  );
});

it('takes a rough, shaded patch for a gap', () => {
  const color = { ...WALL_COLOR, luma: -2 };

  expect(
    measureDeviation({ grain: PLAIN_WALL.grain + 1.7, color }),
  ).toBeLessThan(1);
});
