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
const float CLOTH_TRANSMISSION_GAIN = 2.4;
const float SHEER_TRANSMISSION_GAIN = 1.05;

float3 sampleBlurredPhoto(float2 canvasPoint) {
  return blurredPhoto.eval(canvasPoint * blurredPhotoScale).rgb;
}

float3 getBacklight(float2 wall, float3 photoColor) {
  float edge = getSoftBoxMask(wall, glassBoundsM, GLASS_EDGE_RADIUS_M);
  float glow = getSoftBoxMask(wall, glassBoundsM, GLASS_GLOW_RADIUS_M);
  float3 view = mix(photoColor.ggg, photoColor, 0.3);
  return daylight * mix(edge, glow, 0.45) * mix(float3(1), view, 0.45);
}

float3 getTransmittedLight(float transmission, float3 albedo, float3 backlight) {
  float gain = mix(CLOTH_TRANSMISSION_GAIN, SHEER_TRANSMISSION_GAIN, sheerness);
  float3 dyedLight = albedo * backlight * sqrt(backlight * getChroma(albedo));
  return translucency * gain * transmission * dyedLight;
}
`;
