import { calculateRowTop, findDropIndex } from '../rowPositions';

const ROWS = [
  { id: 'first', height: 48 },
  { id: 'tall', height: 96 },
  { id: 'last', height: 48 },
];

it.each([
  [47, 0],
  [49, 1],
  [144, 2],
])('drops the first row, dragged down %i pt, at index %i', (top, expected) => {
  expect(findDropIndex(ROWS, { ...ROWS[0], top })).toBe(expected);
});

it('moves a passed row by the height of the dragged row', () => {
  expect(calculateRowTop(ROWS, 'first', { ...ROWS[1], top: 10 })).toBe(96);
});
