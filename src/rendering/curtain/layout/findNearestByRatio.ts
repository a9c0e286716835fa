/** Returns the candidate whose value is the smallest factor away from `target`. */
export function findNearestByRatio<Candidate>(
  candidates: readonly Candidate[],
  getValue: (candidate: Candidate) => number,
  target: number,
): Candidate {
  'worklet';
  const errors = candidates.map(candidate =>
    Math.abs(Math.log(getValue(candidate) / target)),
  );
  return candidates[errors.indexOf(Math.min(...errors))];
}
