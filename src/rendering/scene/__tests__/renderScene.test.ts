import { ClipOp, Skia } from '@shopify/react-native-skia';
import { readImagePixels, renderOffscreen } from '..';
import { createRectangleQuad } from '../../../domain/geometry';
import { translateLayer } from '../../../domain/layers';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import {
  createInMemoryImageFiles,
  renderScenePixels,
} from '../../../testing/renderScenePixels';
import { createEditorFrame, drawEditorFrame } from '../editorFrame';
import { CacheLease } from '../imageCache';
import { MissingMediaError } from '../MissingMediaError';
import { prepareScene, renderScene } from '../renderScene';
import { sceneCounters } from '../sceneCounters';

const SIZE = { width: 40, height: 30 };
const PHOTO_COLOR = [0, 0, 255];

function encodeRectangle(color, width) {
  const image = renderOffscreen(SIZE, canvas => {
    canvas.clipRect(
      { x: 0, y: 0, width, height: SIZE.height },
      ClipOp.Intersect,
      false,
    );
    canvas.drawColor(Skia.Color(color));
  });
  return image.encodeToBytes();
}

const MEDIA = {
  'photo.png': encodeRectangle('blue', 40),
  'left-half.png': encodeRectangle('white', 20),
};
const files = createInMemoryImageFiles(MEDIA);

function buildScene(...layers) {
  return { photoKey: 'photo.png', layers };
}

function buildClosedCurtain({ x = 0.1, width = 0.8, ...overrides } = {}) {
  return buildCurtainLayer({
    corners: createRectangleQuad({ x, y: 0.1, width, height: 0.8 }),
    params: { opening: 0 },
    ...overrides,
  });
}

/** Returns the colour in the middle row. */
function getColor({ data, width }, x) {
  const offset = (15 * width + x) * 4;
  return [...data.slice(offset, offset + 3)];
}

async function prepareFrame(scene, activeLayerId) {
  return createEditorFrame(
    await prepareScene({ scene, files }, new CacheLease()),
    activeLayerId,
  );
}

function renderFramePixels(frame, previewedLayer) {
  return readImagePixels(
    renderOffscreen(SIZE, canvas =>
      drawEditorFrame(canvas, frame, previewedLayer),
    ),
  );
}

describe('renderScene', () => {
  it('releases every image that it loaded', async () => {
    const { liveImageCount } = sceneCounters;

    await renderScenePixels(
      buildScene(buildClosedCurtain({ maskKey: 'left-half.png' })),
      MEDIA,
    );

    expect(sceneCounters.liveImageCount).toBe(liveImageCount);
  });

  it('shows the photo where the mask keeps it in front', async () => {
    const pixels = await renderScenePixels(
      buildScene(buildClosedCurtain({ maskKey: 'left-half.png' })),
      MEDIA,
    );

    expect(getColor(pixels, 12)).toEqual(PHOTO_COLOR);
    expect(getColor(pixels, 28)).not.toEqual(PHOTO_COLOR);
  });

  it.each([
    ['a hidden layer', { isHidden: true }],
    ['a layer kind from a newer version', { kind: 'shutter' }],
  ])('does not draw %s', async (_description, overrides) => {
    const pixels = await renderScenePixels(
      buildScene(buildClosedCurtain(overrides)),
      MEDIA,
    );

    expect(getColor(pixels, 12)).toEqual(PHOTO_COLOR);
  });

  it('renders at the requested long edge', async () => {
    const { image } = await renderScene({
      scene: buildScene(),
      longEdgePx: 20,
      files,
    });

    expect([image.width(), image.height()]).toEqual([20, 15]);
  });

  it('lists the images that are not downloaded', async () => {
    const { missingMediaKeys } = await renderScene({
      scene: buildScene(buildClosedCurtain({ maskKey: 'absent.png' })),
      files,
    });

    expect(missingMediaKeys).toEqual(['absent.png']);
  });

  it('rejects when the photo is not downloaded', async () => {
    await expect(renderScenePixels(buildScene(), {})).rejects.toThrow(
      MissingMediaError,
    );
  });
});

describe('the editor frame', () => {
  it('shows the same picture as an export', async () => {
    const layers = [0.1, 0.3, 0.5].map((x, z) =>
      buildClosedCurtain({ x, width: 0.4, z }),
    );
    const exportedPixels = await renderScenePixels(
      buildScene(...layers),
      MEDIA,
    );

    const { data } = renderFramePixels(
      await prepareFrame(buildScene(...layers), layers[1].id),
      null,
    );

    const differences = [...data].map((value, index) =>
      Math.abs(value - exportedPixels.data[index]),
    );
    expect(Math.max(...differences)).toBeLessThanOrEqual(3);
  });

  it('draws a previewed layer at its dragged position only', async () => {
    const layer = buildClosedCurtain({ x: 0, width: 0.3 });
    const frame = await prepareFrame(buildScene(layer), layer.id);

    const pixels = renderFramePixels(
      frame,
      translateLayer(layer, { x: 0.6, y: 0 }),
    );

    expect(getColor(pixels, 3)).toEqual(PHOTO_COLOR);
    expect(getColor(pixels, 27)).not.toEqual(PHOTO_COLOR);
  });

  it('reuses the images behind and in front of an edited layer', async () => {
    const [back, middle, front] = [0, 1, 2].map(z => buildClosedCurtain({ z }));
    const { activeLayer } = await prepareFrame(
      buildScene(back, middle, front),
      middle.id,
    );

    const nextFrame = await prepareFrame(
      buildScene(back, { ...middle, widthM: '2' }, front),
      middle.id,
    );

    expect(nextFrame.activeLayer.background === activeLayer.background).toBe(
      true,
    );
    expect(nextFrame.activeLayer.foreground === activeLayer.foreground).toBe(
      true,
    );
  });
});

it('renders a photo that a device reads as base64 text', async () => {
  const pixels = await renderScenePixels(buildScene(), {
    'photo.png': Buffer.from(MEDIA['photo.png']).toString('base64'),
  });

  expect(getColor(pixels, 20)).toEqual(PHOTO_COLOR);
});
