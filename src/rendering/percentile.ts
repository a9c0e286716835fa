/** `fraction` is 0 for the least value and 1 for the greatest. Returns 0 for no values. */
export function getPercentile(
  values: readonly number[],
  fraction: number,
): number {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.floor(fraction * (sorted.length - 1))] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 0.5);
}
