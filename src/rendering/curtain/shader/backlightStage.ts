/** Daylight that passes through the cloth from the glass behind it. */
export const BACKLIGHT_STAGE = `
uniform shader blurredPhoto;
uniform float2 blurredPhotoScale;
uniform float4 glassBoundsM;
// 0 at night, 1 by day.
uniform float daylight;
// 0 for lined cloth.
uniform float translucency;
// 1 for a sheer, otherwise 0.
uniform float sheerness;

const float GLASS_EDGE_RADIUS_M = 0.12;
const float GLASS_GLOW_RADIUS_M = 0.33;
const float GLASS_GLOW_SHARE = 0.45;
// How much of the view's brightness and colour shows in the backlight.
const float VIEW_CONTRAST = 0.45;
const float VIEW_SATURATION = 0.3;
const float CLOTH_TRANSMISSION_GAIN = 2.4;
const float SHEER_TRANSMISSION_GAIN = 1.05;
// Glare in the lens, as shares of the backlight.
const float VEILING_GLARE = 0.008;
const float EDGE_GLARE = 0.12;
const float EDGE_GLARE_WIDTH_M = 0.012;

float3 sampleBlurredPhoto(float2 canvasPoint) {
  return blurredPhoto.eval(canvasPoint * blurredPhotoScale).rgb;
}

float3 getBacklight(float2 wall, float3 photoColor) {
  float edge = getSoftBoxMask(wall, glassBoundsM, GLASS_EDGE_RADIUS_M);
  float glow = getSoftBoxMask(wall, glassBoundsM, GLASS_GLOW_RADIUS_M);
  float3 view = mix(photoColor.ggg, photoColor, VIEW_SATURATION);
  return daylight * mix(edge, glow, GLASS_GLOW_SHARE) * mix(float3(1), view, VIEW_CONTRAST);
}

// A bright window veils the cloth in front of it, and blooms over its edges.
float3 getWindowGlare(Placement placement, float3 photoColor, float3 backlight) {
  float croppedEdge = exp(-max(getSideDistanceM(placement), 0) / EDGE_GLARE_WIDTH_M);
  float bakedEdge = saturate(2 * (1 - sampleShadowMap(placement.texel).g));
  float edge = (1 - sheerness) * max(croppedEdge, bakedEdge);
  return backlight * (VEILING_GLARE + EDGE_GLARE * edge * decodeGamma(photoColor * photoColor));
}

float3 getTransmittedLight(float transmission, float3 albedo, float3 backlight) {
  float gain = mix(CLOTH_TRANSMISSION_GAIN, SHEER_TRANSMISSION_GAIN, sheerness);
  float3 dyedLight = albedo * backlight * sqrt(backlight * getChroma(albedo));
  return translucency * gain * transmission * dyedLight;
}
`;
