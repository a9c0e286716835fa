import { CHANNEL_OFFSET } from '../../linearColor';
import { COLOR_FUNCTIONS } from '../colorFunctions';

/** These decode to luminance ratios of about 1/22 and 8. */
export const MIN_LUMINANCE_CODE = 0.002;
export const MAX_LUMINANCE_CODE = 0.985;

/**
 * A shading map stores each pixel relative to the old surface's median colour: red is the luminance
 * ratio, green and blue are the shifts of the red and blue channels. 0.5 means no difference.
 */
export const SHADING_ENCODING = `${COLOR_FUNCTIONS}
uniform float3 surfaceColor;

const float LUMINANCE_OFFSET = 0.002;

float encodeLuminanceRatio(float3 color) {
  float ratio = (getLuminance(color) + LUMINANCE_OFFSET) / (getLuminance(surfaceColor) + LUMINANCE_OFFSET);
  return ratio * ratio / (1 + ratio * ratio);
}

float decodeLuminanceRatio(float code) {
  code = clamp(code, ${MIN_LUMINANCE_CODE}, ${MAX_LUMINANCE_CODE});
  return sqrt(code / (1 - code));
}
`;

/** The result is transparent off the old surface, so that no filter mixes in furniture. */
export const ENCODE_SHADING = `${SHADING_ENCODING}
uniform shader photo;
uniform shader coverage;

float getErodedCoverage(float2 point) {
  float minimum = 1;
  for (int y = -1; y <= 1; y++) {
    for (int x = -1; x <= 1; x++) {
      minimum = min(minimum, coverage.eval(point + float2(x, y)).a);
    }
  }
  return step(0.9, minimum);
}

half4 main(float2 point) {
  float3 color = decodeGamma(photo.eval(point).rgb);
  float3 logRatio = log((color + ${CHANNEL_OFFSET}) / (surfaceColor + ${CHANNEL_OFFSET}));
  float2 chroma = saturate(0.5 + (logRatio.rb - logRatio.g) / 2);
  return half4(encodeLuminanceRatio(color), chroma, 1) * getErodedCoverage(point);
}
`;

/** One axis of a joint bilateral filter: it averages pixels whose `guide` luminance is similar. */
export const SMOOTH_WITHIN_EDGES = `
uniform shader shading;
uniform shader guide;
uniform float2 direction;
uniform float spatialSigmaPx;
uniform float rangeSigma;

const int MAX_TAP_COUNT = 17;

half4 main(float2 point) {
  float4 centerGuide = guide.eval(point);
  float radiusPx = 2 * spatialSigmaPx;
  float spacingPx = max(1, 2 * radiusPx / float(MAX_TAP_COUNT - 1));
  float4 sum = float4(0);
  for (int index = 0; index < MAX_TAP_COUNT; index++) {
    float offsetPx = float(index) * spacingPx - radiusPx;
    if (centerGuide.a == 0 || offsetPx > radiusPx) {
      break;
    }
    float2 tap = point + direction * offsetPx;
    float2 deviation = float2(offsetPx / spatialSigmaPx, (guide.eval(tap).r - centerGuide.r) / rangeSigma);
    sum += exp(-0.5 * dot(deviation, deviation)) * shading.eval(tap);
  }
  return sum.a > 0.0001 ? half4(sum / sum.a) : half4(0);
}
`;
