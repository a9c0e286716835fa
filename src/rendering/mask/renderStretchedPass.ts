import {
  MipmapMode,
  processUniforms,
  Skia,
  type SkImage,
  type Uniforms,
} from '@shopify/react-native-skia';
import { getImageSize, getRuntimeEffect, renderOffscreen } from '../scene';
import { createImageShader } from '../shaderPass';

/** Runs the SkSL `source` at the size of its first input, with the others stretched to match. */
export function renderStretchedPass(
  source: string,
  inputs: SkImage[],
  uniforms: Uniforms = {},
): SkImage {
  const effect = getRuntimeEffect(source);
  const size = getImageSize(inputs[0]);
  return renderOffscreen(size, canvas => {
    const children = inputs.map(input =>
      createImageShader(input, size, MipmapMode.None),
    );
    const paint = Skia.Paint();
    const shader = effect.makeShaderWithChildren(
      processUniforms(effect, uniforms),
      children,
    );
    paint.setShader(shader);
    canvas.drawPaint(paint);
    [paint, shader, ...children].forEach(resource => resource.dispose());
  });
}
