/** "Mara Ellis · Today". Empty parts are omitted. */
export function joinTextParts(
  parts: readonly (string | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts code points, as the server does, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Removes NUL and lone surrogates, which pasted text can hold and PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return [...text]
    .filter(
      character => character !== '\0' && !/^[\ud800-\udfff]$/.test(character),
    )
    .join('');
}
