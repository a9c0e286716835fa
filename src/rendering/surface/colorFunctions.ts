/** SkSL that every surface shader starts with. */
export const COLOR_FUNCTIONS = `
const float GAMMA = 2.2;

float3 decodeGamma(float3 color) {
  return pow(max(color, 0.00001), float3(GAMMA));
}

float3 encodeGamma(float3 color) {
  return pow(max(color, 0.000001), float3(1 / GAMMA));
}

float getLuminance(float3 color) {
  return dot(color, float3(0.2126, 0.7152, 0.0722));
}
`;
