import type { SearchGroup, SearchResults } from '@/contract/search';
import { uniqBy } from '@/tree-shaken/es-toolkit';

/** A result tagged with its group, so that one list can hold all of them. */
export type ResultItem = {
  [Group in SearchGroup]: SearchResults[Group][number] & { group: Group };
}[SearchGroup];

/** New content shifts the offsets between two pages, which can repeat an item. */
export function listResultItems(pages: SearchResults[], group: SearchGroup): ResultItem[] {
  const items = pages.flatMap((page) => page[group].map((result) => ({ ...result, group }) as ResultItem));
  return uniqBy(items, ({ id }) => id);
}
