/** Maps canvas positions to the curtain's plane, in metres from its top left corner. */
export const PROJECTION_STAGE = `
uniform float3x3 canvasToWall;
// The width of one output pixel, in canvas units.
uniform float outputPixelSize;
uniform float2 curtainSizeM;

float2 mapToWall(float2 canvasPoint) {
  float3 homogeneous = canvasToWall * float3(canvasPoint, 1);
  return homogeneous.xy / homogeneous.z;
}

// The width and height of wall that one output pixel covers.
float2 getPixelSizeM(float2 canvasPoint, float2 wall) {
  float2 rightNeighbor = mapToWall(canvasPoint + float2(outputPixelSize, 0));
  float2 lowerNeighbor = mapToWall(canvasPoint + float2(0, outputPixelSize));
  return float2(distance(rightNeighbor, wall), distance(lowerNeighbor, wall));
}

const float EDGE_SOFTNESS_PX = 1.5;

// The anti-aliased coverage of a point that lies insideM within an edge.
float getEdgeCoverage(float insideM, float pixelSizeM) {
  return saturate(insideM / (EDGE_SOFTNESS_PX * pixelSizeM) + 0.5);
}

// bounds is (left, top, right, bottom).
float getSoftBoxMask(float2 point, float4 bounds, float radiusM) {
  float2 inside = min(point - bounds.xy, bounds.zw - point);
  float2 mask = smoothstep(-radiusM, radiusM, inside);
  return mask.x * mask.y;
}
`;
