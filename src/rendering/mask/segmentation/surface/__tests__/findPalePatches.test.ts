import { drawPixels, SIZE_PX } from '../../../../../testing/segmentationPixels';
import { ChunkedTask } from '../../../ChunkedTask';
import { createAreaGraph } from '../areaGraph';
import { findPalePatches } from '../findPalePatches';
import { findPatches } from '../findPatches';
import { measureArea } from '../patchGroups';

const ASH = [210, 185, 150];
const WALNUT = [105, 80, 55];
const GREY = [170, 170, 170];
const WALL = { x: 0, y: 0, width: SIZE_PX, height: 20, color: [90, 120, 170] };
const CREAM_PATCH = {
  x: 20,
  y: 45,
  width: 60,
  height: 40,
  color: [238, 232, 222],
};

/** Marks the floor below `WALL`, and returns the area of its pale patches. */
async function measurePaleArea(floorColor, rectangles) {
  const graph = await createAreaGraph(
    drawPixels(() => floorColor, [WALL, ...rectangles]),
    new ChunkedTask(),
    index => index >= WALL.height * SIZE_PX,
    true,
  );
  const { patches } = await findPatches(graph);
  return measureArea(findPalePatches(graph, patches));
}

it('finds a cream rug on pale wood', async () => {
  expect(await measurePaleArea(ASH, [CREAM_PATCH])).toBe(
    CREAM_PATCH.width * CREAM_PATCH.height,
  );
});

it('skips a sun patch, which is far brighter than the wood', async () => {
  expect(await measurePaleArea(WALNUT, [CREAM_PATCH])).toBe(0);
});

it('skips glare, which reaches the wall', async () => {
  const glare = { ...CREAM_PATCH, y: WALL.height };

  expect(await measurePaleArea(ASH, [glare])).toBe(0);
});

it('does not take a wooden chest on a grey floor for the floor', async () => {
  const chest = { x: 30, y: WALL.height, width: 30, height: 15, color: ASH };

  expect(await measurePaleArea(GREY, [chest, CREAM_PATCH])).toBe(0);
});
