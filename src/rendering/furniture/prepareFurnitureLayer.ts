import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { getFurnitureBox } from '../../domain/furniture/furnitureBox';
import {
  getFurniturePictureKey,
  hasLibraryPicture,
} from '../../domain/furniture/furnitureLayer';
import type { Rectangle, Size } from '../../domain/geometry';
import { findSnapshot } from '../../domain/layers';
import type { FurnitureLayer } from '../../domain/records';
import {
  drawScaledImage,
  getImageSize,
  renderOffscreen,
  type LayerContext,
  type PreparedLayer,
} from '../scene';
import { measureContentBounds } from './contentBounds';
import { drawContactShadow } from './drawContactShadow';
import { createLightMatrix, estimateFurnitureLight } from './furnitureLight';

const PLACEHOLDER_SIZE = { width: 64, height: 64 };
const PLACEHOLDER_COLOR = 'rgba(224, 210, 196, 0.7)';

/** Maps `contentBounds` of a cut-out into the layer's box, unstretched and standing on its base. */
function transformToBox(
  canvas: SkCanvas,
  layer: FurnitureLayer,
  contentBounds: Rectangle,
  photoSize: Size,
): void {
  'worklet';
  const box = getFurnitureBox(layer, photoSize);
  const { x, y, width, height } = contentBounds;
  const scale = Math.min(box.width / width, box.height / height);
  canvas.translate(box.center.x, box.center.y);
  canvas.rotate((box.rotationRadians * 180) / Math.PI, 0, 0);
  canvas.translate(0, box.height / 2);
  canvas.scale(layer.params.isFlipped ? -scale : scale, scale);
  canvas.translate(-x - width / 2, -y - height);
}

/** A product with no photo shows as a plain block, so that it can still be found and moved. */
function renderPlaceholder(): SkImage {
  return renderOffscreen(PLACEHOLDER_SIZE, canvas =>
    canvas.drawColor(Skia.Color(PLACEHOLDER_COLOR)),
  );
}

/** Furniture and accessories: a cut-out in a rotated box, in the room's light. */
export async function prepareFurnitureLayer(
  layer: FurnitureLayer,
  context: LayerContext,
): Promise<PreparedLayer<FurnitureLayer> | null> {
  const imageKey = layer.params.cutoutKey ?? getFurniturePictureKey(layer);
  const image = await (imageKey
    ? context.loadMedia(imageKey)
    : context.deriveImage(['furniturePlaceholder'], renderPlaceholder));
  if (!image) {
    return null;
  }

  // A worklet copies what it captures, so it captures single values and never `context`.
  const { photoSize } = context;
  const contentBounds = await context.deriveValue(
    ['furnitureBounds', imageKey],
    () => measureContentBounds(layer, image),
  );
  const light = await context.deriveValue(
    ['furnitureLight', layer.corners, layer.widthM],
    () => estimateFurnitureLight(layer, context.smallPhotoPixels),
  );
  const needsShadow =
    !hasLibraryPicture(layer) &&
    findSnapshot(layer, layer.params.productId)?.category === 'furniture';

  return {
    draw: (canvas: SkCanvas, liveLayer: FurnitureLayer) => {
      'worklet';
      const lightFilter = Skia.ColorFilter.MakeMatrix(
        createLightMatrix(light, liveLayer.params.brightness),
      );
      const paint = Skia.Paint();
      paint.setColorFilter(lightFilter);
      canvas.save();
      transformToBox(canvas, liveLayer, contentBounds, photoSize);
      if (needsShadow) {
        drawContactShadow(canvas, contentBounds);
      }
      drawScaledImage(canvas, image, getImageSize(image), paint);
      canvas.restore();
      paint.dispose();
      lightFilter.dispose();
    },
  };
}
