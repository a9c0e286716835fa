import type { PanelParams, PanelShape } from '../../domain/surface/defaults';
import { createPatternShader } from '../surface/pattern/patternShader';
import { CELL_DECLARATIONS, CELL_SHAPES } from './cellShapes';
import { CONSTRUCTIONS } from './constructions';

const FIELD_STAGE = `
// The rectangle that the cells fill. Its top left corner is the pattern's origin.
uniform float2 fieldSizeM;
// The depth of the relief.
uniform float depthM;

float getFieldEdgeDistance(float2 pointM) {
  return abs(getMinimum(min(pointM, fieldSizeM - pointM)));
}
`;

const RELIEF_STAGE = `
// From -1, for light from the left, to 1.
uniform float lightSide;
// 0 for a panel without metal trim.
uniform float trimWidthM;

// Towards a light above and fully to the right. The y axis points down.
const float3 LIGHT_DIRECTION = float3(0.6, -0.5, 0.65);
const float AMBIENT_SHARE = 0.35;
const float GRAZING_SHEEN_STRENGTH = 0.5;
// The gain at heights of 0 and 1.
const float2 OCCLUSION_RANGE = float2(0.35, 1.05);
const float SPECULAR_STRENGTH = 0.09;
const float SPECULAR_EXPONENT = 36;
const float SEAM_SHADOW = 0.7;
const float3 BRASS = float3(0.72, 0.5, 0.2);

// Returns the normal and the height. Four taps give the slope and also anti-alias the seams.
float4 measureRelief(float2 pointM, float2 pixelExtentM, float meanExtentM) {
  float2 radiusM = 0.4 * pixelExtentM;
  float heightSum = 0;
  float2 weightedSum = float2(0);
  for (int index = 0; index < 4; index++) {
    float2 corner = float2(index < 2 ? -1 : 1, index == 0 || index == 2 ? -1 : 1);
    float height = getHeight(pointM + corner * radiusM, meanExtentM);
    heightSum += height;
    weightedSum += height * corner;
  }
  float2 slope = depthM * weightedSum / (4 * radiusM);
  return float4(normalize(float3(-slope, 1)), heightSum / 4);
}

// Shades the relief relative to a flat face. The room's light is applied later.
float3 shadeRelief(float3 finish, float3 normal, float height) {
  float3 light = normalize(LIGHT_DIRECTION * float3(lightSide, 1, 1));
  float3 halfway = normalize(light + float3(0, 0, 1));
  float diffuse = mix(max(dot(normal, light), 0) / light.z, (1 + normal.z) / 2, AMBIENT_SHARE);
  float grazingSheen = 1 + GRAZING_SHEEN_STRENGTH * (1 - GLOSS) * (1 - normal.z);
  float specular = GLOSS * SPECULAR_STRENGTH * pow(max(dot(normal, halfway), 0.001), SPECULAR_EXPONENT);
  float occlusion = mix(OCCLUSION_RANGE.x, OCCLUSION_RANGE.y, height);
  return (finish * diffuse * grazingSheen + specular) * occlusion;
}

// Polished metal reflects different parts of the room along its length.
float3 shadeTrim(float2 pointM) {
  return BRASS * (0.9 + 0.35 * sin(dot(pointM, float2(2.3, 3.1))));
}

float3 getAlbedo(Footprint pixel) {
  float2 pixelExtentM = getExtent(pixel);
  float meanExtentM = length(pixelExtentM) / sqrt(2);
  Cell cell = findCell(pixel.center);
  float4 relief = measureRelief(pixel.center, pixelExtentM, meanExtentM);
  float3 color = shadeRelief(sampleFinish(pixel, cell, relief.xyz), relief.xyz, relief.w);

  float frameDistanceM = abs(getFieldEdgeDistance(pixel.center) - trimWidthM / 2);
  float jointDistanceM = min(cell.seamDistanceM, frameDistanceM);
  color *= 1 - SEAM_SHADOW * getLineCoverage(jointDistanceM, SEAM_WIDTH_M, meanExtentM);
  return mix(color, shadeTrim(pixel.center), getLineCoverage(jointDistanceM, trimWidthM, meanExtentM));
}
`;

export function createPanelShader(
  shape: PanelShape,
  construction: PanelParams['construction'],
): string {
  return createPatternShader(
    [
      CELL_DECLARATIONS,
      CELL_SHAPES[shape],
      FIELD_STAGE,
      CONSTRUCTIONS[construction],
      RELIEF_STAGE,
    ].join(''),
  );
}
