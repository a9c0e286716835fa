import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../../../testing/geometryArbitraries';
import { ChunkedTask } from '../../../ChunkedTask';
import { sumBy } from '../../statistics';
import { findMinimumCut } from '../findMinimumCut';

const ITEMS = [0, 1, 2, 3, 4];
const PAIRS = ITEMS.flatMap(first =>
  ITEMS.slice(first + 1).map(second => ({ first, second })),
);
const SUBSETS = ITEMS.reduce<number[][]>(
  (subsets, item) => subsets.flatMap(subset => [subset, [...subset, item]]),
  [[]],
);

function createIntegersArbitrary(count, min, max) {
  return fc.array(fc.integer({ min, max }), {
    minLength: count,
    maxLength: count,
  });
}

it('finds the best of all selections', async () => {
  await fc.assert(
    fc.asyncProperty(
      createIntegersArbitrary(ITEMS.length, -20, 20),
      createIntegersArbitrary(PAIRS.length, 0, 6),
      async (scores, costs) => {
        const links = PAIRS.map((pair, index) => ({
          ...pair,
          cost: costs[index],
        }));
        const scoreSelection = (items: number[]) =>
          sumBy(items, item => scores[item]) -
          sumBy(links, ({ first, second, cost }) =>
            items.includes(first) === items.includes(second) ? 0 : cost,
          );

        const selection = await findMinimumCut(
          new ChunkedTask(),
          new Map(scores.entries()),
          links,
        );

        expect(scoreSelection([...selection])).toBe(
          Math.max(...SUBSETS.map(scoreSelection)),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('leaves out an item with a score of 0', async () => {
  expect(
    await findMinimumCut(new ChunkedTask(), new Map([['item', 0]]), []),
  ).toEqual(new Set());
});
