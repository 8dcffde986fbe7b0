import { foldText } from '@/contract/text-folding';
import { once } from '@/tree-shaken/es-toolkit';

/** Hangul is decomposed, so that an incomplete syllable matches. */
function decomposeText(text: string): string {
  return foldText(text).normalize('NFD');
}

function createMatcher(query: string): (foldedText: string) => boolean {
  const words = decomposeText(query).split(/\s+/);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

/** Whether `text` contains every word of `query`, ignoring case and Latin accents. */
export function matchesQuery(text: string, query: string): boolean {
  return createMatcher(query)(decomposeText(text));
}

/** Filters as `matchesQuery` does, but folds each item's text only once, at the first keystroke. */
export function createTextSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const listEntries = once(() => items.map((item) => ({ item, foldedText: decomposeText(getText(item)) })));
  return (query) => {
    if (query === '') return items;
    const isMatch = createMatcher(query);
    return listEntries()
      .filter(({ foldedText }) => isMatch(foldedText))
      .map(({ item }) => item);
  };
}
