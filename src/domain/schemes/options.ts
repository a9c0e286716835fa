import type { Scheme, SchemeData } from '../records';
import { groupByKey } from '../grouping';
import { sortByKey } from '../sorting';

/** Finds a scheme by id, tombstones included, so that deleting a parent keeps its options together. */
export type FindScheme = (schemeId: string) => Scheme | undefined;

/** Schemes derived from one another on the same photo. */
export interface OptionGroup {
  roomKey: string;
  /** In order of creation: A, B, C. */
  options: Scheme[];
  /** The option that was edited last. */
  latest: Scheme;
}

/** Identifies the room of a scheme by its first ancestor on the same photo. */
function getRoomKey(data: SchemeData, findScheme: FindScheme): string {
  const visitedIds = new Set<string>();
  let root = data;
  while (root.parentSchemeId && !visitedIds.has(root.parentSchemeId)) {
    visitedIds.add(root.parentSchemeId);
    const parent = findScheme(root.parentSchemeId);
    if (parent?.data.photoKey !== data.photoKey) {
      break;
    }
    root = parent.data;
  }
  return getOriginKey(root);
}

/** Both sides of a conflict have the same origin key; a derived scheme has its own. */
export function getOriginKey({ photoKey, createdAt }: SchemeData): string {
  return `${photoKey} ${createdAt}`;
}

function sortByCreation(schemes: readonly Scheme[]): Scheme[] {
  return sortByKey(schemes, ({ data }) => `${data.createdAt} ${data.name}`);
}

export function sortByLastEdit(schemes: readonly Scheme[]): Scheme[] {
  return sortByKey(schemes, scheme => scheme.updatedAt, 'descending');
}

/** Returns the groups with the most recently edited first. */
export function groupOptions(
  schemes: readonly Scheme[],
  findScheme: FindScheme,
): OptionGroup[] {
  const schemesByRoom = groupByKey(sortByLastEdit(schemes), scheme =>
    getRoomKey(scheme.data, findScheme),
  );
  return [...schemesByRoom].map(([roomKey, roomSchemes]) => ({
    roomKey,
    options: sortByCreation(roomSchemes),
    latest: roomSchemes[0],
  }));
}

/** Returns the options of the room that `data` belongs to, its own stored scheme included. */
export function selectRoomOptions(
  data: SchemeData,
  schemes: readonly Scheme[],
  findScheme: FindScheme,
): Scheme[] {
  const roomKey = getRoomKey(data, findScheme);
  return sortByCreation(
    schemes.filter(
      scheme =>
        scheme.data.photoKey === data.photoKey &&
        getRoomKey(scheme.data, findScheme) === roomKey,
    ),
  );
}

/** A to Z, then the option's number. */
export function getOptionLabel(index: number): string {
  return 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[index] ?? String(index + 1);
}

/** A client never sees an option that belongs to another customer. */
export function selectPresentedOptions(
  options: readonly Scheme[],
  presentedScheme: Scheme,
): Scheme[] {
  const { customerId } = presentedScheme.data;
  return options.filter(
    ({ data, isReadOnly }) =>
      !isReadOnly && (!data.customerId || data.customerId === customerId),
  );
}
