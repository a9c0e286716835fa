/** David Hoskins's "Hash without Sine" (MIT) in SkSL. The precision of `sin` differs between GPUs. */
export const RANDOM_FUNCTIONS = `
// Three pseudo-random values from 0 to 1 for a pair of integers.
float3 getRandom(float2 id) {
  float3 value = fract((id.xyx + 71.3) * float3(0.1031, 0.1030, 0.0973));
  value += dot(value, value.yxz + 33.33);
  return fract((value.xxy + value.yzz) * value.zyx);
}
`;
