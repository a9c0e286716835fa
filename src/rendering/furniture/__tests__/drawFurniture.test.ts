import { transformFurniture } from '../../../domain/furniture/furnitureBox';
import { createRectangleQuad } from '../../../domain/geometry';
import { encodeRectangles } from '../../../testing/encodeRectangles';
import {
  buildFurnitureLayer,
  buildFurnitureSnapshot,
} from '../../../testing/factories/furnitureLayer';
import { PHOTO_SIZE, renderSurface } from '../../../testing/surfacePixels';

const CENTER = { x: 20, y: 10 };

/** Fills x = 10 to 29 and y = 5 to 14 of the photo. */
function buildPiece(params?, textureKey = 'piece') {
  return buildFurnitureLayer({
    corners: createRectangleQuad({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }),
    productSnapshots: [buildFurnitureSnapshot({ textureKey })],
    params,
  });
}

/** The piece is red on the left and blue on the right, off-centre in a transparent picture. */
function renderPiece(layer, media = {}) {
  const piece = encodeRectangles({ width: 50, height: 50 }, 'transparent', [
    { color: 'red', x: 4, y: 30, width: 10, height: 10 },
    { color: 'blue', x: 14, y: 30, width: 10, height: 10 },
  ]);
  return renderSurface(layer, { piece, ...media });
}

async function renderGrayPiece(roomColor, params?) {
  const pixels = await renderPiece(buildPiece(params, 'gray'), {
    photo: encodeRectangles(PHOTO_SIZE, roomColor),
  });
  return pixels.getColor(CENTER);
}

it('fills its corners with the piece, not with the margins of its picture', async () => {
  expect((await renderPiece(buildPiece())).describeRow(10)).toBe(
    '..........RRRRRRRRRRBBBBBBBBBB..........',
  );
});

it('mirrors a flipped piece in place', async () => {
  expect(
    (await renderPiece(buildPiece({ isFlipped: true }))).describeRow(10),
  ).toBe('..........BBBBBBBBBBRRRRRRRRRR..........');
});

it('turns a piece clockwise', async () => {
  const pixels = await renderPiece(
    transformFurniture(buildPiece(), 1, Math.PI / 2, PHOTO_SIZE),
  );

  expect(pixels.describeColumn(20)).toBe('RRRRRRRRRRBBBBBBBBBB');
});

it('draws the cut-out in place of the picture, without stretching it', async () => {
  expect(
    (await renderPiece(buildPiece({ cutoutKey: 'lime' }))).describeRow(10),
  ).toBe('...............GGGGGGGGGG...............');
});

it('shades the floor under a piece', async () => {
  const pixels = await renderPiece(buildPiece());

  expect(pixels.getColor({ x: 20, y: 15 })[0]).toBeLessThan(
    pixels.getColor({ x: 20, y: 2 })[0],
  );
});

it('darkens a piece in a dim room', async () => {
  const [dimRed] = await renderGrayPiece('#555555');
  const [brightRed] = await renderGrayPiece('#DDDDDD');

  expect(dimRed).toBeLessThan(0.8 * brightRed);
});

it('warms a piece in lamplight', async () => {
  const [red, , blue] = await renderGrayPiece('#E0C090');

  expect(red).toBeGreaterThan(1.1 * blue);
});

it('brightens a piece by the user’s setting', async () => {
  const [adjustedRed] = await renderGrayPiece('#DDDDDD', { brightness: 2 });
  const [matchedRed] = await renderGrayPiece('#DDDDDD');

  expect(adjustedRed).toBeGreaterThan(1.2 * matchedRed);
});
