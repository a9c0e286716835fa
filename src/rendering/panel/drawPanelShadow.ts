import {
  BlendMode,
  BlurStyle,
  Skia,
  type SkCanvas,
  type SkShader,
} from '@shopify/react-native-skia';
import { calculateDistance, toPixelQuad } from '../../domain/geometry';
import { translateLayer } from '../../domain/layers';
import type { PanelLayer } from '../../domain/records';
import { fillOutline } from '../surface/outline';
import type { PatternView } from '../surface/pattern/createRegionShader';

const SHADOW_COLOR = 'rgba(0, 0, 0, 0.4)';
const SHADOW_LENGTH_M = 0.015;

/** Draws the shadow that the panel's thickness casts on the wall, except where `mask` is opaque. */
export function drawPanelShadow(
  canvas: SkCanvas,
  layer: PanelLayer,
  mask: SkShader,
  { canvasSize, lightSide }: PatternView,
): void {
  'worklet';
  const [topLeft, topRight, bottomRight, bottomLeft] = toPixelQuad(
    layer.corners,
    canvasSize,
  );
  const heightPx = Math.min(
    calculateDistance(topLeft, bottomLeft),
    calculateDistance(topRight, bottomRight),
  );
  const lengthPx = (SHADOW_LENGTH_M * heightPx) / Number(layer.heightM);
  const offset = {
    x: (-lightSide * lengthPx) / 2 / canvasSize.width,
    y: lengthPx / 2 / canvasSize.height,
  };

  const colorFilter = Skia.ColorFilter.MakeBlend(
    Skia.Color(SHADOW_COLOR),
    BlendMode.SrcOut,
  );
  const blur = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, lengthPx, true);
  const paint = Skia.Paint();
  paint.setShader(mask);
  paint.setColorFilter(colorFilter);
  paint.setMaskFilter(blur);
  fillOutline(canvas, translateLayer(layer, offset), canvasSize, paint);
  [paint, blur, colorFilter].forEach(resource => resource.dispose());
}
