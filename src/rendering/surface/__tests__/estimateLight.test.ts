import * as fc from 'fast-check';
import { createRectangleQuad } from '../../../domain/geometry';
import {
  createNumberArbitrary,
  PROPERTY_OPTIONS,
} from '../../../testing/geometryArbitraries';
import { applyBounceLight, estimateLight } from '../lighting/estimateLight';
import { measureSurface } from '../lighting/surfaceStatistics';

const SIZE_PX = 120;
const WALL = createRectangleQuad({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 });
const isOnWall = (x, y) => x >= 30 && x < 90 && y >= 30 && y < 90;

function createGrayPixels(getLuminance) {
  const data = new Uint8Array(SIZE_PX * SIZE_PX * 4).map((_value, offset) => {
    const index = Math.floor(offset / 4);
    return Math.round(
      255 *
        getLuminance(index % SIZE_PX, Math.floor(index / SIZE_PX)) ** (1 / 2.2),
    );
  });
  return { data, width: SIZE_PX, height: SIZE_PX };
}

/** Takes the luminance of each part of a room. `highlight` is a strip along the bottom of the photo. */
function estimateWallAlbedo(
  { wall, sides, ceiling = sides, highlight = sides },
  oldSurface = 'automatic',
) {
  const photo = createGrayPixels((x, y) => {
    if (y < 30 || y >= 108) {
      return y < 30 ? ceiling : highlight;
    }
    return isOnWall(x, y) ? wall : sides;
  });
  const statistics = measureSurface(
    photo,
    createGrayPixels((x, y) => Number(isOnWall(x, y))),
    WALL,
  );
  return estimateLight(statistics, 'wall', oldSurface).oldAlbedo;
}

it('takes a wall that matches its ceiling as white, despite a brighter patch elsewhere', () => {
  expect(
    estimateWallAlbedo({ wall: 0.4, sides: 0.4, highlight: 0.7 }),
  ).toBeGreaterThan(0.8);
});

it('takes a wall that is much darker than its neighbours as dark paint', () => {
  expect(estimateWallAlbedo({ wall: 0.04, sides: 0.4 })).toBeLessThan(0.1);
});

it('compares with the ceiling when the side walls share the old paint', () => {
  const paintedAllRound = estimateWallAlbedo({
    wall: 0.2,
    sides: 0.2,
    ceiling: 0.4,
  });

  expect(paintedAllRound).toBeCloseTo(
    estimateWallAlbedo({ wall: 0.2, sides: 0.4 }),
  );
});

it('does not take part of a dark wall as white because the rest of that wall surrounds it', () => {
  expect(
    estimateWallAlbedo({ wall: 0.05, sides: 0.05, highlight: 0.6 }),
  ).toBeLessThan(0.15);
});

it('ignores the edge of a wall whose neighbours share its strong colour', () => {
  const terracottaRoom = {
    surfaceColor: [0.6, 0.25, 0.12],
    whiteLevel: 0.55,
    roomWarmth: 0.2,
  };

  const light = estimateLight(
    { ...terracottaRoom, edgeContrast: [1, 1, 1] },
    'wall',
    'automatic',
  );

  expect(light).toEqual(
    estimateLight(
      { ...terracottaRoom, edgeContrast: null },
      'wall',
      'automatic',
    ),
  );
});

it('trusts a user who declares the old wall pale', () => {
  expect(estimateWallAlbedo({ wall: 0.1, sides: 0.4 }, 'pale')).toBeGreaterThan(
    0.8,
  );
});

it('gives a finite, positive light for any statistics', async () => {
  const fraction = createNumberArbitrary(0, 1);
  const contrast = createNumberArbitrary(0.004, 250);
  const statisticsArbitrary = fc.record({
    surfaceColor: fc.tuple(fraction, fraction, fraction),
    whiteLevel: fraction,
    roomWarmth: createNumberArbitrary(-5, 5),
    edgeContrast: fc.option(fc.tuple(contrast, contrast, contrast)),
  });

  await fc.assert(
    fc.property(
      statisticsArbitrary,
      fc.constantFrom('wall', 'floor'),
      fraction,
      (statistics, orientation, newAlbedo) =>
        applyBounceLight(
          estimateLight(statistics, orientation, 'automatic'),
          newAlbedo,
        ).every(value => value > 0 && value < 10),
    ),
    PROPERTY_OPTIONS,
  );
});
