import { createRectangleQuad } from '../../../domain/geometry';
import { encodeRectangles } from '../../../testing/encodeRectangles';
import { buildWallLayer } from '../../../testing/factories/surfaceLayers';
import { createInMemoryImageFiles } from '../../../testing/renderScenePixels';
import {
  buildTexturedProduct,
  createSurfaceMedia,
  FULL_PHOTO_FIELDS,
  PHOTO_SIZE,
  renderSurface,
} from '../../../testing/surfacePixels';
import { CacheLease } from '../../scene/imageCache';
import { prepareScene } from '../../scene/renderScene';
import { sceneCounters } from '../../scene/sceneCounters';

const LEFT_QUARTER = { x: 0, y: 0, width: 10, height: 20 };
const LEFT = { x: 4, y: 10 };
const RIGHT = { x: 30, y: 10 };

function buildWall(textureName, overrides = {}) {
  return buildWallLayer({
    ...FULL_PHOTO_FIELDS,
    productSnapshots: [buildTexturedProduct(textureName)],
    ...overrides,
  });
}

function encodeSplitImage(leftColor, color) {
  return encodeRectangles(PHOTO_SIZE, color, [
    { ...LEFT_QUARTER, color: leftColor },
  ]);
}

async function measureShadowDepth(params) {
  const photo = encodeSplitImage('#787878', '#B4B4B4');
  const wall = await renderSurface(buildWall('gray', { params }), { photo });
  return wall.getColor(RIGHT)[1] - wall.getColor(LEFT)[1];
}

it('keeps a shadow that lies on the old wall', async () => {
  expect(await measureShadowDepth({})).toBeGreaterThan(25);
});

it('draws no shadow at a blend of 0', async () => {
  expect(
    Math.abs(await measureShadowDepth({ blendPercent: 0 })),
  ).toBeLessThanOrEqual(2);
});

it('smooths away broad marks on an old surface that is declared patterned', async () => {
  const patternedDepth = await measureShadowDepth({ oldSurface: 'patterned' });

  expect(patternedDepth).toBeLessThan((await measureShadowDepth({})) / 3);
});

it('removes the colour of the old paint', async () => {
  const photo = encodeRectangles(PHOTO_SIZE, '#20602A');

  const wall = await renderSurface(buildWall('gray'), { photo });

  const color = wall.getColor(RIGHT);
  expect(Math.max(...color) - Math.min(...color)).toBeLessThanOrEqual(5);
});

it('lights a covering from the white ceiling of a dark room', async () => {
  const size = { width: 80, height: 40 };
  const wall = buildWall('gray', {
    corners: createRectangleQuad({ x: 0, y: 0.5, width: 1, height: 0.5 }),
  });
  // One row is too little of the photo to set its white level.
  const ceiling = { x: 0, y: 10, width: 80, height: 1, color: '#C8C8C8' };

  const surface = await renderSurface(wall, {
    photo: encodeRectangles(size, '#404040', [ceiling]),
  });

  expect(surface.getColor({ x: 40, y: 30 })[1]).toBeGreaterThan(100);
});

it('keeps a difference between two overexposed levels', async () => {
  const photo = encodeRectangles(PHOTO_SIZE, 'white');
  const renderAtBrightness = brightness =>
    renderSurface(buildWall('red', { params: { brightness } }), { photo });

  const bright = await renderAtBrightness(1);
  const brighter = await renderAtBrightness(2);

  expect(
    brighter.getColor(RIGHT)[0] - bright.getColor(RIGHT)[0],
  ).toBeGreaterThan(5);
});

it('multiplies the linear light by the brightness', async () => {
  const normal = await renderSurface(buildWall('gray'));
  const doubled = await renderSurface(
    buildWall('gray', { params: { brightness: 2 } }),
  );

  expect(
    (doubled.getColor(RIGHT)[1] / normal.getColor(RIGHT)[1]) ** 2.2,
  ).toBeCloseTo(2, 1);
});

it('leaves the masked foreground unchanged', async () => {
  const media = {
    photo: encodeSplitImage('#102030', 'white'),
    mask: encodeSplitImage('black', 'transparent'),
  };

  const wall = await renderSurface(
    buildWall('red', { maskKey: 'mask' }),
    media,
  );

  expect(wall.getColor(LEFT)).toEqual([0x10, 0x20, 0x30]);
});

it('draws no halo beside a dark masked object', async () => {
  const media = {
    photo: encodeSplitImage('black', '#E6E6E6'),
    mask: encodeSplitImage('black', 'transparent'),
  };

  const wall = await renderSurface(
    buildWall('gray', { maskKey: 'mask' }),
    media,
  );

  expect(
    wall.getColor(RIGHT)[1] - wall.getColor({ x: 10, y: 10 })[1],
  ).toBeLessThanOrEqual(2);
});

it('removes the old white from a pixel that is half wall and half dark object', async () => {
  const media = {
    photo: encodeSplitImage('#A8A8A8', '#E6E6E6'),
    mask: encodeSplitImage('rgba(0, 0, 0, 0.5)', 'transparent'),
  };
  const plainAlphaBlend = 0xa8 / 2;

  const wall = await renderSurface(
    buildWall('black', { maskKey: 'mask' }),
    media,
  );

  expect(wall.getColor(LEFT)[1]).toBeLessThan(plainAlphaBlend - 10);
});

it.each(['black', 'white'])(
  'draws a finite colour on an all-%s photo',
  async color => {
    const wall = await renderSurface(buildWall('red'), {
      photo: encodeRectangles(PHOTO_SIZE, color),
    });

    expect(wall.describeRow(10)).toMatch(/^R{40}$/);
  },
);

it('leaves the photo unchanged when the wall lies outside it', async () => {
  const corners = createRectangleQuad({ x: 1.5, y: 0, width: 1, height: 1 });

  const wall = await renderSurface(buildWall('red', { corners }));

  expect(wall.describeRow(10)).toMatch(/^\.{40}$/);
});

it('prepares only the new texture when the product changes', async () => {
  const files = createInMemoryImageFiles(createSurfaceMedia());
  const lease = new CacheLease();
  const prepareWall = textureName =>
    prepareScene(
      { scene: { photoKey: 'photo', layers: [buildWall(textureName)] }, files },
      lease,
    );
  await prepareWall('red');
  const before = { ...sceneCounters };

  await prepareWall('blue');
  lease.release();

  expect(sceneCounters).toMatchObject({
    decodedImageCount: before.decodedImageCount + 1,
    derivedImageCount: before.derivedImageCount + 1,
    derivedValueCount: before.derivedValueCount + 1,
    compiledShaderCount: before.compiledShaderCount,
  });
});
