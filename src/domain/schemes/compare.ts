import { groupByKey } from '../grouping';
import type { PricedRow } from '../pricing/pricedRow';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

function getComparisonKey({
  role,
  product,
  quantity,
  amount,
}: PricedRow): string {
  return [role, product?.productId, quantity, amount].join();
}

/** Returns, for each scheme's rows, those that the schemes do not all have equally often. */
export function selectDifferingRows(
  rowsByScheme: readonly PricedRow[][],
): PricedRow[][] {
  const groupsByScheme = rowsByScheme.map(rows =>
    groupByKey(rows, getComparisonKey),
  );
  return groupsByScheme.map(groups =>
    [...groups].flatMap(([key, rows]) => {
      const sharedCount = Math.min(
        ...groupsByScheme.map(otherGroups => otherGroups.get(key)?.length ?? 0),
      );
      return rows.slice(sharedCount);
    }),
  );
}
