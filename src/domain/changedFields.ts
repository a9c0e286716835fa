import isDeepEqual from 'fast-deep-equal';

/**
 * Returns the fields that a form changed, so that saving it keeps what another device changed
 * in the other fields meanwhile. An absent field equals null.
 */
export function selectChangedFields<Data extends object>(
  initialData: Data,
  editedData: Data,
): Partial<Data> {
  const changedEntries = Object.entries(editedData).filter(
    ([field, value]) =>
      !isDeepEqual(value ?? null, initialData[field as keyof Data] ?? null),
  );
  return Object.fromEntries(changedEntries) as Partial<Data>;
}
