import * as fc from 'fast-check';
import { createSearchIndex, searchItems } from '../search';

const TEXT = fc
  .array(fc.constantFrom('a', 'b', ' '), { maxLength: 5 })
  .map(characters => characters.join(''));

it('returns exactly the items that contain every word of the query', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(TEXT), TEXT, async (items, query) => {
      const expected = items.filter(item =>
        query.split(' ').every(word => item.includes(word)),
      );

      expect(
        searchItems(
          createSearchIndex(items, item => [item]),
          query,
        ),
      ).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
