import { Skia } from '@shopify/react-native-skia';
import { createRectangleQuad } from '../../domain/geometry';
import { createInMemoryPlatformServices } from '../../testing/createInMemoryPlatformServices';
import { buildCurtainLayer } from '../../testing/factories/curtainLayer';
import {
  buildHardFinishLayer,
  buildPanelLayer,
  buildWallLayer,
} from '../../testing/factories/surfaceLayers';
import { listUndisposedSkiaObjects } from '../../testing/listUndisposedSkiaObjects';
import { renderScenePixels } from '../../testing/renderScenePixels';
import { composeSharedPicture } from '../export/composeSharedPicture';
import { renderOffscreen } from '../scene';
import { loadFonts } from '../text/loadFonts';
import { createTile } from '../texture/createTile';

const photo = renderOffscreen({ width: 40, height: 30 }, canvas =>
  canvas.drawColor(Skia.Color('gray')),
);
const MEDIA = { 'image.png': photo.encodeToBytes() };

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
  buildHardFinishLayer(),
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
