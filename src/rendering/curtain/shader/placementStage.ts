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
// How much wider than its heading an open panel is at FLARE_DROP_M.
uniform float flareShare;
uniform float hemOffsetM;
uniform float maxLengthM;
uniform float3 cameraM;

const float ARCH_SPAN_SHARE = ${ARCH_SPAN_SHARE};
const float OUTER_ROWS_PER_METRE = ${OUTER_ROWS_PER_METRE};
const float MIN_SLICE_HEIGHT_M = ${MIN_SLICE_HEIGHT_M};
const float SHADOW_MAP_STEP = ${SHADOW_MAP_STEP};
const float FLARE_DROP_M = 2.5;
const float SWAY_AMPLITUDE_M = 0.005;
// Full parallax tears the edges of deep folds.
const float PARALLAX_SHARE = 0.66;

struct Placement {
  float2 wall;
  // The position on the piece before flare, sway and parallax.
  float2 rest;
  float2 texel;
  float2 pixelSizeM;
  float topM;
  float hemM;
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
  float spread = 1 + flareShare * smoothstep(0, FLARE_DROP_M, wall.y);
  float sway = SWAY_AMPLITUDE_M * saturate(wall.y) * sin(2.3 * wall.y + 3 * wall.x);
  return anchorXM + (wall.x - anchorXM) / spread + sway;
}

// Crests are nearer to the camera than valleys, which curves hems and horizontal patterns.
float getRestY(float2 point, float topM) {
  float2 texel = mapToTexel(point, topM);
  float depthM = 0.5 * (sampleShadowMap(texel).b - 0.5);
  return point.y - PARALLAX_SHARE * depthM * (point.y - cameraM.y) / cameraM.z;
}

Placement getPlacement(float2 canvasPoint) {
  Placement placement;
  placement.wall = mapToWall(canvasPoint);
  placement.pixelSizeM = getPixelSizeM(canvasPoint, placement.wall);

  float2 range = getOutlineRangeM(placement.wall.x);
  placement.topM = range.x;
  placement.hemM = min(range.y + hemOffsetM, range.x + maxLengthM);

  float restX = getRestX(placement.wall);
  float restY = getRestY(float2(restX, placement.wall.y), placement.topM);
  placement.rest = float2(restX, restY);
  placement.texel = mapToTexel(placement.rest, placement.topM);
  return placement;
}
`;
