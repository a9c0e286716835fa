import { DOWN_CODE_ZERO } from '../../../assets/curtain-templates/constants';

/** Reads the template maps: which point of the flat fabric is visible, and how it is lit. */
export const CLOTH_STAGE = `
uniform shader clothMap;
uniform shader lightMap;
uniform shader surfaceMap;
uniform shader creaseMap;
uniform float templateWidthPx;
uniform float clothPeriodM;
// The template's across coordinate at the leading edge, and its scale to real metres.
uniform float leadingEdgeAcrossM;
uniform float acrossScale;

const float DOWN_CODE_ZERO = ${DOWN_CODE_ZERO};
// A larger step between adjacent texels is cloth hidden behind a fold.
const float MAX_TEXEL_STEP_M = 0.03;
const float FOOTPRINT_RADIUS_PX = 0.75;
const float2 CREASE_TEXELS_PER_METRE = float2(470, 330);
// Threads fade out when a pixel is larger than this, because they would alias.
const float THREAD_WIDTH_M = 0.004;

struct Cloth {
  // Metres from the leading edge and down the fabric, at both ends of the pixel's footprint.
  float2 start;
  float2 end;
  // Irradiance with the key light on the template's left and on its right.
  float2 irradiance;
  // 0 where the cloth faces the camera, 1 where it is seen edge-on.
  float rim;
  float transmission;
  float hardwareMask;
  // Centred on 0.
  float creaseNoise;
  float threadNoise;
};

float2 decodeClothTexel(float2 texelCenter) {
  float3 bytes = floor(float3(clothMap.eval(texelCenter).rgb) * 255 + 0.5);
  float acrossHighBits = floor(bytes.b / 4);
  float downHighBits = bytes.b - 4 * acrossHighBits;
  float acrossMm = bytes.r + 256 * acrossHighBits;
  float downOffsetMm = bytes.g + 256 * downHighBits - DOWN_CODE_ZERO;
  float tileOffsetM = floor(texelCenter.x / templateWidthPx) * clothPeriodM;
  return 0.001 * float2(acrossMm, downOffsetMm) + float2(tileOffsetM, 0);
}

// Interpolates from the nearer value, skipping the part of the difference above maxStepM.
// Store each result in a variable: Skia's CPU backend miscomputes a call nested in another.
float2 mixCloth(float2 first, float2 second, float weight, float maxStepM) {
  float nearest = step(0.5, weight);
  float2 visibleStep = clamp(second - first, -maxStepM, maxStepM);
  return mix(first, second, nearest) + (weight - nearest) * visibleStep;
}

// Bilinear filtering after decoding, because the sampler would blend the encoded bytes.
float2 sampleClothCoordinate(float2 texel, float restY) {
  float2 corner = floor(texel - 0.5) + 0.5;
  float2 weight = texel - corner;
  float2 topLeft = decodeClothTexel(corner);
  float2 topRight = decodeClothTexel(corner + float2(1, 0));
  float2 bottomLeft = decodeClothTexel(corner + float2(0, 1));
  float2 bottomRight = decodeClothTexel(corner + float2(1, 1));
  float2 upper = mixCloth(topLeft, topRight, weight.x, MAX_TEXEL_STEP_M);
  float2 lower = mixCloth(bottomLeft, bottomRight, weight.x, MAX_TEXEL_STEP_M);
  float2 filtered = mixCloth(upper, lower, weight.y, MAX_TEXEL_STEP_M);
  return float2((filtered.x - leadingEdgeAcrossM) * acrossScale, restY + filtered.y);
}

float2 getPixelStepTexels(Placement placement) {
  return float2(placement.pixelSizeM.x * columnsPerMetre, 0);
}

// (encoded left irradiance, encoded right irradiance, coverage), averaged across the pixel.
float3 sampleLightMap(Placement placement) {
  float2 offset = getPixelStepTexels(placement) / 3;
  float3 sum = lightMap.eval(placement.texel).rgb;
  sum += lightMap.eval(placement.texel - offset).rgb;
  sum += lightMap.eval(placement.texel + offset).rgb;
  return sum / 3;
}

float getSideDistanceM(Placement placement) {
  return min(placement.rest.x - sideEdgesM.x, sideEdgesM.y - placement.rest.x);
}

float getBelowCropM(Placement placement) {
  return placement.rest.y - placement.topM - topCropM;
}

Cloth sampleCloth(Placement placement, float2 encodedIrradiance) {
  float2 footprint = FOOTPRINT_RADIUS_PX * getPixelStepTexels(placement);
  Cloth cloth;
  cloth.start = sampleClothCoordinate(placement.texel - footprint, placement.rest.y);
  cloth.end = sampleClothCoordinate(placement.texel + footprint, placement.rest.y);
  cloth.irradiance = 2 * encodedIrradiance * encodedIrradiance;

  float3 surface = surfaceMap.eval(placement.texel - footprint / 3).rgb;
  surface = 0.5 * (surface + surfaceMap.eval(placement.texel + footprint / 3).rgb);
  cloth.rim = surface.r;
  cloth.transmission = surface.g;
  cloth.hardwareMask = surface.b;

  float3 noise = creaseMap.eval(cloth.start * CREASE_TEXELS_PER_METRE).rgb - 0.5;
  cloth.creaseNoise = noise.r;
  cloth.threadNoise = noise.b * saturate(THREAD_WIDTH_M / placement.pixelSizeM.y);
  return cloth;
}

float getCropCoverage(Placement placement) {
  // On a slope, the outline also moves vertically across the width of a pixel.
  float2 edgeSizeM = max(placement.outlineSlopes * placement.pixelSizeM.x, placement.pixelSizeM.y);

  float side = getEdgeCoverage(getSideDistanceM(placement), placement.pixelSizeM.x);
  float top = getEdgeCoverage(getBelowCropM(placement), edgeSizeM.x);
  float hem = getEdgeCoverage(placement.hemM - placement.rest.y, edgeSizeM.y);
  return min(side, min(top, hem));
}
`;
