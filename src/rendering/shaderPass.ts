import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
  type Uniforms,
} from '@shopify/react-native-skia';
import type { Size } from '../domain/geometry';
import { getRuntimeEffect, renderOffscreen } from './scene';

/** Returns a shader of `image` stretched to `size`. The caller disposes it. */
export function createImageShader(
  image: SkImage,
  size: Size,
  mipmapMode: MipmapMode,
): SkShader {
  'worklet';
  const matrix = Skia.Matrix();
  matrix.scale(size.width / image.width(), size.height / image.height());
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    mipmapMode,
    matrix,
  );
  matrix.dispose();
  return shader;
}

interface ShaderPass {
  source: string;
  size: Size;
  uniforms?: Uniforms;
  /** The child shaders of `source`, each in its own pixel coordinates. */
  inputs?: SkImage[];
}

/** Fills an image of `size` with the SkSL `source`. The caller disposes the result. */
export function renderShaderPass({
  source,
  size,
  uniforms = {},
  inputs = [],
}: ShaderPass): SkImage {
  const effect = getRuntimeEffect(source);
  return renderOffscreen(size, canvas => {
    const children = inputs.map(input =>
      input.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Nearest,
        MipmapMode.None,
      ),
    );
    const shader = effect.makeShaderWithChildren(
      processUniforms(effect, uniforms),
      children,
    );
    const paint = Skia.Paint();
    paint.setShader(shader);
    canvas.drawPaint(paint);
    [paint, shader, ...children].forEach(resource => resource.dispose());
  });
}

/** Applies `transform` to `image`, then disposes `image`. */
export function replaceImage(
  image: SkImage,
  transform: (image: SkImage) => SkImage,
): SkImage {
  try {
    return transform(image);
  } finally {
    image.dispose();
  }
}
