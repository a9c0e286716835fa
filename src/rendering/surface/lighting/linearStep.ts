import { clamp } from '../../../domain/geometry';

/** Returns 0 at `zeroAt` and beyond, 1 at `oneAt` and beyond, and interpolates between them. */
export function getLinearStep(
  value: number,
  { zeroAt, oneAt }: { zeroAt: number; oneAt: number },
): number {
  return clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}
