import * as fc from 'fast-check';
import { clamp } from '../../../../../domain/geometry';
import { PROPERTY_OPTIONS } from '../../../../../testing/geometryArbitraries';
import {
  drawPixels,
  getCenterLabel,
  SIZE_PX,
} from '../../../../../testing/segmentationPixels';
import { ChunkedTask } from '../../../ChunkedTask';
import { BACKGROUND, FOREGROUND, UNLABELED } from '../../labels';
import { createAreaGraph } from '../areaGraph';
import { segmentSurface } from '../segmentSurface';

const WHITE = [200, 200, 200];
const BLUE = [90, 120, 170];
const OAK = [150, 115, 80];
const SOFA = { x: 20, y: 60, width: 50, height: 40, color: [170, 40, 40] };

describe('on a wall', () => {
  async function segmentWall(getWallColor, rectangles) {
    const pixels = drawPixels(getWallColor, rectangles);
    return segmentSurface(
      await createAreaGraph(pixels, new ChunkedTask(), () => true, false),
    );
  }

  async function labelLastRectangle(getWallColor, rectangles) {
    return getCenterLabel(
      await segmentWall(getWallColor, rectangles),
      rectangles.at(-1),
    );
  }

  /** Marks a white wall down to a floor at y = 90. */
  async function labelLastRectangleAboveFloor(rectangles) {
    const floor = { x: 0, y: 90, width: SIZE_PX, height: 10, color: OAK };
    const graph = await createAreaGraph(
      drawPixels(() => WHITE, [floor, ...rectangles]),
      new ChunkedTask(),
      index => index < floor.y * SIZE_PX,
      false,
    );
    return getCenterLabel(await segmentSurface(graph), rectangles.at(-1));
  }

  it.each([
    ['darkens from one side to the other', x => WHITE.map(value => value - x)],
    [
      'has a shadow with a penumbra',
      x => WHITE.map(value => value - 12 * clamp(x - 75, 0, 5)),
    ],
    [
      'is rough stone with dark specks',
      (x, y) =>
        WHITE.map(() => 60 + ((7 * x * x + 13 * y * y + 5 * x * y) % 151)),
    ],
    ['has stripes', x => (x % 10 < 5 ? WHITE : BLUE)],
    ['has motifs', (x, y) => (x % 10 > 4 && y % 10 > 4 ? BLUE : WHITE)],
  ])(
    'finds only the sofa if the wall %s',
    async (_description, getWallColor) => {
      const labels = await segmentWall(getWallColor, [SOFA]);

      const foregroundAreaPx = labels.filter(
        label => label === FOREGROUND,
      ).length;
      expect(foregroundAreaPx / (SOFA.width * SOFA.height)).toBeCloseTo(1, 1);
    },
  );

  it('covers a sun patch with a sharp edge', async () => {
    const sunPatch = {
      x: 10,
      y: 10,
      width: 25,
      height: 20,
      color: [250, 248, 244],
    };

    expect(await labelLastRectangle(() => WHITE, [sunPatch])).toBe(BACKGROUND);
  });

  it('covers a sun patch that the camera clips to white', async () => {
    const sunPatch = {
      x: 10,
      y: 10,
      width: 25,
      height: 20,
      color: [255, 255, 255],
    };

    expect(await labelLastRectangle(() => [196, 200, 195], [sunPatch])).toBe(
      BACKGROUND,
    );
  });

  it('covers the wall inside shelves that stand in a warm shadow', async () => {
    const getWallColor = x => [
      200,
      200 - clamp(x - 50, 0, 20) / 2,
      200 - clamp(x - 50, 0, 20),
    ];
    const shelves = { ...SOFA, x: 74, y: 30, width: 26, height: 70 };
    const gap = { x: 77, y: 33, width: 20, height: 30, color: WHITE };

    expect(await labelLastRectangle(getWallColor, [shelves, gap])).toBe(
      BACKGROUND,
    );
  });

  it('keeps the top cushion of a sofa that has the wall’s colour', async () => {
    const seams = { x: 20, y: 55, width: 60, height: 45, color: [60, 60, 60] };
    const base = { x: 23, y: 81, width: 54, height: 19, color: WHITE };
    const cushion = { x: 23, y: 58, width: 16, height: 16, color: WHITE };

    expect(await labelLastRectangleAboveFloor([seams, base, cushion])).toBe(
      FOREGROUND,
    );
  });

  it('covers a JPEG band of another hue in a dim corner', async () => {
    const band = { ...SOFA, color: [82, 80, 78] };

    expect(await labelLastRectangle(() => [80, 80, 80], [band])).toBe(
      BACKGROUND,
    );
  });

  it('keeps a cushion of the wall’s colour inside a sofa', async () => {
    const sofa = { ...SOFA, x: 10, y: 45, width: 80, height: 55 };
    const cushion = { x: 44, y: 75, width: 13, height: 13, color: WHITE };

    expect(await labelLastRectangle(() => WHITE, [sofa, cushion])).toBe(
      FOREGROUND,
    );
  });

  it('keeps a white skirting board in front of cream paint', async () => {
    const skirting = { x: 0, y: 94, width: 100, height: 6, color: WHITE };

    expect(await labelLastRectangle(() => [205, 198, 190], [skirting])).toBe(
      FOREGROUND,
    );
  });

  it('keeps a skirting board that is barely lighter than the wall', async () => {
    const skirting = {
      x: 0,
      y: 80,
      width: SIZE_PX,
      height: 10,
      color: [208, 208, 208],
    };

    expect(await labelLastRectangleAboveFloor([skirting])).toBe(FOREGROUND);
  });

  it('keeps a darker object that has the wall’s hue and a sharp outline', async () => {
    const greySofa = { ...SOFA, color: [160, 160, 160] };

    expect(await labelLastRectangle(() => WHITE, [greySofa])).toBe(FOREGROUND);
  });

  it('keeps an object whose outline fades where the wall is as bright', async () => {
    const lampshade = {
      x: 15,
      y: 30,
      width: 70,
      height: 20,
      color: [150, 150, 150],
    };

    expect(
      await labelLastRectangle(x => WHITE.map(value => value - x), [lampshade]),
    ).toBe(FOREGROUND);
  });

  it('keeps the part of a picture that has the wall’s colour', async () => {
    const picture = { x: 30, y: 20, width: 40, height: 40, color: BLUE };
    const sky = { x: 33, y: 23, width: 34, height: 16, color: WHITE };

    expect(await labelLastRectangle(() => WHITE, [picture, sky])).toBe(
      FOREGROUND,
    );
  });

  it('covers the wall inside an empty frame', async () => {
    const frame = { x: 30, y: 20, width: 40, height: 40, color: BLUE };
    const opening = { x: 32, y: 22, width: 36, height: 36, color: WHITE };

    expect(await labelLastRectangle(() => WHITE, [frame, opening])).toBe(
      BACKGROUND,
    );
  });

  it('keeps a ribbed headboard that has the colour of the wallpaper’s motifs', async () => {
    const getWallpaperColor = (x, y) =>
      x % 12 > 7 && y % 12 > 7 ? BLUE : WHITE;
    const headboard = { x: 20, y: 86, width: 56, height: 14, color: BLUE };
    const seams = [28, 36, 44, 52, 60, 68].map(x => ({
      ...headboard,
      x,
      width: 1,
      color: [75, 100, 142],
    }));

    const labels = await segmentWall(getWallpaperColor, [headboard, ...seams]);

    expect(getCenterLabel(labels, headboard)).toBe(FOREGROUND);
  });
});

