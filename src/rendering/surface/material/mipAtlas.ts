import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { clamp } from '../../../domain/geometry';
import { renderOffscreen, resizeImage } from '../../scene';
import { renderShaderPass } from '../../shaderPass';
import { COLOR_FUNCTIONS } from '../colorFunctions';

const MAX_TILE_SIZE_PX = 1024;
/** Each level repeats into a margin of this width, so that bilinear filtering wraps. */
export const ATLAS_MARGIN_PX = 1;

// Averaging encoded values would darken a high-contrast print as it recedes.
const HALVE_IN_LINEAR_LIGHT = `${COLOR_FUNCTIONS}
uniform shader level;

half4 main(float2 point) {
  float2 center = 2 * point;
  float3 sum = decodeGamma(level.eval(center + float2(-0.5, -0.5)).rgb);
  sum += decodeGamma(level.eval(center + float2(0.5, -0.5)).rgb);
  sum += decodeGamma(level.eval(center + float2(-0.5, 0.5)).rgb);
  sum += decodeGamma(level.eval(center + float2(0.5, 0.5)).rgb);
  return half4(encodeGamma(sum / 4), 1);
}
`;

function createLevels(texture: SkImage): SkImage[] {
  const longEdgePx = Math.max(texture.width(), texture.height());
  let sizePx = clamp(
    2 ** Math.round(Math.log2(longEdgePx)),
    2,
    MAX_TILE_SIZE_PX,
  );
  const levels = [resizeImage(texture, { width: sizePx, height: sizePx })];
  while (sizePx > 1) {
    sizePx /= 2;
    levels.push(
      renderShaderPass({
        source: HALVE_IN_LINEAR_LIGHT,
        size: { width: sizePx, height: sizePx },
        inputs: levels.slice(-1),
      }),
    );
  }
  return levels;
}

function getPaddedSize(level: SkImage): number {
  return level.width() + 2 * ATLAS_MARGIN_PX;
}

function drawPaddedLevel(canvas: SkCanvas, level: SkImage): void {
  const sizePx = getPaddedSize(level);
  const shader = level.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(
    { x: -ATLAS_MARGIN_PX, y: -ATLAS_MARGIN_PX, width: sizePx, height: sizePx },
    paint,
  );
  paint.dispose();
  shader.dispose();
}

/**
 * Lays out the mip levels of a seamless `texture` in one row, largest first. Skia's own mipmaps are
 * isotropic, and its CPU backend ignores them in a runtime shader. The caller disposes the result.
 */
export function createMipAtlas(texture: SkImage): SkImage {
  const levels = createLevels(texture);
  const size = {
    width: levels.reduce((sum, level) => sum + getPaddedSize(level), 0),
    height: getPaddedSize(levels[0]),
  };
  return renderOffscreen(size, canvas => {
    canvas.translate(ATLAS_MARGIN_PX, ATLAS_MARGIN_PX);
    for (const level of levels) {
      drawPaddedLevel(canvas, level);
      canvas.translate(getPaddedSize(level), 0);
      level.dispose();
    }
  });
}

export function getTileSizePx(atlas: SkImage): number {
  return atlas.height() - 2 * ATLAS_MARGIN_PX;
}
