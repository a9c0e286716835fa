import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../testing/geometryArbitraries';
import { ChunkedTask } from '../ChunkedTask';
import { BACKGROUND, FOREGROUND, UNLABELED } from '../segmentation/labels';
import { createPixelGraph } from '../segmentation/pixelGraph';
import { segmentProduct } from '../segmentation/segmentProduct';
import { segmentSurface } from '../segmentation/segmentSurface';

const SIZE_PX = 100;
const WHITE = [200, 200, 200];
const BLUE = [90, 120, 170];
const SOFA = { x: 20, y: 60, width: 50, height: 40, color: [170, 40, 40] };

function createGraph(getSurfaceColor, rectangles, isInArea?) {
  const data = new Uint8Array(4 * SIZE_PX * SIZE_PX).fill(255);
  for (let row = 0; row < SIZE_PX; row++) {
    for (let column = 0; column < SIZE_PX; column++) {
      const rectangle = rectangles.findLast(
        ({ x, y, width, height }) =>
          column >= x && column < x + width && row >= y && row < y + height,
      );
      data.set(
        rectangle?.color ?? getSurfaceColor(column, row),
        4 * (row * SIZE_PX + column),
      );
    }
  }
  return createPixelGraph(
    { data, width: SIZE_PX, height: SIZE_PX },
    new ChunkedTask(),
    isInArea,
  );
}

function getStripeColor(x) {
  return x % 10 < 5 ? WHITE : BLUE;
}

function getCenterLabel(labels, { x, y, width, height }) {
  return labels[
    Math.floor(y + height / 2) * SIZE_PX + Math.floor(x + width / 2)
  ];
}

/** Returns the label at the centre of the last of `rectangles`. */
async function labelLastRectangle(
  getSurfaceColor,
  rectangles,
  isFloor = false,
) {
  const labels = await segmentSurface(
    await createGraph(getSurfaceColor, rectangles),
    isFloor,
  );
  return getCenterLabel(labels, rectangles.at(-1));
}

/** Returns the foreground's area over the sofa's. */
async function measureForeground(getSurfaceColor, rectangles, isFloor = false) {
  const labels = await segmentSurface(
    await createGraph(getSurfaceColor, [SOFA, ...rectangles]),
    isFloor,
  );
  return (
    labels.filter(label => label === FOREGROUND).length /
    (SOFA.width * SOFA.height)
  );
}

describe('segmentSurface finds the sofa and nothing else', () => {
  it('on a wall that darkens from one side to the other', async () => {
    expect(
      await measureForeground(x => WHITE.map(value => value - x), []),
    ).toBeCloseTo(1, 1);
  });

  it('on a wall with a sun patch', async () => {
    const sunPatch = {
      x: 10,
      y: 10,
      width: 25,
      height: 20,
      color: [250, 248, 244],
    };

    expect(await measureForeground(() => WHITE, [sunPatch])).toBeCloseTo(1, 1);
  });

  it('when its cushion has the colour of the wall', async () => {
    const cushion = { x: 38, y: 75, width: 13, height: 13, color: WHITE };

    expect(await measureForeground(() => WHITE, [cushion])).toBeCloseTo(1, 1);
  });

  it('on striped wallpaper', async () => {
    expect(await measureForeground(getStripeColor, [])).toBeCloseTo(1, 1);
  });

  it('on a wooden floor that the sun bleaches', async () => {
    const sunPatch = {
      x: 10,
      y: 10,
      width: 30,
      height: 30,
      color: [255, 240, 200],
    };

    expect(
      await measureForeground(() => [150, 115, 80], [sunPatch], true),
    ).toBeCloseTo(1, 1);
  });
});

it('segmentSurface keeps a white skirting board in front of a cream wall', async () => {
  const skirting = { x: 0, y: 94, width: 100, height: 6, color: WHITE };

  const labels = await segmentSurface(
    await createGraph(() => [205, 198, 190], [skirting]),
    false,
  );

  expect(labels[97 * SIZE_PX + 50]).toBe(FOREGROUND);
});

