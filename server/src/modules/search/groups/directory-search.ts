import { eq } from 'drizzle-orm';
import { isCancelledInvite, type Member } from '@/contract/members';
import type { SearchResults } from '@/contract/search';
import { foldText, normalizeText } from '@/contract/text-folding';
import type { ServerContext } from '../../../context';
import { defineDirectoryCache } from '../../members/directory-cache';
import { departments } from '../../members/members.tables';
import type { GroupRequest, SearchScope } from '../search-scope';
import { highlightText } from '../text/highlights';
import { convertToInitials } from '../text/korean-initials';
import type { Term } from '../text/lexemes';
import { findExactThenRelaxed, parseQuery } from '../text/query-terms';
import { findTermOffsets } from '../text/term-matching';

type Entry<Item> = { id: string; item: Item; searchText: string };

const nameCollator = new Intl.Collator('en');

function createEntry<Item extends { id: string; name: string }>(item: Item, details = ''): Entry<Item> {
  const text = normalizeText(`${item.name} ${details}`);
  return {
    id: item.id,
    item,
    searchText: `${text} ${foldText(text)} ${convertToInitials(normalizeText(item.name))}`,
  };
}

function compareMembers({ item: left }: Entry<Member>, { item: right }: Entry<Member>): number {
  const statusOrder = Number(left.status === 'deactivated') - Number(right.status === 'deactivated');
  return statusOrder || nameCollator.compare(left.name, right.name);
}

const loadMemberEntries = defineDirectoryCache<Entry<Member>>((unchangedEntries, changedMembers) => {
  const changedEntries = changedMembers
    .filter((member) => !isCancelledInvite(member))
    .map((member) => createEntry(member, `${member.title} ${member.email}`));
  return unchangedEntries.concat(changedEntries).sort(compareMembers);
});

function filterEntries<Item>(entries: Entry<Item>[], terms: Term[]): Item[] {
  return entries
    .filter(({ searchText }) => terms.every((term) => findTermOffsets(searchText, term).length > 0))
    .map(({ item }) => item);
}

/** Every member that a search for `query` finds. */
export async function findMemberIds(
  context: ServerContext,
  workspaceId: string,
  query: string,
): Promise<string[]> {
  const terms = parseQuery(query).relaxed;
  if (terms.length === 0) return [];
  return filterEntries(await loadMemberEntries(context, workspaceId), terms).map(({ id }) => id);
}

/** The filters describe content, so a filtered search has no directory results. */
async function searchEntries<Item extends { id: string; name: string }>(
  entries: Entry<Item>[],
  { terms, filters, offset, limit }: GroupRequest,
): Promise<(Item & Pick<SearchResults['members'][number], 'heading'>)[]> {
  if (Object.keys(filters).length > 0) return [];
  const matches = await findExactThenRelaxed(terms, limit, (requiredTerms) =>
    filterEntries(entries, requiredTerms),
  );
  return matches.slice(offset).map((item) => ({ ...item, heading: highlightText(item.name, terms.relaxed) }));
}

export async function searchMembers(
  { context, actor }: SearchScope,
  request: GroupRequest,
): Promise<SearchResults['members']> {
  return searchEntries(await loadMemberEntries(context, actor.workspaceId), request);
}

export async function searchDepartments(
  { context, actor }: SearchScope,
  request: GroupRequest,
): Promise<SearchResults['departments']> {
  const rows = await context.db
    .select({ id: departments.id, parentId: departments.parentId, name: departments.name })
    .from(departments)
    .where(eq(departments.workspaceId, actor.workspaceId))
    .orderBy(departments.name, departments.id);
  return searchEntries(
    rows.map((row) => createEntry(row)),
    request,
  );
}
