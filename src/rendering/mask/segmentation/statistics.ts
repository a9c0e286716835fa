const MAX_SAMPLE_COUNT = 1500;

/** Returns evenly spaced members of `items`, by default few enough to process without yielding. */
export function sampleItems<Item>(
  items: readonly Item[],
  maxCount = MAX_SAMPLE_COUNT,
): Item[] {
  const count = Math.min(items.length, maxCount);
  const samples: Item[] = [];
  for (let position = 0; position < count; position++) {
    samples.push(items[Math.floor(((position + 0.5) * items.length) / count)]);
  }
  return samples;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the weighted mean of `getValue`, or 0 if the weights sum to 0. */
export function averageBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  let valueSum = 0;
  let weightSum = 0;
  for (let position = 0; position < items.length; position++) {
    const weight = getWeight(items[position]);
    valueSum += weight * getValue(items[position]);
    weightSum += weight;
  }
  return weightSum > 0 ? valueSum / weightSum : 0;
}

/** Returns the share of a sample of `indices` that satisfies `predicate`. */
export function estimateShare(
  indices: readonly number[],
  predicate: (index: number) => boolean,
): number {
  const samples = sampleItems(indices);
  return samples.filter(predicate).length / Math.max(1, samples.length);
}
