/** Combines the other stages, and blends the cloth over its shadow. */
export const COMPOSITE_STAGE = `
// The depth of the turned-up hem; 0 for a piece without one.
uniform float hemDepthM;
// Below 1 for a sheer fabric on a template that is baked as opaque cloth.
uniform float faceOpacity;

const float SIDE_HEM_WIDTH_M = 0.03;
const float HEADING_TAPE_DEPTH_M = 0.05;
const float STITCH_WIDTH_M = 0.0032;
const float STITCH_SHADOW = 0.17;
const float THREAD_CONTRAST = 0.14;
const float CREASE_CONTRAST = 0.22;
const float SHEER_CREASE_CONTRAST = 0.08;
// Against the window, transmitted light replaces this share of the room's modelling.
const float BACKLIT_REFLECTION_LOSS = 0.55;
// The share of the backlight that several layers pass.
const float DOUBLED_TRANSMISSION = 0.35;
const float SHEER_DOUBLED_TRANSMISSION = 0.8;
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
  float crease = mix(CREASE_CONTRAST, SHEER_CREASE_CONTRAST, sheerness) * cloth.creaseNoise;
  return 1 + THREAD_CONTRAST * cloth.threadNoise + crease - STITCH_SHADOW * stitch;
}

float3 shadeCloth(Cloth cloth, Placement placement, float3 albedo, float3 backlight, float doubling) {
  float3 reflected = getReflectedLight(cloth, placement, albedo, getWeaveShade(cloth, placement));
  reflected *= 1 - BACKLIT_REFLECTION_LOSS * translucency * backlight.g;

  float doubledShare = mix(DOUBLED_TRANSMISSION, SHEER_DOUBLED_TRANSMISSION, sheerness);
  float transmission = cloth.transmission * (0.88 + 0.3 * cloth.threadNoise);
  transmission *= mix(1, doubledShare, doubling);
  float3 radiance = reflected + getTransmittedLight(transmission, albedo, backlight);

  float3 hardware = shadeMetal(cloth.irradiance.x);
  return mix(radiance, hardware, cloth.hardwareMask);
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
  float3 radiance = shadeCloth(cloth, placement, albedo, backlight, doubling);
  radiance += getWindowGlare(placement, photoColor, backlight);
  float3 color = saturate(applyToneCurve(radiance) + getGrain(canvasPoint));

  float opacity = saturate(cropCoverage * getOpacity(cloth, light.b, doubling));
  float haze = sheerness * SHEER_HAZE * saturate(4 * opacity);
  background += float4(photoColor, 1) * haze * (1 - background.a);
  return half4(mix(background, float4(color, 1), opacity * mix(1, fabric.a, sheerness)));
}
`;
