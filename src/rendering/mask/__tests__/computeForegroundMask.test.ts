import { createRectangleQuad } from '../../../domain/geometry';
import { decodeImage } from '../../../testing/decodeImage';
import { describeAlphaRow } from '../../../testing/describeAlphaRow';
import { encodeRectangles } from '../../../testing/encodeRectangles';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import { FULL_PHOTO_FIELDS } from '../../../testing/surfacePixels';
import { computeForegroundMask } from '../computeForegroundMask';

const automaticWall = buildWallLayer({
  ...FULL_PHOTO_FIELDS,
  isMaskAutomatic: true,
});

/** A pale wall behind a red chair at x = 5 to 14 and a green one at x = 25 to 34. */
function createRoomPhoto() {
  return decodeImage(
    encodeRectangles({ width: 40, height: 40 }, '#DDDDDD', [
      { color: 'firebrick', x: 5, y: 15, width: 10, height: 25 },
      { color: 'green', x: 25, y: 15, width: 10, height: 25 },
    ]),
  );
}

function buildStroke(tool, xPositions, radius = 0.05) {
  return { tool, points: xPositions.map(x => ({ x, y: 0.75 })), radius };
}

async function describeMask(layer, base?) {
  return describeAlphaRow(
    await computeForegroundMask({ layer, base, photo: createRoomPhoto() }),
    30,
  );
}

function describeStrokes(...maskStrokes) {
  return describeMask(buildCurtainLayer({ maskStrokes }));
}

it('finds the objects in front of a wall with no input', async () => {
  expect(await describeMask(automaticWall)).toBe(
    '.....##########..........##########.....',
  );
});

it('places an edge between the pixels of the reduced photo', async () => {
  const photo = decodeImage(
    encodeRectangles({ width: 960, height: 16 }, '#DDDDDD', [
      { color: 'navy', x: 301, y: 0, width: 100, height: 16 },
    ]),
  );

  const row = describeAlphaRow(
    await computeForegroundMask({ layer: automaticWall, photo }),
    8,
  );

  expect([row.indexOf('#'), row.lastIndexOf('#')]).toEqual([301, 400]);
});

it('selects the tapped object and no other', async () => {
  expect(await describeStrokes(buildStroke('selectObject', [0.25]))).toBe(
    '.....##########.........................',
  );
});

it('stops a rough stroke at the edge of its object', async () => {
  expect(
    await describeStrokes(buildStroke('selectObject', [0.17, 0.42], 0.01)),
  ).toBe('.....##########.........................');
});

it('ignores a tap outside the photo', async () => {
  expect(
    await describeStrokes(buildStroke('selectObject', [-1])),
  ).not.toContain('#');
});

it('removes a tapped object from the automatic mask', async () => {
  const maskStrokes = [buildStroke('selectSurface', [0.25])];

  expect(await describeMask({ ...automaticWall, maskStrokes })).toBe(
    '.........................##########.....',
  );
});

it('paints and erases in the order of the strokes', async () => {
  expect(
    await describeStrokes(
      buildStroke('brush', [0.25, 0.75]),
      buildStroke('eraser', [0.5]),
    ),
  ).toBe('........##########....##########........');
});

it('fills a polygon', async () => {
  const points = createRectangleQuad({
    x: 0.5,
    y: 0.5,
    width: 0.25,
    height: 0.5,
  });

  expect(await describeStrokes({ tool: 'polygon', points, radius: 0 })).toBe(
    '....................##########..........',
  );
});

it('gives the same mask from an earlier result as from the start', async () => {
  const maskStrokes = [
    buildStroke('eraser', [0.25]),
    buildStroke('selectSurface', [0.75]),
  ];
  const layer = { ...automaticWall, maskStrokes };
  const earlierBytes = await computeForegroundMask({
    layer: { ...layer, maskStrokes: maskStrokes.slice(0, 1) },
    photo: createRoomPhoto(),
  });

  expect(
    await describeMask(layer, {
      mask: decodeImage(earlierBytes),
      strokeCount: 1,
    }),
  ).toBe(await describeMask(layer));
});

it('keeps a tap on the wall itself near the finger', async () => {
  const row = await describeStrokes(buildStroke('selectObject', [0.5], 0.01));

  expect(row).toMatch(/^\.{15,}#+\.{15,}$/);
});
