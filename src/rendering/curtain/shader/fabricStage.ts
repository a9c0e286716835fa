/** Samples up to three joined fabrics at cloth coordinates, so that joins follow the folds. */
export const FABRIC_STAGE = `
uniform shader firstFabric;
uniform shader secondFabric;
uniform shader thirdFabric;
uniform float2 fabricTexelsPerMetre[3];
// -1 where the across coordinate runs from right to left, so that no print is mirrored.
uniform float printDirection;
// The fabric index at the leading edge, each vertical join's position, and the index's step there.
uniform float leadingFabricIndex;
uniform float4 joinPositionsM;
uniform float4 joinIndexSteps;
// The horizontal band lies within topBandM of the top or bottomBandM of the hem.
uniform float topBandM;
uniform float bottomBandM;
uniform float horizontalFabricIndex;

const int TAP_COUNT = 6;
const float TAP_WEIGHT_SUM = 9;
// A footprint longer than both limits spans cloth hidden behind a fold.
const float MAX_FOOTPRINT_M = 0.025;
const float MAX_FOOTPRINT_PX = 7;
// The taps spread vertically over this height, in a low-discrepancy sequence.
const float FOOTPRINT_HEIGHT_PX = 0.7;
const float GOLDEN_RATIO_FRACTION = 0.618;

float getFabricIndex(float2 coordinate, Placement placement) {
  bool isInTopBand = topBandM > 0 && coordinate.y < placement.topM + topBandM;
  bool isInBottomBand = bottomBandM > 0 && coordinate.y > placement.hemM - bottomBandM;
  if (isInTopBand || isInBottomBand) {
    return horizontalFabricIndex;
  }
  return leadingFabricIndex + dot(step(joinPositionsM, float4(coordinate.x)), joinIndexSteps);
}

float4 sampleFabricTap(float2 coordinate, Placement placement) {
  float fabricIndex = getFabricIndex(coordinate, placement);
  float2 printPoint = float2(printDirection * coordinate.x, coordinate.y);
  float4 color;
  if (fabricIndex < 0.5) {
    color = firstFabric.eval(printPoint * fabricTexelsPerMetre[0]);
  } else if (fabricIndex < 1.5) {
    color = secondFabric.eval(printPoint * fabricTexelsPerMetre[1]);
  } else {
    color = thirdFabric.eval(printPoint * fabricTexelsPerMetre[2]);
  }
  return color;
}

// A tent filter along the pixel's footprint removes moire on the flanks of folds, where the cloth
// is foreshortened. The result is premultiplied.
float4 sampleFabric(Cloth cloth, Placement placement) {
  float maxStepM = max(MAX_FOOTPRINT_M, MAX_FOOTPRINT_PX * placement.pixelSizeM.x);
  float lastTap = float(TAP_COUNT - 1);
  float4 sum = float4(0);
  for (int tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
    float tap = float(tapIndex);
    float2 coordinate = mixCloth(cloth.start, cloth.end, tap / lastTap, maxStepM);
    float offsetPx = FOOTPRINT_HEIGHT_PX * (fract(tap * GOLDEN_RATIO_FRACTION) - 0.5);
    coordinate.y += offsetPx * placement.pixelSizeM.y;
    float weight = 0.5 + min(tap, lastTap - tap);
    sum += weight * sampleFabricTap(coordinate, placement);
  }
  return sum / TAP_WEIGHT_SUM;
}
`;
