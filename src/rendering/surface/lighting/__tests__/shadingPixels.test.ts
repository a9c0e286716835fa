import { Skia } from '@shopify/react-native-skia';
import { readLinearColor } from '../../../linearColor';
import { readImagePixels, renderOffscreen } from '../../../scene';
import { renderShaderPass } from '../../../shaderPass';
import { decodeShading, readShading } from '../shadingPixels';
import { ENCODE_SHADING } from '../shadingShaders';

it('decodes the colour that the shader encoded', () => {
  const size = { width: 1, height: 1 };
  const surfaceColor = [0.3, 0.35, 0.4];
  const photo = renderOffscreen(size, canvas =>
    canvas.drawColor(Skia.Color('#D2C3B4')),
  );
  const shadingMap = renderShaderPass({
    source: ENCODE_SHADING,
    size,
    uniforms: { surfaceColor },
    // An opaque photo is also a full coverage.
    inputs: [photo, photo],
  });

  const color = decodeShading(
    readShading(readImagePixels(shadingMap), { x: 0, y: 0 }),
    surfaceColor,
  );

  const expectedColor = readLinearColor(readImagePixels(photo), 0, 0);
  expect(color).toEqual(expectedColor.map(value => expect.closeTo(value, 1)));
});
