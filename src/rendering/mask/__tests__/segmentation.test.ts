import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../testing/geometryArbitraries';
import { ChunkedTask } from '../ChunkedTask';
import { BACKGROUND, FOREGROUND, UNLABELED } from '../segmentation/labels';
import { createPixelGraph } from '../segmentation/pixelGraph';
import { segmentProduct } from '../segmentation/segmentProduct';
import { segmentSurface } from '../segmentation/segmentSurface';

const SIZE_PX = 100;
const WHITE = [200, 200, 200];
const SOFA = { x: 20, y: 60, width: 50, height: 40, color: [170, 40, 40] };

function createGraph(getSurfaceColor, rectangles) {
  const data = new Uint8Array(4 * SIZE_PX * SIZE_PX).fill(255);
  for (let row = 0; row < SIZE_PX; row++) {
    for (let column = 0; column < SIZE_PX; column++) {
      const rectangle = rectangles.findLast(
        ({ x, y, width, height }) =>
          column >= x && column < x + width && row >= y && row < y + height,
      );
      data.set(
        rectangle?.color ?? getSurfaceColor(column),
        4 * (row * SIZE_PX + column),
      );
    }
  }
  return createPixelGraph(
    { data, width: SIZE_PX, height: SIZE_PX },
    new ChunkedTask(),
  );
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
    expect(
      await measureForeground(x => (x % 10 < 5 ? WHITE : [90, 120, 170]), []),
    ).toBeCloseTo(1, 1);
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
