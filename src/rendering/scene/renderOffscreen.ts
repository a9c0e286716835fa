import {
  AlphaType,
  ClipOp,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import { drawScaledImage, getImageSize, recordPicture } from './drawing';

/** Unpremultiplied sRGB bytes in RGBA order, row by row. */
export interface PixelBuffer extends Size {
  data: Uint8Array;
}

// The surface grows in large steps, because CanvasKit never frees a surface's WebGL context.
const SURFACE_SIZE_STEP_PX = 1280;

// Only pages and shared pictures are larger. They use a temporary CPU surface, because a shared one
// of their size would keep 59 MB or more allocated, and can exceed a GPU's limit of 4,096 pixels.
const MAX_SHARED_EDGE_PX = 2 * SURFACE_SIZE_STEP_PX;

let sharedSurface: SkSurface | null = null;

function roundUpToStep(lengthPx: number): number {
  return Math.ceil(lengthPx / SURFACE_SIZE_STEP_PX) * SURFACE_SIZE_STEP_PX;
}

function getSharedSurface(size: Size): SkSurface | null {
  const width = Math.max(
    roundUpToStep(size.width),
    sharedSurface?.width() ?? 0,
  );
  const height = Math.max(
    roundUpToStep(size.height),
    sharedSurface?.height() ?? 0,
  );
  if (sharedSurface?.width() !== width || sharedSurface.height() !== height) {
    sharedSurface?.dispose();
    sharedSurface = Skia.Surface.MakeOffscreen(width, height);
  }
  return sharedSurface;
}

/**
 * Draws on a transparent canvas of `size` (whole pixels), on the JS thread. The result is not a
 * texture, so any thread may draw it. The caller disposes it. `draw` may itself render offscreen.
 */
export function renderOffscreen(
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const bounds = { x: 0, y: 0, width: size.width, height: size.height };
  const picture = recordPicture(bounds, draw);
  const isShared = Math.max(size.width, size.height) <= MAX_SHARED_EDGE_PX;
  const surface = isShared
    ? getSharedSurface(size)
    : Skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(
      `Could not create a surface of ${size.width} × ${size.height} pixels`,
    );
  }
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  canvas.drawPicture(picture);
  canvas.restore();
  surface.flush();
  picture.dispose();

  const snapshot = surface.makeImageSnapshot(bounds);
  const image = snapshot.makeNonTextureImage();
  snapshot.dispose();
  if (!isShared) {
    surface.dispose();
  }
  if (!image) {
    throw new Error(
      `Could not read back an image of ${size.width} × ${size.height} pixels`,
    );
  }
  return image;
}

/** The caller disposes the result. */
export function resizeImage(image: SkImage, size: Size): SkImage {
  return renderOffscreen(size, canvas => drawScaledImage(canvas, image, size));
}

export function readImagePixels(image: SkImage): PixelBuffer {
  const size = getImageSize(image);
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!data) {
    throw new Error(
      `Could not read an image of ${size.width} × ${size.height} pixels`,
    );
  }
  return { ...size, data: data as Uint8Array };
}
