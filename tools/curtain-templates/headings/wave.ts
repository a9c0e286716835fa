import type { Heading } from '../panel/panel';

/** Evenly spaced gliders carry the body's folds unchanged to the top edge. */
export const WAVE: Heading = {
  closedPitchM: 0.14,
  irregularity: 0.65,
  relaxationLengthM: 0.75,
  constrainPoint: point => point,
  getReliefM: z => z,
};
