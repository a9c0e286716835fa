import { BACKLIGHT_STAGE } from './backlightStage';
import { CLOTH_STAGE } from './clothStage';
import { FABRIC_STAGE } from './fabricStage';
import { PLACEMENT_STAGE } from './placementStage';
import { PROJECTION_STAGE } from './projectionStage';
import { REFLECTION_STAGE } from './reflectionStage';
import { SHADOW_STAGE } from './shadowStage';
import { TONE_STAGE } from './toneStage';

const COMPOSITE_STAGE = `
// The depth of the turned-up hem; 0 for a piece without one.
uniform float hemDepthM;
// Below 1 for a sheer fabric on a template that is baked as opaque cloth.
uniform float faceOpacity;

const float SIDE_HEM_WIDTH_M = 0.03;
const float HEADING_TAPE_DEPTH_M = 0.05;
const float STITCH_WIDTH_M = 0.0032;
// Veiling glare from the window, as a share of the backlight.
const float WINDOW_GLARE = 0.005;
// The share of the view through a sheer that its threads blur.
const float SHEER_HAZE = 0.5;

float getBelowStitchM(Cloth cloth, Placement placement) {
  return hemDepthM > 0 ? cloth.start.y - placement.hemM + hemDepthM : -1;
}

// 1 in hems and under the heading tape, where the cloth has several layers.
float getDoubling(Cloth cloth, Placement placement) {
  float aboveTapeM = placement.topM + HEADING_TAPE_DEPTH_M - placement.rest.y;
  float insideM = max(aboveTapeM, getBelowStitchM(cloth, placement));
  float sideHem = getEdgeCoverage(SIDE_HEM_WIDTH_M - cloth.start.x, placement.pixelSizeM.x);
  return max(getEdgeCoverage(insideM, placement.pixelSizeM.y), sideHem);
}

float getWeaveShade(Cloth cloth, Placement placement) {
  float stitchOffset = getBelowStitchM(cloth, placement) / STITCH_WIDTH_M;
  float stitch = exp(-min(stitchOffset * stitchOffset, 20));
  float creaseGain = mix(0.22, 0.08, sheerness);
  return 1 + 0.14 * cloth.threadNoise + creaseGain * cloth.creaseNoise - 0.17 * stitch;
}

float3 shadeCloth(Cloth cloth, Placement placement, float3 albedo, float3 backlight, float doubling) {
  float3 reflected = getReflectedLight(cloth, placement, albedo, getWeaveShade(cloth, placement));
  // Against the window, transmitted light replaces some of the room's modelling.
  reflected *= 1 - 0.55 * translucency * backlight.g;

  float doubledShare = mix(0.35, 0.8, sheerness);
  float transmission = cloth.transmission * (0.88 + 0.3 * cloth.threadNoise);
  transmission *= mix(1, doubledShare, doubling);
  float3 radiance = reflected + getTransmittedLight(transmission, albedo, backlight);

  float3 hardware = shadeMetal(cloth.irradiance.x);
  return mix(radiance, hardware, cloth.hardwareMask) + WINDOW_GLARE * backlight;
}

// A sheer is denser in its hems, along its threads and where it is seen edge-on.
float getOpacity(Cloth cloth, float templateCoverage, float doubling) {
  float opacity = templateCoverage * mix(faceOpacity, 1, max(cloth.rim, cloth.hardwareMask));
  opacity += sheerness * doubling * opacity * (1 - opacity);
  return opacity * (1 - sheerness * (0.07 + 0.16 * cloth.threadNoise));
}

half4 main(float2 canvasPoint) {
  Placement placement = getPlacement(canvasPoint);
  float3 photoColor = sampleBlurredPhoto(canvasPoint);
  float3 backlight = getBacklight(placement.wall, photoColor);
  float4 background = float4(0, 0, 0, getShadow(placement, backlight));
  float3 light = sampleLightMap(placement);
  float cropCoverage = getCropCoverage(placement);
  if (light.b * cropCoverage == 0) {
    return half4(background);
  }

  Cloth cloth = sampleCloth(placement, light.rg);
  float4 fabric = sampleFabric(cloth, placement);
  float3 albedo = decodeGamma(fabric.rgb / max(fabric.a, 0.001));
  float doubling = getDoubling(cloth, placement);
  float3 color = applyToneCurve(shadeCloth(cloth, placement, albedo, backlight, doubling));

  float opacity = saturate(cropCoverage * getOpacity(cloth, light.b, doubling));
  float haze = sheerness * SHEER_HAZE * saturate(4 * opacity);
  background += float4(photoColor, 1) * haze * (1 - background.a);
  return half4(mix(background, float4(color, 1), opacity * mix(1, fabric.a, sheerness)));
}
`;

/**
 * Draws one piece of cloth. Its nine images, in the order that the stages declare them: the shadow,
 * cloth, light, surface and crease maps, three fabrics, and the blurred photo.
 */
export const CLOTH_SHADER = [
  PROJECTION_STAGE,
  TONE_STAGE,
  PLACEMENT_STAGE,
  CLOTH_STAGE,
  FABRIC_STAGE,
  REFLECTION_STAGE,
  BACKLIGHT_STAGE,
  SHADOW_STAGE,
  COMPOSITE_STAGE,
].join('');
