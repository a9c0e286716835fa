/** The opacity of the shadow that a piece casts on the wall, the floor and the cloth behind it. */
export const SHADOW_STAGE = `
uniform float2 shadowOffsetM;
uniform float shadowStrength;
// 1 when the hem is at the floor.
uniform float floorContact;

const float SOFT_SHADOW_RADIUS_M = 0.14;
const float CONTACT_SHADOW_RADIUS_M = 0.03;
const float CONTACT_SHADOW_DROP_M = 0.018;
const float FLOOR_SHADOW_LENGTH_M = 0.36;
// The floor's shadow takes its shape from the cloth this far above the hem.
const float FLOOR_CASTER_HEIGHT_M = 0.2;

float4 getCasterBounds(Placement placement) {
  return float4(sideEdgesM.x, placement.topM + topCropM, sideEdgesM.y, placement.hemM);
}

float getSoftShadow(Placement placement, float floorWeight) {
  float2 caster = float2(placement.rest.x, placement.wall.y) - shadowOffsetM;
  caster.y = mix(caster.y, placement.hemM - FLOOR_CASTER_HEIGHT_M, floorWeight);
  float2 texel = mapToTexel(caster, placement.topM);
  float mask = getSoftBoxMask(caster, getCasterBounds(placement), SOFT_SHADOW_RADIUS_M);
  float proximity = clamp(1 - (placement.wall.y - placement.hemM) / FLOOR_SHADOW_LENGTH_M, 0.0001, 1);
  float opacity = mix(0.5, 0.4 * pow(proximity, 1.7), floorWeight);
  return opacity * mask * sampleShadowMap(texel).r;
}

// A tight shadow along a floor-length panel's sides would look pasted on, so it is faint there.
float getContactShadow(Placement placement, float floorWeight) {
  float2 caster = placement.rest - float2(0, CONTACT_SHADOW_DROP_M);
  float2 texel = mapToTexel(caster, placement.topM);
  float mask = getSoftBoxMask(caster, getCasterBounds(placement), CONTACT_SHADOW_RADIUS_M);
  float wallOpacity = mix(0.36, 0.1, floorContact);
  return mix(wallOpacity, 0.48, floorWeight) * mask * sampleShadowMap(texel).g;
}

float getShadow(Placement placement, float3 backlight) {
  float floorWeight = floorContact * smoothstep(-0.12, -0.02, placement.wall.y - placement.hemM);
  float shadow = getSoftShadow(placement, floorWeight) + getContactShadow(placement, floorWeight);
  float glassWeight = smoothstep(0.2, 0.6, backlight.g) * (1 - floorWeight);
  return shadowStrength * shadow * (1 - 0.95 * glassWeight);
}
`;
