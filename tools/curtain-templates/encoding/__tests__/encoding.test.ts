import * as fc from 'fast-check';
import sharp from 'sharp';
import { createRandom } from '../../math/noise';
import { encodeClothTexel } from '../clothCode';
import { createRgbImage, encodeWebp } from '../rgbImage';

/** The arithmetic of `decodeClothTexel` in the cloth shader. */
function decodeMillimetres([red, green, blue]) {
  return [red + 256 * Math.floor(blue / 4), green + 256 * (blue % 4) - 256];
}

it('round-trips cloth coordinates in millimetres', async () => {
  await fc.assert(
    fc.property(
      fc.nat(16383),
      fc.integer({ min: -256, max: 767 }),
      (acrossMm, downOffsetMm) => {
        const texel = encodeClothTexel(acrossMm / 1000, downOffsetMm / 1000);

        expect(decodeMillimetres(Uint8ClampedArray.from(texel))).toEqual([
          acrossMm,
          downOffsetMm,
        ]);
      },
    ),
    { seed: 1 },
  );
});

it.each([-0.01, 16.4, NaN])('rejects acrossM %d', acrossM => {
  expect(() => encodeClothTexel(acrossM, 0)).toThrow(/^acrossM must/);
});

it.each([-0.26, 0.77, NaN])('rejects downOffsetM %d', downOffsetM => {
  expect(() => encodeClothTexel(0, downOffsetM)).toThrow(/^downOffsetM must/);
});

it('round-trips every byte through WebP', async () => {
  const drawRandom = createRandom(1);
  const drawByte = () => drawRandom([0, 255]);
  const image = createRgbImage({ widthPx: 16, heightPx: 8 }, () => [
    drawByte(),
    drawByte(),
    drawByte(),
  ]);

  const decoded = await sharp(await encodeWebp(image))
    .raw()
    .toBuffer();

  expect([...decoded]).toEqual([...image.bytes]);
});
