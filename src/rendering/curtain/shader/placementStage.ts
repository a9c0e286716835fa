import {
  OUTER_ROWS_PER_METRE,
  SHADOW_MAP_STEP,
} from '../../../assets/curtain-templates/constants';
import {
  ARCH_SPAN_SHARE,
  MAX_OUTLINE_POINT_COUNT,
} from '../../../domain/curtain/profile';

export const MIN_SLICE_HEIGHT_M = 0.002;

/** Finds the template texel behind a canvas position. */
export const PLACEMENT_STAGE = `
uniform shader shadowMap;
uniform float2 shadowPaddingPx;
// (x, top, bottom) of the outline at each of its vertices, from left to right.
uniform float3 profileKnotsM[${MAX_OUTLINE_POINT_COUNT}];
uniform float archRiseM;
// The four heights at which the template's sliceRows are drawn.
uniform float4 sliceHeightsM;
uniform float4 sliceRows;
// 1 for each slice that moves down with a shaped top.
uniform float4 sliceTopWeights;
// The template's anchorColumn is drawn at anchorXM.
uniform float anchorXM;
uniform float anchorColumn;
// Negative for a mirrored template.
uniform float columnsPerMetre;
// How much wider than its heading an open panel is at its hem, or from FLARE_DROP_M down.
uniform float flareShare;
// The piece is cropped to these left and right edges, and to topCropM below the outline.
uniform float2 sideEdgesM;
uniform float topCropM;
uniform float hemOffsetM;
uniform float maxLengthM;
uniform float3 cameraM;

const float ARCH_SPAN_SHARE = ${ARCH_SPAN_SHARE};
const float OUTER_ROWS_PER_METRE = ${OUTER_ROWS_PER_METRE};
const float MIN_SLICE_HEIGHT_M = ${MIN_SLICE_HEIGHT_M};
const float SHADOW_MAP_STEP = ${SHADOW_MAP_STEP};
const float FLARE_DROP_M = 2.5;
const float SWAY_AMPLITUDE_M = 0.003;
const float SWAY_PER_FLARE_M = 0.09;
const float HEM_WAVE_AMPLITUDE_M = 0.005;
// Full parallax tears the edges of deep folds.
const float PARALLAX_SHARE = 0.66;
// Deeper relief levels off, so that a hem has round scallops instead of spikes.
const float MAX_RELIEF_M = 0.085;
// Within this distance of a cropped edge, the relief includes the fold beyond it.
const float RELIEF_BLUR_M = 0.012;

struct Placement {
  float2 wall;
  // The position on the piece before flare, sway and parallax.
  float2 rest;
  float2 texel;
  float2 pixelSizeM;
  float topM;
  float hemM;
  // The absolute gradients of the outline's top and bottom.
  float2 outlineSlopes;
};

float getArchDescentM(float x) {
  float offset = ARCH_SPAN_SHARE * (2 * saturate(x / curtainSizeM.x) - 1);
  float edgeDescent = 1 - sqrt(1 - ARCH_SPAN_SHARE * ARCH_SPAN_SHARE);
  return archRiseM * (1 - sqrt(1 - offset * offset)) / edgeDescent;
}

// The y of the outline's top and bottom at x.
float2 getOutlineRangeM(float x) {
  float2 range = profileKnotsM[0].yz;
  for (int index = 1; index < ${MAX_OUTLINE_POINT_COUNT}; index++) {
    float3 start = profileKnotsM[index - 1];
    float3 change = profileKnotsM[index] - start;
    range += change.yz * saturate((x - start.x) / max(change.x, 0.00001));
  }
  return range + float2(getArchDescentM(x), 0);
}

float2 mapToTexel(float2 point, float topM) {
  float4 heights = sliceHeightsM + topM * sliceTopWeights;
  float3 sliceSizes = max(heights.yzw - heights.xyz, MIN_SLICE_HEIGHT_M);
  float3 progress = saturate((point.y - heights.xyz) / sliceSizes);
  float outsideM = min(point.y - heights.x, 0) + max(point.y - heights.w, 0);
  float row = sliceRows.x + dot(progress, sliceRows.yzw - sliceRows.xyz);
  float column = anchorColumn + (point.x - anchorXM) * columnsPerMetre;
  return float2(column, row + outsideM * OUTER_ROWS_PER_METRE);
}

// (soft coverage, sharp coverage, encoded depth)
float3 sampleShadowMap(float2 texel) {
  return shadowMap.eval(texel / SHADOW_MAP_STEP + shadowPaddingPx).rgb;
}

// Hanging cloth spreads toward its hem, and its edges are never quite straight.
float getRestX(float2 wall) {
  float spread = 1 + flareShare * smoothstep(0, min(curtainSizeM.y, FLARE_DROP_M), wall.y);
  float wave = sin(2.3 * wall.y + 3 * wall.x) + 0.3 * sin(6.1 * wall.y - 5 * wall.x);
  float sway = (SWAY_AMPLITUDE_M + SWAY_PER_FLARE_M * flareShare) * saturate(wall.y) * wave;
  return anchorXM + (wall.x - anchorXM) / spread + sway;
}

// Crests are nearer to the camera than valleys, which curves hems and horizontal patterns.
float getRestY(float2 point, float topM) {
  float insideX = min(max(point.x, sideEdgesM.x + RELIEF_BLUR_M), sideEdgesM.y - RELIEF_BLUR_M);
  float2 texel = mapToTexel(float2(insideX, point.y), topM);
  float depthM = 0.5 * (sampleShadowMap(texel).b - 0.5);
  float reliefM = depthM / length(float2(1, depthM / MAX_RELIEF_M));
  float cameraDistanceM = length(float2(point.x - cameraM.x, cameraM.z));
  return point.y - PARALLAX_SHARE * reliefM * (point.y - cameraM.y) / cameraDistanceM;
}

Placement getPlacement(float2 canvasPoint) {
  Placement placement;
  placement.wall = mapToWall(canvasPoint);
  placement.pixelSizeM = getPixelSizeM(canvasPoint, placement.wall);

  float2 leftRange = getOutlineRangeM(placement.wall.x - 0.5 * placement.pixelSizeM.x);
  float2 rightRange = getOutlineRangeM(placement.wall.x + 0.5 * placement.pixelSizeM.x);
  float2 range = 0.5 * (leftRange + rightRange);
  placement.outlineSlopes = abs(rightRange - leftRange) / placement.pixelSizeM.x;
  placement.topM = range.x;
  float hemWave = sin(31 * placement.wall.x) * sin(9 * placement.wall.x + 1);
  placement.hemM = min(range.y + hemOffsetM, range.x + maxLengthM) + HEM_WAVE_AMPLITUDE_M * hemWave;

  float restX = getRestX(placement.wall);
  float restY = getRestY(float2(restX, placement.wall.y), placement.topM);
  placement.rest = float2(restX, restY);
  placement.texel = mapToTexel(placement.rest, placement.topM);
  return placement;
}
`;
