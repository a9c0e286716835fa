import { Skia } from '@shopify/react-native-skia';
import {
  createHomography,
  createRectangleQuad,
  invertHomography,
  projectPoint,
} from '../../../domain/geometry';
import { createImageFromPixels } from '../../createImageFromPixels';
import { readImagePixels } from '../../scene';
import { createTile } from '../createTile';

const PHOTO_EDGE_PX = 256;
// A low strip keeps the shader passes short on the CPU.
const STRIP_CORNERS = createRectangleQuad({
  x: 0,
  y: 0.45,
  width: 1,
  height: 0.1,
});

/** `getLevel` maps a position in fractions of the photo to a grey level. */
function buildPhoto(getLevel) {
  const bytes = new Uint8Array(4 * PHOTO_EDGE_PX ** 2).fill(255);
  for (let index = 0; index < PHOTO_EDGE_PX ** 2; index++) {
    const x = ((index % PHOTO_EDGE_PX) + 0.5) / PHOTO_EDGE_PX;
    const y = (Math.floor(index / PHOTO_EDGE_PX) + 0.5) / PHOTO_EDGE_PX;
    bytes.fill(getLevel({ x, y }), 4 * index, 4 * index + 3);
  }
  return createImageFromPixels({
    data: bytes,
    width: PHOTO_EDGE_PX,
    height: PHOTO_EDGE_PX,
  });
}

function readRow({ jpegBytes }, heightFraction) {
  const { data, width, height } = readImagePixels(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpegBytes)),
  );
  const rowStart = Math.floor(heightFraction * height) * width;
  return Array.from({ length: width }, (_value, x) => data[4 * (rowStart + x)]);
}

it('makes a boundary that was photographed in perspective vertical', async () => {
  const corners = [
    { x: 0.3, y: 0.1 },
    { x: 0.9, y: 0.2 },
    { x: 0.8, y: 0.8 },
    { x: 0.05, y: 0.9 },
  ];
  const toSample = invertHomography(createHomography(corners));
  const photo = buildPhoto(point =>
    projectPoint(toSample, point).x < 0.5 ? 40 : 220,
  );

  const tile = await createTile(photo, { corners, isSeamless: false });

  for (const row of [readRow(tile, 0.05), readRow(tile, 0.95)]) {
    expect(row.findIndex(level => level > 130) / row.length).toBeCloseTo(
      0.5,
      2,
    );
  }
});

it('keeps the size between the corners for a sample as shot', async () => {
  const { relativeSize } = await createTile(
    buildPhoto(() => 128),
    { corners: STRIP_CORNERS, isSeamless: false },
  );

  expect(relativeSize).toEqual({ width: 1, height: expect.closeTo(0.1) });
});

it('crops stripes to a whole number of repeats', async () => {
  const repeatFraction = 0.26;
  const photo = buildPhoto(
    ({ x }) => 128 + 60 * Math.sin((2 * Math.PI * x) / repeatFraction),
  );

  const { relativeSize } = await createTile(photo, {
    corners: STRIP_CORNERS,
    isSeamless: true,
  });

  expect(relativeSize.width).toBeCloseTo(3 * repeatFraction, 2);
});

it('removes light that doubles across a plain sample', async () => {
  const photo = buildPhoto(({ x }) => 100 + 100 * x);

  const row = readRow(
    await createTile(photo, { corners: STRIP_CORNERS, isSeamless: true }),
    0.5,
  );

  expect(Math.max(...row) - Math.min(...row)).toBeLessThan(6);
});

it('joins the edges of a sample that never repeats', async () => {
  const photo = buildPhoto(({ x }) => 128 + 80 * Math.cos(9 * Math.PI * x * x));

  const row = readRow(
    await createTile(photo, { corners: STRIP_CORNERS, isSeamless: true }),
    0.5,
  );

  expect(Math.abs(row[0] - row.at(-1))).toBeLessThan(10);
});
