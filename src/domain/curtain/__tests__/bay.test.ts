import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { mapQuad } from '../../geometry';
import { translateLayer } from '../../layers';
import type { CurtainLayer, PhotoPoint } from '../../records';
import {
  canAddBaySide,
  createBaySide,
  listBayNeighbors,
  listBaySnapPoints,
  moveSharedCorner,
} from '../bay';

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

it('lists only the curtains that share a corner as neighbours', () => {
  const center = buildCurtainLayer();
  const left = createBaySide(center, 'left', 'Bay left');
  const right = createBaySide(center, 'right', 'Bay right');

  expect(listBayNeighbors(left, [left, center, right])).toEqual([center]);
});

it('snaps only to the corners that are not already shared', () => {
  const center = buildCurtainLayer();
  const left = createBaySide(center, 'left', 'Bay left');

  expect(listBaySnapPoints(center, [left])).toEqual([
    left.corners[0],
    left.corners[3],
  ]);
});

describe('moveSharedCorner', () => {
  const center = buildCurtainLayer();
  const left = createBaySide(center, 'left', 'Bay left');

  function moveCenterCorner(
    cornerIndex: number,
    point: PhotoPoint,
  ): CurtainLayer {
    return buildCurtainLayer({
      corners: mapQuad(center.corners, (corner, index) =>
        index === cornerIndex ? point : corner,
      ),
    });
  }

  it('moves the corner that meets the moved one', () => {
    const point = { x: 0.25, y: 0.8 };

    const { corners } = moveSharedCorner(
      left,
      center,
      moveCenterCorner(3, point),
    );

    expect(corners).toEqual([
      left.corners[0],
      left.corners[1],
      point,
      left.corners[3],
    ]);
  });

  it('ignores a corner that is not shared', () => {
    const moved = moveCenterCorner(1, { x: 0.9, y: 0.1 });

    expect(moveSharedCorner(left, center, moved)).toBe(left);
  });

  it('ignores a move of the whole curtain', () => {
    const moved = translateLayer(center, { x: 0.1, y: 0 });

    expect(moveSharedCorner(left, center, moved)).toBe(left);
  });

  it('leaves a locked neighbour unchanged', () => {
    const locked = { ...left, isLocked: true };
    const moved = moveCenterCorner(0, { x: 0.25, y: 0.1 });

    expect(moveSharedCorner(locked, center, moved)).toBe(locked);
  });

  it('leaves a neighbour unchanged when its corners would cross', () => {
    const moved = moveCenterCorner(0, { x: -0.2, y: 0.15 });

    expect(moveSharedCorner(left, center, moved)).toBe(left);
  });
});
