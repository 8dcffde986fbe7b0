/** Lower-cases and strips Latin accents. Hangul stays decomposed, so a half-typed syllable matches. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd');
}

function createMatcher(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(/\s+/);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

/** Whether `text` contains every word of `query`, ignoring case and Latin accents. */
export function matchesQuery(text: string, query: string): boolean {
  return createMatcher(query)(foldText(text));
}

/** Filters as `matchesQuery` does, but folds each item's text once instead of on every keystroke. */
export function createTextSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, foldedText: foldText(getText(item)) }));
  return (query) => {
    const isMatch = createMatcher(query);
    return entries.filter(({ foldedText }) => isMatch(foldedText)).map(({ item }) => item);
  };
}
