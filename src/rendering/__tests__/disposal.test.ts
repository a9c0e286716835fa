import { Skia } from '@shopify/react-native-skia';
import { createRectangleQuad } from '../../domain/geometry';
import { createInMemoryPlatformServices } from '../../testing/createInMemoryPlatformServices';
import { buildCurtainLayer } from '../../testing/factories/curtainLayer';
import {
  buildFurnitureLayer,
  buildFurnitureSnapshot,
} from '../../testing/factories/furnitureLayer';
import {
  buildPanelLayer,
  buildWallLayer,
} from '../../testing/factories/surfaceLayers';
import { listUndisposedSkiaObjects } from '../../testing/listUndisposedSkiaObjects';
import { renderScenePixels } from '../../testing/renderScenePixels';
import { composeSharedPicture } from '../export/composeSharedPicture';
import { computeCutout } from '../furniture/computeCutout';
import { computeForegroundMask } from '../mask/computeForegroundMask';
import { renderOffscreen } from '../scene';
import { loadFonts } from '../text/loadFonts';
import { createTile } from '../texture/createTile';

const photo = renderOffscreen({ width: 40, height: 30 }, canvas =>
  canvas.drawColor(Skia.Color('gray')),
);
const MEDIA = { 'image.png': photo.encodeToBytes() };
const STROKES = ['brush', 'selectObject'].map(tool => ({
  tool,
  points: [{ x: 0.5, y: 0.5 }],
  radius: 0.1,
}));

it('reports an object that is not disposed', async () => {
  const typeNames = await listUndisposedSkiaObjects(() => {
    const paint = Skia.Paint();
    paint.copy();
    paint.dispose();
  });

  expect(typeNames).toEqual(['Paint']);
});

it.each([
  buildCurtainLayer(),
  buildWallLayer(),
  buildPanelLayer(),
  buildFurnitureLayer({
    productSnapshots: [buildFurnitureSnapshot({ textureKey: 'image.png' })],
  }),
])('disposes every object of a masked $kind layer', async layer => {
  const scene = {
    photoKey: 'image.png',
    layers: [{ ...layer, maskKey: 'image.png' }],
  };

  const typeNames = await listUndisposedSkiaObjects(() =>
    renderScenePixels(scene, MEDIA),
  );

  expect(typeNames).toEqual([]);
});

it('disposes every object of a foreground mask', async () => {
  const layer = {
    ...buildWallLayer(),
    isMaskAutomatic: true,
    maskStrokes: STROKES,
  };

  const typeNames = await listUndisposedSkiaObjects(() =>
    computeForegroundMask({ layer, photo }),
  );

  expect(typeNames).toEqual([]);
});

it('disposes every object of a cut-out', async () => {
  const layer = buildFurnitureLayer({ params: { cutoutStrokes: STROKES } });

  const typeNames = await listUndisposedSkiaObjects(() =>
    computeCutout({ layer, photo }),
  );

  expect(typeNames).toEqual([]);
});

it('disposes every object of a seamless tile', async () => {
  const corners = createRectangleQuad({ x: 0, y: 0, width: 1, height: 0.1 });

  const typeNames = await listUndisposedSkiaObjects(() =>
    createTile(photo, { corners, isSeamless: true }),
  );

  expect(typeNames).toEqual([]);
});

it('disposes every object of a picture with captions', async () => {
  const fonts = await loadFonts(createInMemoryPlatformServices());

  const typeNames = await listUndisposedSkiaObjects(() =>
    composeSharedPicture({
      panels: [{ image: photo, label: 'After' }],
      businessName: 'Hale Interiors',
      fonts,
    }).dispose(),
  );

  expect(typeNames).toEqual([]);
});
