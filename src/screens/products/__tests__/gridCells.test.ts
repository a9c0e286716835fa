import { findNearestCell, getCellOrigin } from '../form/gridCells';

const GRID = { cellCount: 6, columnCount: 4, pitch: 80 };

it('starts the second row after the last column', () => {
  expect(getCellOrigin(GRID, 4)).toEqual({ x: 0, y: 80 });
});

it.each([
  ['more than half over a cell', { x: 41, y: 41 }, 5],
  ['above and left of the grid', { x: -200, y: -200 }, 0],
  ['right of the first row', { x: 900, y: 0 }, 3],
  ['below the first column', { x: 0, y: 900 }, 4],
  ['over an empty cell', { x: 240, y: 80 }, 5],
])(
  'finds the nearest cell to an origin %s',
  (_description, origin, expectedIndex) => {
    expect(findNearestCell(GRID, origin)).toBe(expectedIndex);
  },
);
