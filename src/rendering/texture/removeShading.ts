import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
} from '@shopify/react-native-skia';
import { getImageSize, renderOffscreen } from '../scene';
import { renderShaderPass, replaceImage } from '../shaderPass';

/** Folds and stains wider than this fraction of the tile are removed from plain cloth. */
const SHADING_SIGMA_FRACTION = 0.03;

const HIGH_PASS_SHADER = `
uniform shader tile;
uniform shader blurredTile;
uniform float3 meanColor;

const float BLACK_OFFSET = 0.06;

float getBrightness(float3 color) {
  return color.r + color.g + color.b + BLACK_OFFSET;
}

half4 main(float2 position) {
  float gain = getBrightness(meanColor) / getBrightness(blurredTile.eval(position).rgb);
  return half4(tile.eval(position).rgb * gain, 1.0);
}`;

/** Blurs across the tile's edges, so that the result still repeats without a seam. */
function blurTile(tile: SkImage): SkImage {
  const size = getImageSize(tile);
  const sigmaPx = SHADING_SIGMA_FRACTION * Math.max(size.width, size.height);
  const marginPx = Math.ceil(3 * sigmaPx);
  return renderOffscreen(size, canvas => {
    const shader = tile.makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Nearest,
      MipmapMode.None,
    );
    const blur = Skia.ImageFilter.MakeBlur(sigmaPx, sigmaPx, TileMode.Decal);
    const paint = Skia.Paint();
    paint.setShader(shader);
    paint.setImageFilter(blur);
    canvas.drawRect(
      {
        x: -marginPx,
        y: -marginPx,
        width: size.width + 2 * marginPx,
        height: size.height + 2 * marginPx,
      },
      paint,
    );
    [paint, blur, shader].forEach(resource => resource.dispose());
  });
}

/** Removes the broad shading that shows as bands when plain cloth repeats. The caller disposes the result. */
export function removeShading(tile: SkImage, meanColor: number[]): SkImage {
  return replaceImage(blurTile(tile), blurredTile =>
    renderShaderPass({
      source: HIGH_PASS_SHADER,
      size: getImageSize(tile),
      uniforms: { meanColor },
      inputs: [tile, blurredTile],
    }),
  );
}
