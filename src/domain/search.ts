/** Removes case, accents and character width, so that "Bouclé" matches "boucle". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Items with their normalised text, so that a keystroke costs one scan of plain strings. */
export interface SearchIndex<Item> {
  items: readonly Item[];
  texts: readonly string[];
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => (string | null | undefined)[],
): SearchIndex<Item> {
  return {
    items,
    texts: items.map(item => normalizeSearchText(getFields(item).join('\n'))),
  };
}

/** Returns the items that contain every word of `query`, in their original order. */
export function searchItems<Item>(
  { items, texts }: SearchIndex<Item>,
  query: string,
): readonly Item[] {
  const [firstTerm, ...otherTerms] = normalizeSearchText(query)
    .split(/\s+/)
    .filter(Boolean);
  if (firstTerm === undefined) {
    return items;
  }
  // Plain loops: without a JIT compiler, a callback for each item adds a third to the time.
  const matches: Item[] = [];
  const itemCount = texts.length;
  for (let index = 0; index < itemCount; index++) {
    const text = texts[index];
    if (text.includes(firstTerm) && containsAll(text, otherTerms)) {
      matches.push(items[index]);
    }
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
