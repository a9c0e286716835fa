import Big, { type BigSource } from 'big.js';

/** Sums `value` per product in order of first use. Entries with no product share the id null. */
export function sumByProduct(
  entries: readonly { productId?: string | null; value: BigSource }[],
): { productId: string | null; sum: Big }[] {
  const sums = new Map<string | null, Big>();
  for (const { productId = null, value } of entries) {
    sums.set(productId, Big(value).plus(sums.get(productId) ?? 0));
  }
  return [...sums]
    .map(([productId, sum]) => ({ productId, sum }))
    .filter(({ sum }) => sum.gt(0));
}
