import { createRectangleQuad } from '../../../domain/geometry';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import {
  buildTexturedProduct,
  FULL_PHOTO_FIELDS,
  renderSurface,
} from '../../../testing/surfacePixels';

function renderWall(overrides = {}) {
  const productSnapshots = [buildTexturedProduct('marked')];
  return renderSurface(
    buildWallLayer({ ...FULL_PHOTO_FIELDS, productSnapshots, ...overrides }),
  );
}

function renderBands(bandDirection) {
  const productSnapshots = ['red', 'lime', 'blue'].map(name =>
    buildTexturedProduct(name),
  );
  const bands = ['0.2', '0.5', '0.3'].map((share, index) => ({
    share,
    productId: productSnapshots[index].productId,
  }));
  return renderWall({ productSnapshots, params: { bands, bandDirection } });
}

it('repeats the texture at its real size, unmirrored, from the top left corner', async () => {
  const wall = await renderWall();

  expect(wall.describeRow(2)).toBe('RRRRRBBBBB'.repeat(4));
  expect(wall.describeColumn(2)).toBe('RRRRRBBBBB'.repeat(2));
});

it('drops every second column by half a repeat', async () => {
  const wall = await renderWall({ params: { patternMatch: 'halfDrop' } });

  expect(wall.describeColumn(12)).toBe('BBBBBRRRRR'.repeat(2));
  expect(wall.describeColumn(22)).toBe('RRRRRBBBBB'.repeat(2));
});

it('moves the pattern by its offset in metres', async () => {
  const wall = await renderWall({ params: { offsetXM: 0.2 } });

  expect(wall.describeRow(2)).toBe('BBRRRRRBBB'.repeat(4));
});

it('rotates the pattern clockwise', async () => {
  const wall = await renderWall({ params: { rotationDegrees: 90 } });

  expect(wall.describeRow(2)).toBe('BBBBBRRRRR'.repeat(4));
});

it('joins vertical bands at their shares of the width', async () => {
  const wall = await renderBands('vertical');

  expect(wall.describeRow(10)).toMatch(/^R{8}G{20}B{12}$/);
});

it('joins horizontal bands at their shares of the height', async () => {
  const wall = await renderBands('horizontal');

  expect(wall.describeColumn(10)).toMatch(/^R{4}G{10}B{6}$/);
});

it('foreshortens the far half of an oblique wall', async () => {
  // The right edge is three times as distant, so the middle of the wall is at 3/4 of the photo.
  const corners = [
    { x: 0, y: -1 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 2 },
  ];

  const wall = await renderWall({
    corners,
    productSnapshots: [buildTexturedProduct('marked', '4')],
  });

  expect(wall.describeRow(10)).toMatch(/^.{2}R{27}.{2}B{8}.$/);
});

it('averages a pattern that is finer than a pixel', async () => {
  const wall = await renderWall({
    productSnapshots: [buildTexturedProduct('marked', '0.03')],
  });

  const reds = [3, 4, 5, 6, 7].map(x => wall.getColor({ x, y: 5 })[0]);
  expect(Math.max(...reds) - Math.min(...reds)).toBeLessThan(5);
});

describe('an outline that is narrower than the plane', () => {
  const points = createRectangleQuad({ x: 0.3, y: 0, width: 0.3, height: 1 });

  it('limits the covered area', async () => {
    const wall = await renderWall({ points });

    expect(wall.describeRow(2)).toMatch(/^\.{12}[RB]{12}\.{16}$/);
  });

  it('keeps the pattern aligned to the corners', async () => {
    const wall = await renderWall({ points });

    expect(wall.describeRow(2).slice(12, 24)).toBe('RRRBBBBBRRRR');
  });
});

it('leaves overlapping cut-outs uncovered', async () => {
  const cutouts = [0.25, 0.4].map(x =>
    createRectangleQuad({ x, y: 0.25, width: 0.25, height: 0.5 }),
  );

  const wall = await renderWall({ params: { cutouts } });

  expect(wall.describeRow(7)).toMatch(/^B{10}\.{16}B{14}$/);
});

it('draws a warm neutral material before a product is chosen', async () => {
  const wall = await renderWall({ productSnapshots: [] });

  const [red, , blue] = wall.getColor({ x: 20, y: 10 });
  expect(red - blue).toBeGreaterThan(20);
});
