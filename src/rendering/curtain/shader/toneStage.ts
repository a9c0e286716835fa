/** Converts between the photo's encoding and linear light, and colours metal. */
export const TONE_STAGE = `
// The linear colour of white cloth in this room.
uniform float3 illuminant;
uniform float3 hardwareColor;

const float GAMMA = 2.2;
// Linear values above this roll off, as a camera's highlights do.
const float HIGHLIGHT_KNEE = 0.7;
// Stray light in the lens, as a share of the illuminant.
const float BLACK_LEVEL = 0.004;
// The colourless reflection of lacquer, which keeps dark metal from looking flat.
const float LACQUER_REFLECTANCE = 0.16;

float3 decodeGamma(float3 color) {
  return pow(max(color, 0.0001), float3(GAMMA));
}

float3 applyToneCurve(float3 radiance) {
  float headroom = 1 - HIGHLIGHT_KNEE;
  float3 excess = max(radiance - HIGHLIGHT_KNEE, 0);
  float3 compressed = min(radiance, HIGHLIGHT_KNEE) + headroom * (1 - exp(-excess / headroom));
  float3 lifted = max(compressed, 0) + BLACK_LEVEL * illuminant;
  return saturate(pow(lifted, float3(1 / GAMMA)));
}

// reflection is 0 to 2; values above 1 are highlights.
float3 shadeMetal(float reflection) {
  float highlight = LACQUER_REFLECTANCE * max(reflection - 0.9, 0);
  return illuminant * (reflection * decodeGamma(hardwareColor) + highlight);
}
`;
