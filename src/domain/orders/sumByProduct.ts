import type { Big, BigSource } from 'big.js';
import { sumDecimals } from '../decimal';
import { groupByKey } from '../grouping';

/** Sums `value` per product in order of first use. Entries with no product share the id null. */
export function sumByProduct(
  entries: readonly { productId?: string | null; value: BigSource }[],
): { productId: string | null; sum: Big }[] {
  return [...groupByKey(entries, entry => entry.productId ?? null)]
    .map(([productId, group]) => ({
      productId,
      sum: sumDecimals(group.map(entry => entry.value)),
    }))
    .filter(({ sum }) => sum.gt(0));
}
