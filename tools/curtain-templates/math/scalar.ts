import { clamp } from '../../../src/domain/geometry/point';

export const FULL_TURN_RAD = 2 * Math.PI;

export function mix(start: number, end: number, weight: number): number {
  return start + (end - start) * weight;
}

/** As in GLSL, except that `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const progress = clamp((value - start) / (end - start), 0, 1);
  return progress * progress * (3 - 2 * progress);
}

/** 1 at `offset` 0, and 1/e at `offset` ±`width`. */
export function calculateGaussian(offset: number, width: number): number {
  return Math.exp(-(offset * offset) / (width * width));
}

/** 1 up to `distance` 0, then exponential decay to 1/e at `length`. */
export function calculateDecay(distance: number, length: number): number {
  return Math.exp(-Math.max(distance, 0) / length);
}

/** The non-negative remainder of `index` divided by `count`. */
export function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Maps ascending `inputs` to `outputs` linearly, and extrapolates the first and last segments. */
export function interpolatePiecewise(
  inputs: readonly number[],
  outputs: readonly number[],
  value: number,
): number {
  let end = 1;
  while (end < inputs.length - 1 && inputs[end] < value) {
    end++;
  }
  const weight = (value - inputs[end - 1]) / (inputs[end] - inputs[end - 1]);
  return mix(outputs[end - 1], outputs[end], weight);
}

/** The distance along a polyline to each of its points, given their two coordinates. */
export function calculateArcLengths(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number[] {
  const lengths = [0];
  for (let index = 1; index < first.length; index++) {
    const segmentLength = Math.hypot(
      first[index] - first[index - 1],
      second[index] - second[index - 1],
    );
    lengths.push(lengths[index - 1] + segmentLength);
  }
  return lengths;
}
