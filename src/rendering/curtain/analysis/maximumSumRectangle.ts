import type { Rectangle } from '../../../domain/geometry';

export interface ScoredRectangle {
  /** In fractions of the grid. */
  bounds: Rectangle;
  sum: number;
}

/** Runs Kadane's algorithm over every range of rows. The sum is 0 when no score is positive. */
export function findMaximumSumRectangle(scores: number[][]): ScoredRectangle {
  const rowCount = scores.length;
  const columnCount = scores[0].length;
  let best = { sum: 0, left: 0, top: 0, right: 0, bottom: 0 };

  for (let top = 0; top < rowCount; top++) {
    const columnSums = new Array<number>(columnCount).fill(0);
    for (let row = top; row < rowCount; row++) {
      let sum = 0;
      let left = 0;
      for (let column = 0; column < columnCount; column++) {
        if (sum <= 0) {
          sum = 0;
          left = column;
        }
        columnSums[column] += scores[row][column];
        sum += columnSums[column];
        if (sum > best.sum) {
          best = { sum, left, top, right: column + 1, bottom: row + 1 };
        }
      }
    }
  }
  return {
    sum: best.sum,
    bounds: {
      x: best.left / columnCount,
      y: best.top / rowCount,
      width: (best.right - best.left) / columnCount,
      height: (best.bottom - best.top) / rowCount,
    },
  };
}
