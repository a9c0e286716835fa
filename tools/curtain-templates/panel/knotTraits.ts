import { createRandom, type Range } from '../math/noise';
import type { Panel } from './panel';

const MERGE_PROBABILITY = 0.38;
const MERGE_RANGE: Range = [0.55, 0.9];
const MERGE_START_RANGE_M: Range = [0.05, 1.15];
const RECESS_PROBABILITY = 0.55;
const REPEATED_RECESS_PROBABILITY = 0.2;
const RECESS_RANGE: Range = [0.6, 1];
const GROOVE_PROBABILITY = 0.4;
const GROOVE_START_RANGE_M: Range = [0, 1.4];
const GROOVE_OFFSET_RANGE: Range = [-0.16, 0.16];

/** The random properties that a valley or a crest keeps down the whole drop. */
export interface KnotTraits {
  /** How far a valley rises, in fold depths, so that the crests beside it merge. */
  merge: number;
  mergeStartM: number;
  /** How far a crest recedes behind its neighbours, from 0 to 1. */
  recess: number;
  /** A shallow secondary valley runs down the crest. */
  hasGroove: boolean;
  grooveStartM: number;
  /** The groove's `crestOffset`. */
  grooveOffset: number;
  /** From -1 to 1: under compression, a prominent crest widens and hides its neighbours. */
  prominence: number;
}

export function isCrest(knotIndex: number): boolean {
  return knotIndex % 2 === 1;
}

export function createKnotTraits({
  foldCount,
  heading,
  seed,
}: Panel): KnotTraits[] {
  const drawRandom = createRandom(seed);
  const lastIndex = 2 * foldCount;
  const traits: KnotTraits[] = [];
  for (let index = 0; index <= lastIndex; index++) {
    const isInterior = index > 1 && index < lastIndex - 1;
    const previousFold: KnotTraits | undefined = traits[index - 2];
    const mergeProbability = previousFold?.merge
      ? 0
      : MERGE_PROBABILITY * heading.irregularity;
    const recessProbability = previousFold?.recess
      ? REPEATED_RECESS_PROBABILITY
      : RECESS_PROBABILITY;
    const isMerged =
      isInterior && !isCrest(index) && drawRandom() < mergeProbability;
    const isRecessed =
      isInterior && isCrest(index) && drawRandom() < recessProbability;
    traits.push({
      merge: isMerged ? drawRandom(MERGE_RANGE) : 0,
      mergeStartM: drawRandom(MERGE_START_RANGE_M),
      recess: isRecessed ? drawRandom(RECESS_RANGE) : 0,
      hasGroove: drawRandom() < GROOVE_PROBABILITY * heading.irregularity,
      grooveStartM: drawRandom(GROOVE_START_RANGE_M),
      grooveOffset: drawRandom(GROOVE_OFFSET_RANGE),
      prominence: drawRandom(isRecessed ? [-1, 0] : [-0.5, 1]),
    });
  }
  return traits;
}
