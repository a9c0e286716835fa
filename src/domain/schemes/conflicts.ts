import { groupByKey } from '../grouping';
import type { Scheme } from '../records';
import { sortByKey } from '../sorting';
import { getOriginKey } from './options';

/** The versions of one scheme that sync kept after devices edited it at the same time. */
export interface SchemeConflict {
  /** Changes when another version joins, so that a dismissed notice then returns. */
  key: string;
  versions: Scheme[];
}

export function findConflicts(schemes: readonly Scheme[]): SchemeConflict[] {
  const schemesByOrigin = groupByKey(schemes, scheme =>
    getOriginKey(scheme.data),
  );
  return [...schemesByOrigin.values()]
    .filter(versions => versions.length > 1)
    .map(versions => ({
      key: versions
        .map(version => version.id)
        .sort()
        .join(),
      versions: sortByKey(versions, version => version.data.name),
    }));
}
