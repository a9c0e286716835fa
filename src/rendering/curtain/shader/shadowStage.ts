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
const float FLOOR_SHADOW_EXPONENT = 1.7;
// Opacities on the wall and on the floor.
const float2 SOFT_SHADOW_OPACITIES = float2(0.5, 0.4);
const float2 CONTACT_SHADOW_OPACITIES = float2(0.36, 0.48);
const float FLOOR_LENGTH_CONTACT_OPACITY = 0.1;
const float GLASS_SHADOW_FADE = 0.95;

float4 getCasterBounds(Placement placement) {
  return float4(sideEdgesM.x, placement.topM + topCropM, sideEdgesM.y, placement.hemM);
}

float getSoftShadow(Placement placement, float floorWeight) {
  float2 caster = float2(placement.rest.x, placement.wall.y) - shadowOffsetM;
  caster.y = mix(caster.y, placement.hemM - FLOOR_CASTER_HEIGHT_M, floorWeight);
  float2 texel = mapToTexel(caster, placement.topM);
  float mask = getSoftBoxMask(caster, getCasterBounds(placement), SOFT_SHADOW_RADIUS_M);
  float proximity = clamp(1 - (placement.wall.y - placement.hemM) / FLOOR_SHADOW_LENGTH_M, 0.0001, 1);
  float floorOpacity = SOFT_SHADOW_OPACITIES.y * pow(proximity, FLOOR_SHADOW_EXPONENT);
  float opacity = mix(SOFT_SHADOW_OPACITIES.x, floorOpacity, floorWeight);
  return opacity * mask * sampleShadowMap(texel).r;
}

// A tight shadow along a floor-length panel's sides would look pasted on, so it is faint there.
float getContactShadow(Placement placement, float floorWeight) {
  float2 caster = placement.rest - float2(0, CONTACT_SHADOW_DROP_M);
  float2 texel = mapToTexel(caster, placement.topM);
  float mask = getSoftBoxMask(caster, getCasterBounds(placement), CONTACT_SHADOW_RADIUS_M);
  float wallOpacity = mix(CONTACT_SHADOW_OPACITIES.x, FLOOR_LENGTH_CONTACT_OPACITY, floorContact);
  float opacity = mix(wallOpacity, CONTACT_SHADOW_OPACITIES.y, floorWeight);
  return opacity * mask * sampleShadowMap(texel).g;
}

float getShadow(Placement placement, float3 backlight) {
  float floorWeight = floorContact * smoothstep(-0.12, -0.02, placement.wall.y - placement.hemM);
  float shadow = getSoftShadow(placement, floorWeight) + getContactShadow(placement, floorWeight);
  float glassWeight = smoothstep(0.2, 0.6, backlight.g) * (1 - floorWeight);
  return shadowStrength * shadow * (1 - GLASS_SHADOW_FADE * glassWeight);
}
`;
