import { PROJECTION_STAGE } from './projectionStage';
import { TONE_STAGE } from './toneStage';

export const RAIL_POINT_COUNT = 34;

const RAIL_STAGE = `
// The rail's centre line from left to right, padded with its last point.
uniform float2 railPointsM[${RAIL_POINT_COUNT}];
uniform float railRadiusM;
// 1 for a metal pole with finials, 0 for a painted track.
uniform float poleWeight;
// The centres of the left and right brackets.
uniform float4 bracketsM;
uniform float2 shadowOffsetM;

const float FINIAL_RADIUS_M = 0.027;
const float COLLAR_RADIUS_M = 0.0195;
const float COLLAR_HALF_LENGTH_M = 0.005;
const float COLLAR_DISTANCE_M = 0.034;
const float BRACKET_HALF_LENGTH_M = 0.008;
const float WALL_PLATE_RADIUS_M = 0.025;
// Seen from below, the plate on the wall is lower than the pole in front of it.
const float WALL_PLATE_DROP_M = 0.004;
const float WALL_PLATE_EXPOSURE = 0.8;
const float CHANNEL_SHADOW = 0.72;
const float SHADOW_RADIUS_M = 0.035;
const float SHADOW_OPACITY = 0.17;
const float3 HIGHLIGHT_DIRECTION = float3(0.15, -0.45, 0.88);

// The vector from the nearest point of the centre line to point.
float2 getRailOffset(float2 point) {
  float2 nearest = point - railPointsM[0];
  for (int index = 1; index < ${RAIL_POINT_COUNT}; index++) {
    float2 fromStart = point - railPointsM[index - 1];
    float2 segment = railPointsM[index] - railPointsM[index - 1];
    float progress = saturate(dot(fromStart, segment) / max(dot(segment, segment), 1e-8));
    float2 offset = fromStart - progress * segment;
    nearest = dot(offset, offset) < dot(nearest, nearest) ? offset : nearest;
  }
  return nearest;
}

float2 getNearerOffset(float2 point, float2 first, float2 second) {
  return point - (distance(point, first) < distance(point, second) ? first : second);
}

float2 getBracketOffset(float2 point) {
  return getNearerOffset(point, bracketsM.xy, bracketsM.zw);
}

float2 getFinialOffset(float2 point) {
  return getNearerOffset(point, railPointsM[0], railPointsM[${
    RAIL_POINT_COUNT - 1
  }]);
}

// Metal mirrors a bright ceiling, a dark room and a lighter floor.
float getPoleReflection(float3 normal) {
  float ceilingLight = 0.9 * (1 - smoothstep(-0.7, 0.1, normal.y));
  float floorLight = 0.4 * smoothstep(0.55, 0.95, normal.y);
  float highlight = 1.1 * pow(max(dot(normal, HIGHLIGHT_DIRECTION), 0.001), 26);
  return 0.16 + ceilingLight + floorLight + highlight;
}

// A track has a flat painted face above the dark channel of its gliders.
float getTrackReflection(float3 normal) {
  float towardUnderside = sign(normal.y) * length(normal.xy);
  float channel = smoothstep(0, 0.6, towardUnderside);
  return (0.66 - 0.1 * towardUnderside) * (1 - CHANNEL_SHADOW * channel);
}

// Draws a tube or a ball over background. offset is measured from its axis or centre.
float4 drawRoundPart(float4 background, float2 offset, float radiusM, float opacity, float pixelSizeM) {
  float2 slope = offset / max(radiusM, length(offset));
  float3 normal = float3(slope, sqrt(saturate(1 - dot(slope, slope))));
  float reflection = mix(getTrackReflection(normal), getPoleReflection(normal), poleWeight);
  float3 color = applyToneCurve(shadeMetal(reflection));
  float coverage = opacity * getEdgeCoverage(radiusM - length(offset), pixelSizeM);
  return mix(background, float4(color, 1), coverage);
}

// The part of offset that runs along the rail.
float getAxialDistanceM(float2 offset, float2 railOffset) {
  return sqrt(max(dot(offset, offset) - dot(railOffset, railOffset), 0));
}

// A collar sits behind each finial, and another holds the pole at each bracket.
float getCollarCoverage(float2 wall, float2 railOffset, float pixelSizeM) {
  float fromFinialM = getAxialDistanceM(getFinialOffset(wall), railOffset);
  float fromBracketM = getAxialDistanceM(getBracketOffset(wall), railOffset);
  float insideCollarM = COLLAR_HALF_LENGTH_M - abs(fromFinialM - COLLAR_DISTANCE_M);
  return getEdgeCoverage(max(insideCollarM, BRACKET_HALF_LENGTH_M - fromBracketM), pixelSizeM);
}

float getRailShadow(float2 wall) {
  float2 caster = wall - shadowOffsetM;
  float fromRailM = length(getRailOffset(caster)) - railRadiusM;
  float fromFinialM = length(getFinialOffset(caster)) - poleWeight * FINIAL_RADIUS_M;
  float distanceM = min(fromRailM, fromFinialM);
  return SHADOW_OPACITY * (1 - smoothstep(-SHADOW_RADIUS_M, SHADOW_RADIUS_M, distanceM));
}

half4 main(float2 canvasPoint) {
  float2 wall = mapToWall(canvasPoint);
  float2 pixelSizeM = getPixelSizeM(canvasPoint, wall);
  float2 railOffset = getRailOffset(wall);
  float collarCoverage = poleWeight * getCollarCoverage(wall, railOffset, pixelSizeM.x);
  float2 plateOffset = getBracketOffset(wall - float2(0, WALL_PLATE_DROP_M));
  // A ball stays round on a foreshortened wall.
  float2 finialOffset = getFinialOffset(wall) * float2(min(pixelSizeM.y / pixelSizeM.x, 1), 1);

  float4 color = float4(0, 0, 0, getRailShadow(wall));
  color = drawRoundPart(color, plateOffset, WALL_PLATE_RADIUS_M, poleWeight, pixelSizeM.y);
  color.rgb *= WALL_PLATE_EXPOSURE;
  color = drawRoundPart(color, railOffset, railRadiusM, 1, pixelSizeM.y);
  color = drawRoundPart(color, railOffset, COLLAR_RADIUS_M, collarCoverage, pixelSizeM.y);
  color = drawRoundPart(color, finialOffset, FINIAL_RADIUS_M, poleWeight, pixelSizeM.y);
  return half4(color);
}
`;

/** Draws a pole or a track along any line, so that it can follow a shaped top. */
export const RAIL_SHADER = [PROJECTION_STAGE, TONE_STAGE, RAIL_STAGE].join('');
