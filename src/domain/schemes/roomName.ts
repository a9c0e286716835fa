import type { Scheme, SchemeData } from '../records';

const CONFLICT_SUFFIX_PATTERN = / \(copy\)/g;
const OPTION_NUMBER_PATTERN = / \d+$/;

/**
 * A scheme's name without what the app added to tell it from the room's other `options`: the number
 * of "Sitting room 2", and a conflict's "(copy)". The number of a room such as "Bedroom 2" stays.
 */
export function getRoomName(
  { name, parentSchemeId }: SchemeData,
  options: readonly Scheme[],
): string {
  const ownName = name.replace(CONFLICT_SUFFIX_PATTERN, '');
  const baseName = ownName.replace(OPTION_NUMBER_PATTERN, '');
  const hasBaseOption = options.some(
    ({ data }) => data.name.replace(CONFLICT_SUFFIX_PATTERN, '') === baseName,
  );
  return parentSchemeId && hasBaseOption ? baseName : ownName;
}
