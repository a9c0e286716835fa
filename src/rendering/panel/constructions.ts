import type { PanelParams } from '../../domain/surface/defaults';

const UPHOLSTERED = `
// 0 for a panel without buttons.
uniform float buttonRadiusM;

const float GLOSS = 0.5;
const float SEAM_WIDTH_M = 0.0015;
// The padding rolls off over this distance from the edge of its field.
const float EDGE_ROLL_M = 0.03;
const float MIN_PAD_HEIGHT = 0.9;
// The shift of the print on a vertical slope, as a share of depthM.
const float PRINT_DISPLACEMENT = 0.3;

// Heights are shares of depthM, and distances are in button radii.
const float BUTTON_RIM_HEIGHT = 0.25;
const float BUTTON_DOME_HEIGHT = 0.3;
const float BUTTONED_SEAM_HEIGHT = 0.4;
const float DIMPLE_DEPTH = 0.9;
const float DIMPLE_SQUARED_RADIUS = 10;
const float CREASE_COUNT = 9;
const float CREASE_HEIGHT = 0.05;
const float CREASE_DECAY_DISTANCE = 1.5;

// A button pulls the padding into a dimple, with creases that radiate from it.
float applyButton(float height, float2 pointM, float2 buttonOffsetM) {
  float radius = length(buttonOffsetM) / buttonRadiusM;
  float angle = atan(buttonOffsetM.y, buttonOffsetM.x);
  // Gives each button different creases.
  float phase = dot(pointM - buttonOffsetM, float2(91, 57));
  float dimple = 1 - DIMPLE_DEPTH * exp(-radius * radius / DIMPLE_SQUARED_RADIUS);
  float creaseWave = sin(CREASE_COUNT * angle + 2 * sin(2 * angle + phase));
  float creases = CREASE_HEIGHT * radius * exp(-radius / CREASE_DECAY_DISTANCE) * creaseWave;
  float button = BUTTON_RIM_HEIGHT + BUTTON_DOME_HEIGHT * sqrt(saturate(1 - radius * radius));
  return radius < 1 ? button : mix(BUTTONED_SEAM_HEIGHT, 1, height) * dimple + creases;
}

float getHeight(float2 pointM, float pixelExtentM) {
  Cell cell = findCell(pointM);
  float height = cell.padding * mix(MIN_PAD_HEIGHT, 1, getRandom(cell.id).x);
  if (buttonRadiusM > 0) {
    height = applyButton(height, pointM, cell.buttonOffsetM);
  }
  float roll = 1 - saturate(getFieldEdgeDistance(pointM) / EDGE_ROLL_M);
  return height * sqrt(1 - roll * roll);
}

// One piece of cloth, whose print bends over the padding.
float3 sampleFinish(Footprint pixel, Cell cell, float3 normal) {
  pixel.center += PRINT_DISPLACEMENT * depthM * normal.xy;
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
