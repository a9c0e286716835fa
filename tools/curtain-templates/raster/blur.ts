import { sumValues } from '../math/scalar';

const KERNEL_RADIUS_SIGMAS = 3;

/** The position of each column and row of a plane. Rows need not be evenly spaced. */
export interface PlaneAxes {
  columnsM: number[];
  rowsM: number[];
}

interface Kernel {
  firstIndex: number;
  weights: number[];
}

/** Weights each tap by the length that it represents. */
function createKernel(
  positionsM: number[],
  centerM: number,
  sigmaM: number,
): Kernel {
  const radiusM = KERNEL_RADIUS_SIGMAS * sigmaM;
  const firstIndex = positionsM.findIndex(
    positionM => positionM >= centerM - radiusM,
  );
  const lastIndex = positionsM.findLastIndex(
    positionM => positionM <= centerM + radiusM,
  );
  const weights: number[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const neighborIndex = index > 0 ? index - 1 : 1;
    const lengthM = Math.abs(positionsM[index] - positionsM[neighborIndex]);
    const deviation = (positionsM[index] - centerM) / sigmaM;
    weights.push(lengthM * Math.exp(-0.5 * deviation ** 2));
  }
  const weightSum = sumValues(weights);
  return { firstIndex, weights: weights.map(weight => weight / weightSum) };
}

/** Blurs along rows and transposes the result, so that two calls blur along both axes. */
function blurAndTranspose(
  plane: Float32Array,
  positionsM: number[],
  sigmaM: number,
): Float32Array {
  const columnCount = positionsM.length;
  const rowCount = plane.length / columnCount;
  const transposed = new Float32Array(plane.length);
  for (let column = 0; column < columnCount; column++) {
    const { firstIndex, weights } = createKernel(
      positionsM,
      positionsM[column],
      sigmaM,
    );
    for (let row = 0; row < rowCount; row++) {
      const start = row * columnCount + firstIndex;
      let sum = 0;
      for (let tap = 0; tap < weights.length; tap++) {
        sum += weights[tap] * plane[start + tap];
      }
      transposed[column * rowCount + row] = sum;
    }
  }
  return transposed;
}

/** A Gaussian blur whose standard deviation is `sigmaM` everywhere on the plane. */
export function blurPlane(
  plane: Float32Array,
  { columnsM, rowsM }: PlaneAxes,
  sigmaM: number,
): Float32Array {
  const transposed = blurAndTranspose(plane, columnsM, sigmaM);
  return blurAndTranspose(transposed, rowsM, sigmaM);
}
