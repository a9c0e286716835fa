import type { PanelParams } from '../../domain/surface/defaults';

const UPHOLSTERED = `
// 0 for a panel without buttons.
uniform float buttonRadiusM;

const float GLOSS = 0.5;
const float SEAM_WIDTH_M = 0.0015;
// The padding rolls off over this distance from the edge of its field.
const float EDGE_ROLL_M = 0.03;

// A button pulls the padding into a dimple, with creases that radiate from it.
float applyButton(float height, float2 pointM, float2 buttonOffsetM) {
  float radius = length(buttonOffsetM) / buttonRadiusM;
  float angle = atan(buttonOffsetM.y, buttonOffsetM.x);
  float phase = dot(pointM - buttonOffsetM, float2(91, 57));
  float dimple = 1 - 0.9 * exp(-radius * radius / 10);
  float creases = 0.05 * radius * exp(-radius / 1.5) * sin(9 * angle + 2 * sin(2 * angle + phase));
  float button = 0.25 + 0.3 * sqrt(saturate(1 - radius * radius));
  return radius < 1 ? button : mix(0.4, 1, height) * dimple + creases;
}

float getHeight(float2 pointM, float pixelExtentM) {
  Cell cell = findCell(pointM);
  float height = cell.padding * mix(0.9, 1, getRandom(cell.id).x);
  if (buttonRadiusM > 0) {
    height = applyButton(height, pointM, cell.buttonOffsetM);
  }
  float roll = 1 - saturate(getFieldEdgeDistance(pointM) / EDGE_ROLL_M);
  return height * sqrt(1 - roll * roll);
}

// One piece of cloth, whose print bends over the padding.
float3 sampleFinish(Footprint pixel, Cell cell, float3 normal) {
  pixel.center += 0.3 * depthM * normal.xy;
  return sampleTexture(pixel);
}
`;

const HARD = `
// 1 for boards with a rounded face, 0 for flat boards with a bevel.
uniform float roundness;

const float GLOSS = 0.4;
const float SEAM_WIDTH_M = 0.003;
const float BEVEL_WIDTH_M = 0.012;
const float TONE_VARIATION = 0.18;

float getHeight(float2 pointM, float pixelExtentM) {
  Cell cell = findCell(pointM);
  float distanceM = min(cell.seamDistanceM, getFieldEdgeDistance(pointM));
  // A bevel narrower than two pixels would alias, so it is drawn wider and shallower.
  float widthM = max(BEVEL_WIDTH_M, 2 * pixelExtentM);
  float bevelled = 1 - (1 - smoothstep(0, widthM, distanceM)) * BEVEL_WIDTH_M / widthM;
  return mix(bevelled, cell.padding, roundness);
}

// Each board is cut from a different part of the finish, with the grain along its length.
float3 sampleFinish(Footprint pixel, Cell cell, float3 normal) {
  float3 random = getRandom(cell.id);
  pixel = transformFootprint(pixel, (hasVerticalGrain > 0 ? SWAP_AXES : KEEP_AXES) * cell.grainAxes);
  pixel.center += random.xy * textureSizeM;
  return sampleTexture(pixel) * (1 + TONE_VARIATION * (random.z - 0.5));
}
`;

/** SkSL that defines `GLOSS`, `SEAM_WIDTH_M`, `getHeight` (0 to 1) and `sampleFinish`. */
export const CONSTRUCTIONS: Record<PanelParams['construction'], string> = {
  upholstered: UPHOLSTERED,
  hard: HARD,
};
