import { COLOR_FUNCTIONS } from '../colorFunctions';
import { ATLAS_MARGIN_PX } from '../material/mipAtlas';
import { RANDOM_FUNCTIONS } from '../randomFunctions';

const FOOTPRINT_FUNCTIONS = `
// The parallelogram that one output pixel covers, in metres.
struct Footprint {
  float2 center;
  float2 stepX;
  float2 stepY;
};

const float2x2 KEEP_AXES = float2x2(1, 0, 0, 1);
const float2x2 SWAP_AXES = float2x2(0, 1, 1, 0);
const float2x2 ROTATE_45_DEGREES = float2x2(0.70710678, -0.70710678, 0.70710678, 0.70710678);

Footprint transformFootprint(Footprint pixel, float2x2 matrix) {
  return Footprint(matrix * pixel.center, matrix * pixel.stepX, matrix * pixel.stepY);
}

float2 getExtent(Footprint pixel) {
  return sqrt(pixel.stepX * pixel.stepX + pixel.stepY * pixel.stepY);
}

// The share of a pixel that a line covers. A line narrower than the pixel fades instead of breaking up.
float getLineCoverage(float distanceM, float lineWidthM, float pixelExtentM) {
  float filterWidthM = 1.25 * pixelExtentM;
  float overlapEnd = min(distanceM + filterWidthM / 2, lineWidthM / 2);
  float overlapStart = max(distanceM - filterWidthM / 2, -lineWidthM / 2);
  return saturate((overlapEnd - overlapStart) / filterWidthM);
}
`;

const TEXTURE_STAGE = `
uniform shader atlas;
uniform float tileSizePx;
uniform float2 textureSizeM;
uniform float hasVerticalGrain;

const float ATLAS_MARGIN_PX = ${ATLAS_MARGIN_PX};
// Offsets the blur that bilinear filtering adds to a mip level.
const float LEVEL_BIAS = -0.6;
const int TAP_COUNT = 3;

float3 sampleLevel(float2 tilePoint, float level) {
  float sizePx = tileSizePx / exp2(level);
  float left = 2 * (tileSizePx - sizePx + level * ATLAS_MARGIN_PX);
  return atlas.eval(float2(left, 0) + ATLAS_MARGIN_PX + fract(tilePoint) * sizePx).rgb;
}

// Anisotropic filtering: trilinear taps spread along the longer side of the footprint.
float3 sampleTexture(Footprint pixel) {
  float2 stepX = pixel.stepX / textureSizeM;
  float2 stepY = pixel.stepY / textureSizeM;
  float2 majorAxis = length(stepX) > length(stepY) ? stepX : stepY;
  float tapSize = max(min(length(stepX), length(stepY)), length(majorAxis) / float(TAP_COUNT));
  float2 spread = majorAxis * (1 - tapSize / length(majorAxis));
  float level = clamp(log2(tapSize * tileSizePx) + LEVEL_BIAS, 0, log2(tileSizePx) - 0.01);

  float3 sum = float3(0);
  for (int index = 0; index < TAP_COUNT; index++) {
    float2 tap = pixel.center / textureSizeM + spread * (float(index) / float(TAP_COUNT - 1) - 0.5);
    sum += mix(sampleLevel(tap, floor(level)), sampleLevel(tap, floor(level) + 1), fract(level));
  }
  return decodeGamma(sum / float(TAP_COUNT));
}
`;

const PROJECTION_STAGE = `
uniform float3x3 canvasToPlane;
// An affine matrix: the pattern's offset and rotation.
uniform float3x3 planeToPattern;
// The width of one output pixel, in canvas units.
uniform float outputPixelSize;
// The part of the plane to cover: left, top, right, bottom.
uniform float4 boundsM;

// Keeps positions finite where an outline reaches the plane's horizon.
const float MIN_PROJECTIVE_DEPTH = 0.0001;

float2 mapToPlane(float2 canvasPoint) {
  float3 homogeneous = canvasToPlane * float3(canvasPoint, 1);
  return homogeneous.xy / max(homogeneous.z, MIN_PROJECTIVE_DEPTH);
}

Footprint getFootprint(float2 canvasPoint) {
  float2 center = mapToPlane(canvasPoint);
  float2 right = mapToPlane(canvasPoint + float2(outputPixelSize, 0));
  float2 below = mapToPlane(canvasPoint + float2(0, outputPixelSize));
  return Footprint(center, right - center, below - center);
}

float getBoundsCoverage(Footprint pixel) {
  float2 insideM = min(pixel.center - boundsM.xy, boundsM.zw - pixel.center);
  float2 coverage = saturate(insideM / getExtent(pixel) + 0.5);
  return coverage.x * coverage.y;
}

half4 main(float2 canvasPoint) {
  Footprint pixel = getFootprint(canvasPoint);
  float coverage = getBoundsCoverage(pixel);
  float3 color = float3(0);
  if (coverage > 0) {
    pixel = transformFootprint(pixel, float2x2(planeToPattern[0].xy, planeToPattern[1].xy));
    pixel.center += planeToPattern[2].xy;
    color = saturate(encodeGamma(getAlbedo(pixel)));
  }
  return half4(color * coverage, coverage);
}
`;

/**
 * Returns a shader that draws a flat pattern in perspective, without room light. `patternSource`
 * defines `float3 getAlbedo(Footprint pixel)`, the pattern's linear colour.
 */
export function createPatternShader(patternSource: string): string {
  return [
    COLOR_FUNCTIONS,
    RANDOM_FUNCTIONS,
    FOOTPRINT_FUNCTIONS,
    TEXTURE_STAGE,
    patternSource,
    PROJECTION_STAGE,
  ].join('');
}
