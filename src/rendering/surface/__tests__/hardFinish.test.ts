import { buildHardFinishLayer } from '../../../testing/factories/surfaceLayers';
import {
  buildTexturedProduct,
  FULL_PHOTO_FIELDS,
  renderSurface,
} from '../../../testing/surfacePixels';

/** Blue 10 cm tiles with red 2 cm grout, at 1 pixel a centimetre. */
function renderTiles(params, overrides = {}) {
  return renderSurface(
    buildHardFinishLayer({
      ...FULL_PHOTO_FIELDS,
      kind: 'tile',
      widthM: '0.4',
      heightM: '0.2',
      productSnapshots: [buildTexturedProduct('blue')],
      params: {
        pieceWidthM: 0.1,
        pieceLengthM: 0.1,
        groutWidthM: 0.02,
        groutColor: '#FF0000',
        ...params,
      },
      ...overrides,
    }),
  );
}

it('lays straight tiles at their width and length', async () => {
  const floor = await renderTiles({ layout: 'straight', pieceLengthM: 0.2 });

  expect(floor.describeRow(5)).toBe('RBBBBBBBBR'.repeat(4));
  expect(floor.describeColumn(5)).toMatch(/^RB{18}R$/);
});

it('draws grout at its width', async () => {
  const floor = await renderTiles({ layout: 'straight', groutWidthM: 0.04 });

  expect(floor.describeRow(5)).toBe('RRBBBBBBRR'.repeat(4));
});

it('draws grout in its colour', async () => {
  const floor = await renderTiles({
    layout: 'straight',
    groutColor: '#00FF00',
  });

  expect(floor.describeRow(5)).toBe('GBBBBBBBBG'.repeat(4));
});

it('starts each row of staggered tiles half a tile later', async () => {
  const floor = await renderTiles({ layout: 'staggered' });

  expect(floor.describeColumn(5)).toBe('RBBBBBBBBR'.repeat(2));
  expect(floor.describeColumn(15)).toBe('BBBBRRBBBB'.repeat(2));
});

it('draws diagonal joints at 45 degrees through the centre', async () => {
  const floor = await renderTiles({ layout: 'diagonal' });

  const onDiagonal = [1, 2, 3, 4, 5].map(
    step => floor.describeRow(10 + step)[20 + step],
  );
  expect(onDiagonal.join('')).toBe('RRRRR');
  expect(floor.describeRow(10).slice(24, 31)).toBe('BBBBBBB');
});

it('lays herringbone pieces along both diagonals', async () => {
  const floor = await renderTiles({
    layout: 'herringbone',
    pieceWidthM: 0.0707,
    pieceLengthM: 0.2121,
    groutWidthM: 0.015,
  });

  // The first piece runs down from the top left corner, and ends on the side of the second.
  const steps = Array.from({ length: 10 }, (_value, index) => index);
  const alongFirst = steps.map(step => floor.describeRow(5 + step)[step]);
  const alongSecond = steps.map(
    step => floor.describeRow(19 - step)[15 + step],
  );
  expect(alongFirst.join('')).toMatch(/^B+$/);
  expect(alongSecond.join('')).toMatch(/^B+$/);
  expect(floor.describeRow(17)[12]).toBe('R');
});

it('draws no joints in the continuous layout', async () => {
  const floor = await renderTiles({ layout: 'continuous' });

  expect(floor.describeRow(10)).toMatch(/^B{40}$/);
});

it('keeps the motif whole on each tile when the texture shows one tile', async () => {
  const productSnapshots = [buildTexturedProduct('marked', '0.1')];

  const floor = await renderTiles(
    { layout: 'straight', groutWidthM: 0 },
    { productSnapshots },
  );

  expect(floor.describeRow(2)).toBe('RRRRRBBBBB'.repeat(4));
});

it('varies the tone from board to board', async () => {
  const floor = await renderTiles(
    { layout: 'straight', groutWidthM: 0 },
    { kind: 'floor', productSnapshots: [buildTexturedProduct('gray')] },
  );

  const tones = [5, 15, 25, 35].map(x => floor.getColor({ x, y: 5 })[1]);
  expect(Math.max(...tones) - Math.min(...tones)).toBeGreaterThan(5);
});
