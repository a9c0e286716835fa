/** Removes case, accents and character width, so that "Bouclé" matches "boucle". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Items with their normalised text, so that a keystroke costs one native scan of one string. */
export interface SearchIndex<Item> {
  items: readonly Item[];
  texts: readonly string[];
  /** `texts`, each followed by a line break, which no search term contains. */
  joinedText: string;
  /** The offset in `joinedText` after each text's line break. */
  endOffsets: readonly number[];
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => (string | null | undefined)[],
): SearchIndex<Item> {
  const texts = items.map(item =>
    normalizeSearchText(getFields(item).join('\n')),
  );
  const endOffsets: number[] = [];
  let offset = 0;
  for (const text of texts) {
    offset += text.length + 1;
    endOffsets.push(offset);
  }
  return { items, texts, joinedText: `${texts.join('\n')}\n`, endOffsets };
}

/** Returns the items that contain every word of `query`, in their original order. */
export function searchItems<Item>(
  { items, texts, joinedText, endOffsets }: SearchIndex<Item>,
  query: string,
): readonly Item[] {
  const [firstTerm, ...otherTerms] = normalizeSearchText(query)
    .split(/\s+/)
    .filter(Boolean);
  if (firstTerm === undefined) {
    return items;
  }
  const hasOneTerm = otherTerms.length === 0;
  const matches: Item[] = [];
  let index = 0;
  let matchOffset = joinedText.indexOf(firstTerm);
  while (matchOffset >= 0) {
    while (endOffsets[index] <= matchOffset) {
      index++;
    }
    if (hasOneTerm || containsAll(texts[index], otherTerms)) {
      matches.push(items[index]);
    }
    matchOffset = joinedText.indexOf(firstTerm, endOffsets[index]);
  }
  return matches;
}

function containsAll(text: string, terms: readonly string[]): boolean {
  for (let index = 0; index < terms.length; index++) {
    if (!text.includes(terms[index])) {
      return false;
    }
  }
  return true;
}
