/** The room's light as the cloth reflects it: direct light, bounce between folds, and sheen. */
export const REFLECTION_STAGE = `
// The wall's relative brightness at the top, middle and bottom of each side.
uniform float3 leftWallExposure;
uniform float3 rightWallExposure;
// 0 when the key light is on the template's left, 1 when it is on its right.
uniform float keyLightMix;
// Daylight that grazes the leading edge: positive from the template's right.
uniform float windowLight;
uniform float flatWidthM;
// Below 1 for folds shallower than the template's, above 1 for deeper folds.
uniform float foldContrast;
uniform float bounceGain;
// The amplitude of the exposure's variation across the piece.
uniform float unevenness;
uniform float diffuseGain;
uniform float rimGain;
uniform float satinGain;
uniform float pileGain;

const float3 LUMINANCE_WEIGHTS = float3(0.2126, 0.7152, 0.0722);
const float FLAT_CLOTH_IRRADIANCE = 0.85;
const float CUT_EDGE_IRRADIANCE = 0.75;
const float CUT_EDGE_WIDTH_M = 0.025;
const float TOP_EDGE_SHADOW = 0.45;
const float TOP_EDGE_WIDTH_M = 0.014;
const float WINDOW_LIGHT_FADE_M = 0.6;
const float SURFACE_REFLECTANCE = 0.008;
const float SHEEN_WHITENESS = 0.14;
const float PILE_WHITENESS = 0.07;
const float2 PILE_PATCH_TEXELS_PER_METRE = float2(95, 150);
const float2 PILE_MARK_TEXELS_PER_METRE = float2(330, 820);

// A panel is cut along a dark valley of its template, but a free edge is open to the room.
float getKeyLight(Cloth cloth, Placement placement) {
  float baked = mix(cloth.irradiance.x, cloth.irradiance.y, keyLightMix);
  float relative = max(baked, 0.0001) / FLAT_CLOTH_IRRADIANCE;
  float irradiance = FLAT_CLOTH_IRRADIANCE * pow(relative, foldContrast);
  float edgeWeight = 0.6 * exp(-max(getSideDistanceM(placement), 0) / CUT_EDGE_WIDTH_M);
  return mix(irradiance, CUT_EDGE_IRRADIANCE, edgeWeight);
}

// A cropped top edge turns over a board or lies under a track. Unshaded, it would look cut out.
float getTopEdgeShade(Placement placement) {
  float distanceM = max(getBelowCropM(placement), 0) / length(float2(1, placement.outlineSlopes.x));
  return 1 - TOP_EDGE_SHADOW * exp(-distanceM / TOP_EDGE_WIDTH_M);
}

// Extrapolates the two baked light directions to a grazing one.
float getWindowLight(Cloth cloth, Placement placement) {
  float2 grazing = max(3.3 * cloth.irradiance - 2.3 * cloth.irradiance.yx, 0);
  float towardWindow = windowLight > 0 ? grazing.y : grazing.x;
  float proximity = saturate(1 - cloth.start.x / flatWidthM);
  float falloff = 0.07 + 0.22 * proximity * proximity * proximity;
  float belowHeading = smoothstep(0, WINDOW_LIGHT_FADE_M, placement.rest.y - placement.topM);
  return abs(windowLight) * towardWindow * falloff * belowHeading;
}

// Where folds hide the room, light arrives from the neighbouring cloth instead.
float getBounceLight(Cloth cloth, float3 albedo) {
  float luminance = dot(albedo, LUMINANCE_WEIGHTS);
  float bounceAlbedo = bounceGain * luminance / (1 - 0.35 * luminance);
  float visibility = min(0.5 * (cloth.irradiance.x + cloth.irradiance.y), 1);
  return (1 - visibility) * bounceAlbedo * (0.04 + 0.66 * sqrt(visibility));
}

// Follows the wall's brightness, falls off toward ceiling and floor, and is slightly uneven.
float getExposure(float2 wall) {
  float2 unit = saturate(wall / curtainSizeM);
  float3 column = mix(leftWallExposure, rightWallExposure, unit.x);
  float2 halves = mix(column.xy, column.yz, unit.y);
  float falloff = 1.08 - 1.15 * (unit.y - 0.42) * (unit.y - 0.42);
  float acrossWave = sin(3.1 * wall.x + 1.3 * sin(1.7 * wall.y));
  float downWave = sin(2.1 * wall.y + 0.9 * wall.x + 0.5);
  return mix(halves.x, halves.y, unit.y) * falloff * (1 + unevenness * acrossWave * downWave);
}

// Velvet's fibres stand out from the cloth: they absorb light where they point at the camera and
// shine where they are seen from the side. They lean in patches, which moves that boundary.
float getPileSheen(Cloth cloth) {
  float patches = creaseMap.eval((cloth.start * PILE_PATCH_TEXELS_PER_METRE).yx).g - 0.5;
  float marks = creaseMap.eval((cloth.start * PILE_MARK_TEXELS_PER_METRE).yx).g - 0.5;
  float lean = 0.55 * patches + 0.25 * marks + 0.25 * cloth.creaseNoise;
  float sideView = smoothstep(0.04, 0.72, cloth.rim + lean * (0.3 + cloth.rim));
  return 0.015 + sideView * (1 + 1.2 * lean);
}

float getPeak(float3 albedo) {
  return max(max(albedo.r, albedo.g), max(albedo.b, 0.001));
}

float3 getChroma(float3 albedo) {
  return max(albedo / getPeak(albedo), 0.001);
}

float3 getSheen(Cloth cloth, float3 albedo, float directLight) {
  float3 chroma = getChroma(albedo);
  float fuzz = rimGain * cloth.rim * sqrt(cloth.rim);
  float gloss = satinGain * pow(clamp(directLight * (1 + 0.3 * cloth.creaseNoise), 0.001, 1.05), 4);
  float3 sheen = (fuzz + gloss) * mix(chroma, float3(1), SHEEN_WHITENESS);
  if (pileGain > 0) {
    // Fibres deep in a fold shade each other, so the sheen falls faster than the light.
    float pile = pileGain * getPileSheen(cloth) * min(directLight + 0.2, 1);
    sheen += pile * mix(chroma, float3(1), PILE_WHITENESS);
  }
  return directLight * sqrt(getPeak(albedo)) * sheen;
}

// weaveShade is the brightness of threads, creases and stitching, around 1.
float3 getReflectedLight(Cloth cloth, Placement placement, float3 albedo, float weaveShade) {
  float directLight = getKeyLight(cloth, placement) + getWindowLight(cloth, placement);
  float irradiance = (directLight + getBounceLight(cloth, albedo)) * diffuseGain * weaveShade;
  // Light that bounces inside a fold takes the cloth's colour again.
  float3 bounceTint = pow(getChroma(albedo), float3(0.3 * saturate(1 - irradiance)));
  float3 diffuse = irradiance * (SURFACE_REFLECTANCE + albedo * bounceTint);
  float3 sheen = getSheen(cloth, albedo, directLight);
  float exposure = getExposure(placement.wall) * getTopEdgeShade(placement);
  return illuminant * exposure * (diffuse + sheen);
}
`;
