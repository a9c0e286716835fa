import { DOWN_CODE_ZERO } from '../../../src/assets/curtain-templates/constants';
import type { Rgb } from './rgbImage';

const CODES_PER_METRE = 1000;
const ACROSS_CODE_COUNT = 2 ** 14;
const DOWN_CODE_COUNT = 2 ** 10;

/** Packs millimetres into 14 and 10 bits. `decodeClothTexel` in the cloth shader is the inverse. */
export function encodeClothTexel(acrossM: number, downOffsetM: number): Rgb {
  const acrossCode = Math.round(acrossM * CODES_PER_METRE);
  const downCode = Math.round(downOffsetM * CODES_PER_METRE) + DOWN_CODE_ZERO;
  if (!(acrossCode >= 0 && acrossCode < ACROSS_CODE_COUNT)) {
    throw new RangeError(
      `acrossM must be between 0 and 16.383, received ${acrossM}`,
    );
  }
  if (!(downCode >= 0 && downCode < DOWN_CODE_COUNT)) {
    throw new RangeError(
      `downOffsetM must be between -0.256 and 0.767, received ${downOffsetM}`,
    );
  }
  const highBits = ((acrossCode >> 8) << 2) | (downCode >> 8);
  return [acrossCode & 0xff, downCode & 0xff, highBits];
}
