import { sumBy } from '../statistics';
import type { Patch } from './patches';

export function measureArea(patches: readonly Patch[]): number {
  return sumBy(patches, patch => patch.areaIndices.length);
}

/** Splits `patches` into connected groups. */
export function groupPatches(patches: Iterable<Patch>): Patch[][] {
  const remainingPatches = new Set(patches);
  const groups: Patch[][] = [];
  for (const firstPatch of remainingPatches) {
    const group = [firstPatch];
    remainingPatches.delete(firstPatch);
    for (const patch of group) {
      for (const { neighbor } of patch.contacts) {
        if (remainingPatches.delete(neighbor)) {
          group.push(neighbor);
        }
      }
    }
    groups.push(group);
  }
  return groups;
}