describe('segmentSurface on a wall', () => {
  it('keeps a darker object that has the hue of the wall and a sharp outline', async () => {
    const greySofa = { ...SOFA, color: [160, 160, 160] };

    expect(await labelLastRectangle(() => WHITE, [greySofa])).toBe(FOREGROUND);
  });

  it('keeps the part of a picture that has the colour of the wall', async () => {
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

  it("keeps a ribbed headboard that has the colour of the wallpaper's motifs", async () => {
    const getWallpaperColor = (x, y) =>
      x % 12 > 7 && y % 12 > 7 ? BLUE : WHITE;
    const headboard = { x: 20, y: 86, width: 56, height: 14, color: BLUE };
    const seams = [28, 36, 44, 52, 60, 68].map(x => ({
      ...headboard,
      x,
      width: 1,
      color: [75, 100, 142],
    }));

    const labels = await segmentSurface(
      await createGraph(getWallpaperColor, [headboard, ...seams]),
      false,
    );

    expect(getCenterLabel(labels, headboard)).toBe(FOREGROUND);
  });
});

describe('segmentSurface on a floor', () => {
  const FLOOR_TOP_ROW = 30;
  const SUN_PATCH = {
    x: 10,
    y: 10,
    width: 30,
    height: 30,
    color: [255, 240, 200],
  };
  const isOnFloor = index => index >= FLOOR_TOP_ROW * SIZE_PX;
  const getTileColor = (x, y) =>
    x % 20 === 0 || y % 20 === 0 ? [120, 120, 120] : WHITE;
  const getPlankColor = x => (x % 10 < 5 ? [150, 115, 80] : [135, 103, 72]);

  it("keeps an object of the floor's hue that rises above the far edge", async () => {
    const wall = {
      x: 0,
      y: 0,
      width: SIZE_PX,
      height: FLOOR_TOP_ROW,
      color: BLUE,
    };
    const chair = {
      x: 41,
      y: 10,
      width: 19,
      height: 50,
      color: [235, 235, 235],
    };

    const labels = await segmentSurface(
      await createGraph(getTileColor, [wall, chair], isOnFloor),
      true,
    );

    expect(getCenterLabel(labels, chair)).toBe(FOREGROUND);
  });

  it('covers a sun patch that crosses the outline of a partly marked floor', async () => {
    const labels = await segmentSurface(
      await createGraph(() => [150, 115, 80], [SUN_PATCH], isOnFloor),
      true,
    );

    expect(labels).not.toContain(FOREGROUND);
  });

  it('keeps a bed that spreads over as much of the area as the planks do', async () => {
    const bed = { x: 15, y: 15, width: 70, height: 50, color: [112, 112, 112] };

    expect(await labelLastRectangle(getPlankColor, [bed], true)).toBe(
      FOREGROUND,
    );
  });

  it('covers a sun patch on planks', async () => {
    expect(await labelLastRectangle(getPlankColor, [SUN_PATCH], true)).toBe(
      BACKGROUND,
    );
  });

  it('keeps a pale object that touches a sun patch', async () => {
    const stool = { x: 40, y: 10, width: 20, height: 20, color: WHITE };

    expect(
      await labelLastRectangle(getPlankColor, [SUN_PATCH, stool], true),
    ).toBe(FOREGROUND);
  });

  it('keeps matching chairs that stand all over a plain carpet', async () => {
    const chairs = [12, 72].flatMap(x =>
      [12, 72].map(y => ({ x, y, width: 16, height: 16, color: BLUE })),
    );

    expect(await labelLastRectangle(() => WHITE, chairs, true)).toBe(
      FOREGROUND,
    );
  });
});

it('segmentProduct keeps an off-white lampshade on a white backdrop', async () => {
  const shade = { x: 30, y: 30, width: 40, height: 40, color: [246, 245, 240] };

  const labels = await segmentProduct(
    await createGraph(() => [255, 255, 255], [shade]),
  );

  expect([labels[50 * SIZE_PX + 50], labels[50 * SIZE_PX + 25]]).toEqual([
    FOREGROUND,
    BACKGROUND,
  ]);
});

it('segments any image, however small or noisy, and labels nothing outside its area', async () => {
  const edgeArbitrary = fc.integer({ min: 1, max: 12 });
  const bytesArbitrary = fc.uint8Array({ minLength: 576, maxLength: 576 });
  await fc.assert(
    fc.asyncProperty(
      edgeArbitrary,
      edgeArbitrary,
      bytesArbitrary,
      fc.boolean(),
      async (width, height, data, isFloor) => {
        const graph = await createPixelGraph(
          { data, width, height },
          new ChunkedTask(),
          index => data[4 * index + 3] > 60,
        );

        const labels = await segmentSurface(graph, isFloor);

        expect(
          labels.every(
            (label, index) => graph.isInside[index] || label === UNLABELED,
          ),
        ).toBe(true);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 12 },
  );
});
