import { eq } from 'drizzle-orm';
import { isCancelledInvite, type Member } from '@/contract/members';
import type { SearchResults } from '@/contract/search';
import { foldText, normalizeText } from '@/contract/text-folding';
import { definePerServer, type ServerContext } from '../../../context';
import { getKnownHistoryId } from '../../auth/history.service';
import { listMembers } from '../../members/directory.service';
import { departments } from '../../members/members.tables';
import type { GroupRequest, SearchScope } from '../search-scope';
import { highlightText } from '../text/highlights';
import { convertToInitials } from '../text/korean-initials';
import type { Term } from '../text/lexemes';
import { findExactThenRelaxed, parseQuery } from '../text/query-terms';
import { findTermOffsets } from '../text/term-matching';

type Entry<Item> = { item: Item; searchText: string };
type MemberIndex = { rev: number; entries: Entry<Member>[] };

/** A cache per workspace. Each search first fetches the rows above its `rev`, so it is never stale. */
const getMemberIndexes = definePerServer(() => new Map<string, MemberIndex>());

const nameCollator = new Intl.Collator('en');

function createEntry<Item extends { name: string }>(item: Item, details = ''): Entry<Item> {
  const text = normalizeText(`${item.name} ${details}`);
  return { item, searchText: `${text} ${foldText(text)} ${convertToInitials(normalizeText(item.name))}` };
}

function compareMembers({ item: left }: Entry<Member>, { item: right }: Entry<Member>): number {
  const statusOrder = Number(left.status === 'deactivated') - Number(right.status === 'deactivated');
  return statusOrder || nameCollator.compare(left.name, right.name);
}

async function loadMemberEntries(context: ServerContext, workspaceId: string): Promise<Entry<Member>[]> {
  const indexes = getMemberIndexes(context);
  const cacheKey = `${getKnownHistoryId(context)}:${workspaceId}`;
  const cached = indexes.get(cacheKey) ?? { rev: 0, entries: [] };
  const changedMembers = await listMembers(context.db, workspaceId, cached.rev);
  const newestMember = changedMembers.at(-1);
  if (!newestMember) return cached.entries;

  const changedIds = new Set(changedMembers.map(({ id }) => id));
  const changedEntries = changedMembers
    .filter((member) => !isCancelledInvite(member))
    .map((member) => createEntry(member, `${member.title} ${member.email}`));
  const entries = cached.entries
    .filter(({ item }) => !changedIds.has(item.id))
    .concat(changedEntries)
    .sort(compareMembers);
  indexes.set(cacheKey, { rev: newestMember.rev, entries });
  return entries;
}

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
  const entries = await loadMemberEntries(context, workspaceId);
  return filterEntries(entries, parseQuery(query).relaxed).map(({ id }) => id);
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
