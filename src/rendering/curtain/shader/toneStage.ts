/** Converts between the photo's encoding and linear light, and colours metal. */
export const TONE_STAGE = `
// The linear colour of white cloth in this room.
uniform float3 illuminant;
// The linear level of the photo's deepest shadows. Darker cloth would look pasted on.
uniform float blackLevel;
uniform float3 hardwareColor;

const float GAMMA = 2.2;
// Linear values above this roll off, as a camera's highlights do.
const float HIGHLIGHT_KNEE = 0.7;
// The colourless reflection of lacquer, which keeps dark metal from looking flat.
const float LACQUER_REFLECTANCE = 0.16;
// The range of a camera's sensor noise, in encoded values.
const float GRAIN_RANGE = 0.018;

float3 decodeGamma(float3 color) {
  return pow(max(color, 0.0001), float3(GAMMA));
}

float3 applyToneCurve(float3 radiance) {
  float headroom = 1 - HIGHLIGHT_KNEE;
  float3 excess = max(radiance - HIGHLIGHT_KNEE, 0);
  float3 compressed = min(radiance, HIGHLIGHT_KNEE) + headroom * (1 - exp(-excess / headroom));
  float3 lifted = max(compressed, 0) + blackLevel;
  return saturate(pow(lifted, float3(1 / GAMMA)));
}

// Uniform noise per output pixel, centred on 0, from David Hoskins's "Hash without Sine" (MIT).
float getGrain(float2 canvasPoint) {
  float3 hash = fract(0.1031 * floor(canvasPoint / outputPixelSize).xyx);
  hash += dot(hash, hash.yzx + 33.33);
  return GRAIN_RANGE * (fract((hash.x + hash.y) * hash.z) - 0.5);
}

// reflection is 0 to 2; values above 1 are highlights.
float3 shadeMetal(float reflection) {
  float highlight = LACQUER_REFLECTANCE * max(reflection - 0.9, 0);
  return illuminant * (reflection * decodeGamma(hardwareColor) + highlight);
}
`;
