import isDeepEqual from 'fast-deep-equal';

import type { SchemeData } from '../../domain/records';

// Part of the sync protocol: every device must recognise it, so it is not translated.
const COPY_SUFFIX = ' (copy)';

function hasCopySuffix(data: SchemeData): boolean {
  return data.name.endsWith(COPY_SUFFIX);
}

function selectComparedFields(data: SchemeData): SchemeData {
  const name = hasCopySuffix(data)
    ? data.name.slice(0, -COPY_SUFFIX.length)
    : data.name;
  // The JSON round trip drops `undefined` fields.
  return JSON.parse(JSON.stringify({ ...data, name, thumbKey: undefined }));
}

/** Structural equality that ignores the thumbnail and the " (copy)" suffix. */
export function areSchemesEqual(
  first: SchemeData,
  second: SchemeData,
): boolean {
  return (
    first === second ||
    isDeepEqual(selectComparedFields(first), selectComparedFields(second))
  );
}

/** Returns `data` itself when it already has the suffix. */
export function appendCopySuffix(data: SchemeData): SchemeData {
  return hasCopySuffix(data)
    ? data
    : { ...data, name: data.name + COPY_SUFFIX };
}

/** Appends the suffix to `keptData` if `droppedData` gained it since `baseData`. */
export function inheritCopySuffix(
  keptData: SchemeData,
  droppedData: SchemeData,
  baseData?: SchemeData | null,
): SchemeData {
  const isSuffixAdded =
    baseData && !hasCopySuffix(baseData) && hasCopySuffix(droppedData);
  return isSuffixAdded ? appendCopySuffix(keptData) : keptData;
}
