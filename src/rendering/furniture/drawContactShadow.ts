import { Skia, TileMode, type SkCanvas } from '@shopify/react-native-skia';
import type { Rectangle } from '../../domain/geometry';

/** The radii of the shadow's ellipse, as shares of the piece's width and of its shorter side. */
const WIDTH_SHARE = 0.62;
const DEPTH_SHARE = 0.17;
const SHADOW_COLORS = [
  'rgba(0, 0, 0, 0.42)',
  'rgba(0, 0, 0, 0.3)',
  'rgba(0, 0, 0, 0.08)',
  'rgba(0, 0, 0, 0)',
];
const SHADOW_STOPS = [0, 0.5, 0.8, 1];

/** Draws the soft shadow on the floor under a piece that fills `bounds`. */
export function drawContactShadow(
  canvas: SkCanvas,
  { x, y, width, height }: Rectangle,
): void {
  'worklet';
  const depth = DEPTH_SHARE * Math.min(width, height);
  const gradient = Skia.Shader.MakeRadialGradient(
    { x: 0, y: 0 },
    1,
    SHADOW_COLORS.map(color => Skia.Color(color)),
    SHADOW_STOPS,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setShader(gradient);
  canvas.save();
  canvas.translate(x + width / 2, y + height - depth / 2);
  canvas.scale(WIDTH_SHARE * width, depth);
  canvas.drawCircle(0, 0, 1, paint);
  canvas.restore();
  paint.dispose();
  gradient.dispose();
}
