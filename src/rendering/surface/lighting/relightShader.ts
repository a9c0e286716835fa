import { WARMTH_EXPONENTS } from './estimateLight';
import { SHADING_ENCODING } from './shadingShaders';

/** Lights a projected pattern with the room's shading, and keeps the masked foreground in front. */
export const RELIGHT_SHADER = `${SHADING_ENCODING}
uniform shader pattern;
uniform shader photo;
uniform shader shadingMap;
uniform shader foregroundMask;

uniform float3 illuminant;
uniform float3 medianShading;
// The radius within which the photo sharpens the shading map, in photo pixels.
uniform float sharpeningRadiusPx;
// How much of a local change of colour is light rather than the old surface.
uniform float localWarmthShare;
// How much of the luminance above the median is a reflection, which is added instead of multiplied.
uniform float sheenShare;
// The share of the light that a varnish or a glaze reflects without colouring it.
uniform float specularAlbedo;
uniform float blend;
uniform float brightness;

const float3 WARMTH_EXPONENTS = float3(${WARMTH_EXPONENTS.join(', ')});
const float2 LOCAL_WARMTH_RANGE = float2(-0.5, 1.2);
// How far a camera's tone curve compresses full white.
const float CAMERA_SHOULDER = 0.65;
// The exponent that undoes the tone curve on a black surface, and its increase with luminance.
const float BLACK_CONTRAST = 0.8;
const float CONTRAST_PER_LUMINANCE = 0.7;
const float HIGHLIGHT_KNEE = 0.75;
const float DITHER_AMPLITUDE = 1.5 / 255;

float3 createTint(float3 logGains) {
  float3 color = exp(logGains);
  return color / getLuminance(color);
}

// Clamping the photo's luminance to the map's local range restores shadow edges, but not grain.
float sharpenShading(float code, float2 point, float3 photoColor) {
  float2 offset = float2(sharpeningRadiusPx, 0);
  float2 horizontal = float2(shadingMap.eval(point + offset).r, shadingMap.eval(point - offset).r);
  float2 vertical = float2(shadingMap.eval(point + offset.yx).r, shadingMap.eval(point - offset.yx).r);
  float2 low = min(min(horizontal, vertical), code);
  float2 high = max(max(horizontal, vertical), code);
  return clamp(encodeLuminanceRatio(photoColor), min(low.x, low.y), max(high.x, high.y));
}

float getCameraCompression(float luminance) {
  float level = min(luminance, 1);
  return 1 - CAMERA_SHOULDER * level * level * level;
}

// A camera adds contrast to a dark surface and flattens a sun patch on a white one.
float undoToneCurve(float ratio, float sheen) {
  float surfaceLuminance = getLuminance(surfaceColor);
  float contrast = min(1, BLACK_CONTRAST + CONTRAST_PER_LUMINANCE * surfaceLuminance);
  float expansion = getCameraCompression(surfaceLuminance) / getCameraCompression(surfaceLuminance * ratio);
  return pow(ratio - sheen, contrast) * expansion;
}

float3 getLocalTint(float3 shading) {
  float2 shift = 2 * (shading.gb - medianShading.gb);
  float warmth = clamp(shift.x - shift.y, LOCAL_WARMTH_RANGE.x, LOCAL_WARMTH_RANGE.y);
  return createTint(localWarmthShare * warmth * WARMTH_EXPONENTS);
}

// Approaches white slowly, so that a pale covering keeps its pattern in a sun patch.
float3 rollOffHighlights(float3 color) {
  float headroom = 1 - HIGHLIGHT_KNEE;
  float3 excess = max(color - HIGHLIGHT_KNEE, 0);
  return min(color, HIGHLIGHT_KNEE) + headroom * excess / (excess + headroom);
}

float3 applyRoomLight(float3 albedo, float3 shading) {
  float ratio = decodeLuminanceRatio(shading.r) / decodeLuminanceRatio(medianShading.r);
  float sheen = sheenShare * max(ratio - 1, 0);
  float3 light = illuminant * undoToneCurve(ratio, sheen) * getLocalTint(shading);
  float reflection = blend * sheen * getLuminance(surfaceColor);
  float3 reflectance = mix(albedo, float3(1), blend * specularAlbedo);
  return rollOffHighlights(brightness * reflectance * pow(light, float3(blend)) + reflection);
}

// A pixel at the edge of an object contains some of the old surface, which would show as a fringe.
float3 extractForeground(float3 photoColor, float3 shading, float foregroundShare) {
  float2 shift = 2 * shading.gb - 1;
  float3 oldSurface = surfaceColor * decodeLuminanceRatio(shading.r) * createTint(float3(shift.x, 0, shift.y));
  float3 remainder = photoColor - (1 - foregroundShare) * oldSurface;
  // The limits contain the error of an inexact mask.
  return clamp(remainder, foregroundShare * photoColor / 4, foregroundShare * min(4 * photoColor, 1));
}

// Interleaved gradient noise hides the steps of the 8-bit shading map.
float getDither(float2 point) {
  return (fract(52.9829 * fract(dot(point, float2(0.06711, 0.00584)))) - 0.5) * DITHER_AMPLITUDE;
}

half4 main(float2 point) {
  float4 covering = pattern.eval(point);
  float3 photoColor = decodeGamma(photo.eval(point).rgb);
  float foregroundShare = foregroundMask.eval(point).a;
  if (covering.a == 0 || foregroundShare == 1) {
    return half4(0);
  }

  float3 shading = shadingMap.eval(point).rgb;
  if (foregroundShare < 0.01) {
    shading.r = sharpenShading(shading.r, point, photoColor);
  }
  float3 surface = applyRoomLight(decodeGamma(covering.rgb / covering.a), shading);
  float3 color = (1 - foregroundShare) * surface + extractForeground(photoColor, shading, foregroundShare);
  return half4(saturate(encodeGamma(color) + getDither(point)), 1) * covering.a;
}
`;