describe('on a floor', () => {
  const WALL = { x: 0, y: 0, width: SIZE_PX, height: 20, color: BLUE };
  const SUN_PATCH = {
    x: 10,
    y: 40,
    width: 30,
    height: 30,
    color: [255, 240, 200],
  };
  const getTileColor = (x, y) =>
    x % 20 === 0 || y % 20 === 0 ? [120, 120, 120] : WHITE;
  const getPlankColor = x => (x % 10 < 5 ? OAK : [135, 103, 72]);

  /** Marks the floor below `WALL`, and returns the label at the centre of the last of `rectangles`. */
  async function labelLastRectangle(getFloorColor, rectangles) {
    const graph = await createAreaGraph(
      drawPixels(getFloorColor, rectangles),
      new ChunkedTask(),
      index => index >= WALL.height * SIZE_PX,
      true,
    );
    return getCenterLabel(await segmentSurface(graph), rectangles.at(-1));
  }

  it('keeps a sofa that ends at an unfitted far edge, which the floor crosses', async () => {
    const sofa = { ...SOFA, y: WALL.height, width: 60, height: 50 };

    expect(await labelLastRectangle(() => OAK, [sofa])).toBe(FOREGROUND);
  });

  it('keeps an object of the floor’s hue that rises above the far edge', async () => {
    const chair = {
      x: 50,
      y: 5,
      width: 19,
      height: 32,
      color: [235, 235, 235],
    };

    expect(await labelLastRectangle(getTileColor, [WALL, chair])).toBe(
      FOREGROUND,
    );
  });

  it('keeps a dark table leg of the floor’s hue', async () => {
    const leg = { x: 48, y: 40, width: 4, height: 30, color: [90, 69, 48] };

    expect(await labelLastRectangle(() => OAK, [WALL, leg])).toBe(FOREGROUND);
  });

  it('keeps a rug that is larger than the floor around it', async () => {
    const rug = { x: 13, y: 35, width: 74, height: 58, color: [112, 112, 112] };

    expect(await labelLastRectangle(getPlankColor, [WALL, rug])).toBe(
      FOREGROUND,
    );
  });

  it('covers a sun patch on planks', async () => {
    expect(await labelLastRectangle(getPlankColor, [WALL, SUN_PATCH])).toBe(
      BACKGROUND,
    );
  });

  it('covers a sun patch that crosses the outline of a partly marked floor', async () => {
    expect(await labelLastRectangle(() => OAK, [{ ...SUN_PATCH, y: 8 }])).toBe(
      BACKGROUND,
    );
  });

  it('covers the part of the floor that a bed separates from the rest', async () => {
    const bed = { ...SOFA, x: 30, y: 5, width: 55, height: 95 };
    const rightPart = { x: 85, y: 20, width: 15, height: 80, color: OAK };

    expect(await labelLastRectangle(() => OAK, [WALL, bed, rightPart])).toBe(
      BACKGROUND,
    );
  });

  it('keeps a pale object that touches a sun patch', async () => {
    const stool = { x: 40, y: 40, width: 20, height: 20, color: WHITE };

    expect(
      await labelLastRectangle(getPlankColor, [WALL, SUN_PATCH, stool]),
    ).toBe(FOREGROUND);
  });

  it('keeps matching chairs that stand all over a plain carpet', async () => {
    const chairs = [12, 72].flatMap(x =>
      [30, 72].map(y => ({ x, y, width: 16, height: 16, color: BLUE })),
    );

    expect(await labelLastRectangle(() => WHITE, [WALL, ...chairs])).toBe(
      FOREGROUND,
    );
  });
});

it('labels nothing outside the area of any image, however small or noisy', async () => {
  const edgeArbitrary = fc.integer({ min: 1, max: 12 });
  const bytesArbitrary = fc.uint8Array({ minLength: 576, maxLength: 576 });
  await fc.assert(
    fc.asyncProperty(
      edgeArbitrary,
      edgeArbitrary,
      bytesArbitrary,
      fc.boolean(),
      async (width, height, data, isFloor) => {
        const isInArea = index => data[4 * index + 3] > 60;
        const graph = await createAreaGraph(
          { data, width, height },
          new ChunkedTask(),
          isInArea,
          isFloor,
        );

        const labels = await segmentSurface(graph);

        expect(
          labels.every(
            (label, index) => isInArea(index) || label === UNLABELED,
          ),
        ).toBe(true);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 12 },
  );
});
