import type { SkImage } from '@shopify/react-native-skia';
import { createImageFromPixels } from '../createImageFromPixels';
import type { MatteGuide } from './matteGuide';
import { renderStretchedPass } from './renderStretchedPass';

const MATTE_SHADER = `
uniform shader photo;
uniform shader previousMask;
uniform shader coverage;
uniform shader backgroundColors;
uniform shader foregroundColors;
uniform float isAdditive;

// Below this sRGB distance the two sides look alike, and the labels alone place the edge.
const float MIN_CONTRAST = 0.05;
const float FULL_CONTRAST = 0.15;

// Projects a colour on the line from the foreground (0) to the background (1), in about linear light.
float projectColor(float3 color, float3 background, float3 foreground) {
  float3 axis = background * background - foreground * foreground;
  return dot(color * color - foreground * foreground, axis) / (dot(axis, axis) + 0.000001);
}

// The further a pixel lies on one side of the labelled edge, the more evidence it takes to cross it.
float estimateBackgroundShare(float projection, float labeledShare) {
  float low = mix(0.6, 0.08, saturate(2 * labeledShare));
  float high = mix(0.88, 0.4, saturate(2 * labeledShare - 1));
  float share = (projection - low) / (high - low);
  return clamp(share, saturate(12 * labeledShare - 11), saturate(20 * labeledShare - 0.03));
}

half4 main(float2 point) {
  float previousAlpha = previousMask.eval(point).a;
  float2 guide = coverage.eval(point).rg;
  if (guide.g < 0.99) {
    return half4(0, 0, 0, previousAlpha);
  }

  float3 background = backgroundColors.eval(point).rgb;
  float3 foreground = foregroundColors.eval(point).rgb;
  float projection = projectColor(photo.eval(point).rgb, background, foreground);
  float confidence = smoothstep(MIN_CONTRAST, FULL_CONTRAST, distance(background, foreground));
  float alpha = 1 - mix(smoothstep(0.35, 0.65, guide.r), estimateBackgroundShare(projection, guide.r), confidence);
  return half4(0, 0, 0, isAdditive > 0 ? max(previousAlpha, alpha) : min(previousAlpha, alpha));
}
`;

interface MatteInput {
  photo: SkImage;
  previousMask: SkImage;
  guide: MatteGuide;
  /** The guide's foreground joins the mask. Otherwise its background leaves the mask. */
  isAdditive: boolean;
}

/** Applies a segmentation to a mask at the photo's full resolution. The caller disposes the result. */
export function renderMatte({
  photo,
  previousMask,
  guide,
  isAdditive,
}: MatteInput): SkImage {
  const guideImages = [
    guide.coverage,
    guide.backgroundColors,
    guide.foregroundColors,
  ].map(createImageFromPixels);
  try {
    return renderStretchedPass(
      MATTE_SHADER,
      [photo, previousMask, ...guideImages],
      { isAdditive: Number(isAdditive) },
    );
  } finally {
    guideImages.forEach(image => image.dispose());
  }
}
