import { createRectangleQuad, type Point } from '../domain/geometry';
import type { ProductSnapshot, SurfaceLayer } from '../domain/records';
import { encodeRectangles } from './encodeRectangles';
import { buildProductSnapshot } from './factories/product';
import { renderScenePixels } from './renderScenePixels';

// Runtime shaders are slow on CanvasKit's CPU backend, so the photo is tiny.
export const PHOTO_SIZE = { width: 40, height: 20 };
const TEXTURE_SIZE = { width: 16, height: 16 };

/** A layer with these fields fills the photo at 10 pixels a metre. */
export const FULL_PHOTO_FIELDS = {
  corners: createRectangleQuad({ x: 0, y: 0, width: 1, height: 1 }),
  widthM: '4',
  heightM: '2',
};

/** `marked` is blue with a red top left quarter. */
type TextureName = 'red' | 'lime' | 'blue' | 'gray' | 'black' | 'marked';

export function buildTexturedProduct(
  textureName: TextureName,
  sizeM = '1',
): ProductSnapshot {
  return buildProductSnapshot({
    textureKey: textureName,
    textureWidthM: sizeM,
    textureHeightM: sizeM,
  });
}

/** Returns a plain pale photo and every texture, by media key. */
export function createSurfaceMedia(): Record<string, Uint8Array> {
  const plainColors = ['red', 'lime', 'blue', 'gray', 'black'];
  return {
    ...Object.fromEntries(
      plainColors.map(color => [color, encodeRectangles(TEXTURE_SIZE, color)]),
    ),
    marked: encodeRectangles(TEXTURE_SIZE, 'blue', [
      { color: 'red', x: 0, y: 0, width: 8, height: 8 },
    ]),
    photo: encodeRectangles(PHOTO_SIZE, '#E6E6E6'),
  };
}

interface SurfacePixels {
  getColor(point: Point): number[];
  /** One character a pixel: R, G or B for a dominant channel, otherwise a full stop. */
  describeRow(y: number): string;
  describeColumn(x: number): string;
}

export async function renderSurface(
  layer: SurfaceLayer,
  media: Record<string, Uint8Array> = {},
): Promise<SurfacePixels> {
  const { data, width, height } = await renderScenePixels(
    { photoKey: 'photo', layers: [layer] },
    { ...createSurfaceMedia(), ...media },
  );

  function getColor({ x, y }: Point): number[] {
    const offset = (y * width + x) * 4;
    return [...data.subarray(offset, offset + 3)];
  }

  function describePixel(point: Point): string {
    const color = getColor(point);
    const [largest, secondLargest] = [...color].sort(
      (first, second) => second - first,
    );
    return largest > 1.3 * secondLargest ? 'RGB'[color.indexOf(largest)] : '.';
  }

  return {
    getColor,
    describeRow: y =>
      Array.from({ length: width }, (_value, x) =>
        describePixel({ x, y }),
      ).join(''),
    describeColumn: x =>
      Array.from({ length: height }, (_value, y) =>
        describePixel({ x, y }),
      ).join(''),
  };
}
