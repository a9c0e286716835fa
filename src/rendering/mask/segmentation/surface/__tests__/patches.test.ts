import { drawPixels } from '../../../../../testing/segmentationPixels';
import { ChunkedTask } from '../../../ChunkedTask';
import { createAreaGraph } from '../areaGraph';
import { findBorders } from '../borders';
import { createPatches } from '../patches';
import { createRegions, mergeRegions } from '../regions';
import { findSuperpixels } from '../superpixels';

it('gives a contact no contrast if a pole lies along less than half of it', async () => {
  const task = new ChunkedTask();
  const pole = { x: 48, y: 70, width: 3, height: 30, color: [20, 20, 20] };
  const pixels = drawPixels(() => [200, 200, 200], [pole]);
  const graph = await createAreaGraph(pixels, task, () => true, false);
  const superpixels = await findSuperpixels(graph);
  const isLeftOfPole = ({ x }) => x < pole.x;
  const regions = await createRegions(
    task,
    superpixels,
    await findBorders(graph, superpixels),
    ({ first, second }) =>
      isLeftOfPole(first) === isLeftOfPole(second) ? 0 : 1,
  );

  const halves = await createPatches(graph, await mergeRegions(task, regions));

  expect(halves.map(half => half.contacts[0].contrast)).toEqual([0, 0]);
});
