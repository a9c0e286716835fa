import { decodeImage } from '../../../testing/decodeImage';
import { describeAlphaRow } from '../../../testing/describeAlphaRow';
import { encodeRectangles } from '../../../testing/encodeRectangles';
import { buildFurnitureLayer } from '../../../testing/factories/furnitureLayer';
import { computeCutout } from '../computeCutout';

const CABINET = { color: 'saddlebrown', x: 10, y: 10, width: 20, height: 10 };

function cutOutPhoto(background, rectangles, params?) {
  const photo = decodeImage(
    encodeRectangles({ width: 40, height: 30 }, background, rectangles),
  );
  return computeCutout({ layer: buildFurnitureLayer({ params }), photo });
}

function buildTap(tool) {
  return { tool, points: [{ x: 0.5, y: 0.5 }], radius: 0.05 };
}

it('removes a plain background', async () => {
  const { bytes } = await cutOutPhoto('white', [CABINET]);

  expect(describeAlphaRow(bytes, 15)).toBe(
    '..........####################..........',
  );
});

it('removes background that the product encloses', async () => {
  const { bytes } = await cutOutPhoto('white', [
    CABINET,
    { color: 'white', x: 15, y: 12, width: 10, height: 6 },
  ]);

  expect(describeAlphaRow(bytes, 15)).toBe(
    '..........#####..........#####..........',
  );
});

it('measures the piece without the margins of its photo', async () => {
  expect((await cutOutPhoto('white', [CABINET])).aspectRatio).toBe(2);
});

it('uses a transparent PNG as it is', async () => {
  expect(await cutOutPhoto('transparent', [CABINET])).toEqual({
    bytes: null,
    aspectRatio: 2,
  });
});

it('keeps the transparency of a PNG when it is corrected', async () => {
  const { bytes } = await cutOutPhoto('transparent', [CABINET], {
    cutoutStrokes: [buildTap('eraser')],
  });

  expect(describeAlphaRow(bytes, 15)).toBe(
    '..........########....########..........',
  );
});

it('keeps the whole of a photo that has no background', async () => {
  expect(
    describeAlphaRow((await cutOutPhoto('teal', [])).bytes, 15),
  ).not.toContain('.');
});

it('keeps only what is painted when the automatic cut-out is off', async () => {
  const { bytes } = await cutOutPhoto('white', [CABINET], {
    isCutoutAutomatic: false,
    cutoutStrokes: [buildTap('brush')],
  });

  expect(describeAlphaRow(bytes, 15)).toBe(
    '..................####..................',
  );
});
