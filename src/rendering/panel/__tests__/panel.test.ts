import { createRectangleQuad } from '../../../domain/geometry';
import { buildPanelLayer } from '../../../testing/factories/surfaceLayers';
import {
  buildTexturedProduct,
  FULL_PHOTO_FIELDS,
  renderSurface,
} from '../../../testing/surfacePixels';

const GRAY = buildTexturedProduct('gray');
const RED = buildTexturedProduct('red');
const BLUE = buildTexturedProduct('blue');

/** A 40 × 20 cm panel with a 20 cm grid, at 1 pixel a centimetre. */
function renderPanel(
  { shape = 'square', gridSizeM = 0.2, product = GRAY, ...params },
  overrides = {},
) {
  return renderSurface(
    buildPanelLayer({
      ...FULL_PHOTO_FIELDS,
      widthM: '0.4',
      heightM: '0.2',
      productSnapshots: [GRAY, RED, BLUE],
      params: {
        trim: 'none',
        center: { shape, gridSizeM, productId: product.productId },
        ...params,
      },
      ...overrides,
    }),
  );
}

function getTone(panel, [x, y]) {
  return panel.getColor({ x, y })[1];
}

describe.each(['upholstered', 'hard'])('%s', construction => {
  it.each([
    { shape: 'diamond', seam: [15, 15], face: [20, 10] },
    { shape: 'square', seam: [19, 10], face: [10, 10] },
    { shape: 'round', seam: [16, 16], face: [10, 10] },
    { shape: 'herringbone', seam: [10, 10], face: [6, 13] },
    { shape: 'fluted', seam: [9, 10], face: [15, 10] },
    { shape: 'hexagon', seam: [19, 10], face: [10, 10] },
  ])('$shape has a dark seam at $seam', async ({ shape, seam, face }) => {
    const panel = await renderPanel({ shape, construction });

    expect(getTone(panel, seam)).toBeLessThan(0.8 * getTone(panel, face));
  });
});

it('stretches the grid to a whole number of cells', async () => {
  const exact = await renderPanel({ gridSizeM: 0.2 });
  const inexact = await renderPanel({ gridSizeM: 0.17 });

  expect(getTone(inexact, [19, 10])).toBe(getTone(exact, [19, 10]));
});

it('lowers the padding around a button', async () => {
  const plain = await renderPanel({ shape: 'round' });
  const buttoned = await renderPanel({ shape: 'round', trim: 'buttons' });

  expect(getTone(buttoned, [10, 8])).toBeLessThan(
    0.85 * getTone(plain, [10, 8]),
  );
});

it('draws metal trim along the seams only', async () => {
  const panel = await renderPanel({ trim: 'metal', product: BLUE });

  expect(panel.getColor({ x: 19, y: 10 })[0]).toBeGreaterThan(120);
  expect(panel.getColor({ x: 10, y: 10 })[0]).toBeLessThan(60);
});

it('draws side panels with their own finish at the left and the right', async () => {
  const surround = {
    layout: 'sides',
    shape: 'square',
    gridSizeM: 0.2,
    widthM: 0.1,
    productId: RED.productId,
  };

  const panel = await renderPanel({ product: BLUE, surround });

  expect(panel.describeRow(10)).toMatch(/^R{10}B{20}R{10}$/);
  expect(panel.describeColumn(20)).toMatch(/^B{20}$/);
});

it('draws a border around all four sides', async () => {
  const surround = {
    layout: 'border',
    shape: 'square',
    gridSizeM: 0.2,
    widthM: 0.05,
    productId: RED.productId,
  };

  const panel = await renderPanel({ product: BLUE, surround });

  expect(panel.describeRow(10)).toMatch(/^R{5}B{30}R{5}$/);
  expect(panel.describeColumn(15)).toMatch(/^R{5}B{10}R{5}$/);
});

it('casts a shadow on the wall below it', async () => {
  const corners = createRectangleQuad({ x: 0, y: 0, width: 1, height: 0.5 });

  const panel = await renderPanel({}, { corners, heightM: '0.1' });

  expect(getTone(panel, [20, 10])).toBeLessThan(getTone(panel, [20, 18]) - 20);
});
