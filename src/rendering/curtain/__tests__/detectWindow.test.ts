import { calculateBounds } from '../../../domain/geometry';
import { detectWindow } from '../analysis/detectWindow';
import { buildPixels, getRoomColor } from './curtainPixels';

const PHOTO_SIZE_PX = 160;

const pixels = buildPixels(PHOTO_SIZE_PX, getRoomColor);

it('overlaps a bright window on every side', () => {
  expect(calculateBounds(detectWindow(pixels, []))).toEqual({
    x: expect.closeTo(0.16),
    y: expect.closeTo(0.15),
    width: expect.closeTo(0.68),
    height: expect.closeTo(0.58),
  });
});

it('finds nothing on a plain wall', () => {
  const wallPixels = buildPixels(PHOTO_SIZE_PX, () => [200, 200, 200]);

  expect(detectWindow(wallPixels, [])).toBeUndefined();
});

it('skips a window that already has a curtain', () => {
  expect(detectWindow(pixels, [detectWindow(pixels, [])])).toBeUndefined();
});

it.each([-0.5, 1.5])(
  'aims the top and bottom edges at a vanishing point at x = %s',
  vanishingX => {
    const obliquePixels = buildPixels(PHOTO_SIZE_PX, (x, y) => {
      const scale = (x - vanishingX) / (0.5 - vanishingX);
      return getRoomColor(x, 0.5 + (y - 0.5) / scale);
    });

    const [topLeft, topRight, bottomRight, bottomLeft] = detectWindow(
      obliquePixels,
      [],
    );

    const leftDrop = bottomLeft.y - topLeft.y;
    const rightDrop = bottomRight.y - topRight.y;
    const intersectionX =
      topLeft.x +
      ((topRight.x - topLeft.x) * leftDrop) / (leftDrop - rightDrop);
    expect(Math.abs(intersectionX - vanishingX)).toBeLessThan(0.1);
  },
);
