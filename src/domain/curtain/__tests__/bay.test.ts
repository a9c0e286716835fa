import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { canAddBaySide, createBaySide } from '../bay';

it('shares the corners of the edge that a side joins', () => {
  const center = buildCurtainLayer();

  const { corners } = createBaySide(center, 'left', 'Bay left');

  expect([corners[1], corners[2]]).toEqual([
    center.corners[0],
    center.corners[3],
  ]);
});

it('marks the width of a side as an estimate', () => {
  const side = createBaySide(buildCurtainLayer(), 'right', 'Bay right');

  expect(side.isWidthMeasured).toBe(false);
});

it('offers only an edge that no other curtain meets', () => {
  const center = buildCurtainLayer();
  const layers = [center, createBaySide(center, 'left', 'Bay left')];

  expect(canAddBaySide(center, 'left', layers)).toBe(false);
  expect(canAddBaySide(center, 'right', layers)).toBe(true);
});
