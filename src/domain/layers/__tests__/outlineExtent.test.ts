import {
  calculateExtendedOutline,
  hasExtendedOutline,
  moveLayerCorners,
} from '..';
import {
  buildHardFinishLayer,
  buildWallLayer,
} from '../../../testing/factories/surfaceLayers';
import { containsPoint } from '../../geometry';

/** A small rectangle in the corner of a room. Its first two edges follow the walls. */
const FLOOR_CORNERS = [
  { x: 0.3, y: 0.66 },
  { x: 0.5, y: 0.6 },
  { x: 0.7, y: 0.66 },
  { x: 0.5, y: 0.78 },
];
const floor = buildHardFinishLayer({ corners: FLOOR_CORNERS });

it.each([
  ['the bottom left of the photo', true, { x: 0.01, y: 0.99 }],
  ['the base of the right wall', true, { x: 0.99, y: 0.76 }],
  ['the right wall', false, { x: 0.99, y: 0.73 }],
  ['the left wall', false, { x: 0.01, y: 0.73 }],
])('an extended floor covers %s: %s', (_description, expected, point) => {
  expect(containsPoint(calculateExtendedOutline(floor), point)).toBe(expected);
});

it('extends a ceiling to the top of the photo', () => {
  const ceiling = buildHardFinishLayer({
    kind: 'ceiling',
    corners: FLOOR_CORNERS.map(({ x, y }) => ({ x: 1 - x, y: 1 - y })),
  });

  expect(
    containsPoint(calculateExtendedOutline(ceiling), { x: 0.01, y: 0.01 }),
  ).toBe(true);
});

it('does not extend a wall', () => {
  expect(calculateExtendedOutline(buildWallLayer())).toBeNull();
});

it('keeps an outline extended when a corner moves', () => {
  const extendedFloor = { ...floor, points: calculateExtendedOutline(floor) };

  const movedFloor = moveLayerCorners(extendedFloor, [
    { x: 0.25, y: 0.7 },
    ...FLOOR_CORNERS.slice(1),
  ]);

  expect(hasExtendedOutline(movedFloor)).toBe(true);
});

it('does not count an outline on the corners as extended', () => {
  expect(hasExtendedOutline(floor)).toBe(false);
});
