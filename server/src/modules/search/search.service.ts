import {
  MAX_SEARCH_OFFSET,
  SEARCH_PAGE_SIZE,
  type SearchGroup,
  type SearchRequest,
  type SearchResults,
} from '@/contract/search';
import type { Actor, ServerContext } from '../../context';
import { searchDepartments, searchMembers } from './groups/directory-search';
import { searchFiles, searchPosts } from './groups/document-search';
import { searchMessages } from './groups/message-search';
import { type GroupRequest, prepareSearchScope, type SearchScope } from './search-scope';
import { parseQuery } from './text/query-terms';

type GroupSearch<Item> = (scope: SearchScope, request: GroupRequest) => Promise<Item[]>;

export async function searchWorkspace(
  context: ServerContext,
  actor: Actor,
  { q: query, group: requestedGroup, offset, ...filters }: SearchRequest,
): Promise<SearchResults> {
  const scope = await prepareSearchScope(context, actor);
  const terms = parseQuery(query);
  const nextOffset = offset + SEARCH_PAGE_SIZE;
  const groupsWithMore: SearchGroup[] = [];

  async function getPage<Item>(group: SearchGroup, searchGroup: GroupSearch<Item>): Promise<Item[]> {
    if (terms.exact.length === 0 || (requestedGroup && requestedGroup !== group)) return [];
    // One item past the page shows whether another page exists.
    const items = await searchGroup(scope, { terms, filters, offset, limit: nextOffset + 1 });
    if (items.length > SEARCH_PAGE_SIZE && nextOffset <= MAX_SEARCH_OFFSET) groupsWithMore.push(group);
    return items.slice(0, SEARCH_PAGE_SIZE);
  }

  const [members, departments, messages, files, posts] = await Promise.all([
    getPage('members', searchMembers),
    getPage('departments', searchDepartments),
    getPage('messages', searchMessages),
    getPage('files', searchFiles),
    getPage('posts', searchPosts),
  ]);
  return { members, departments, messages, files, posts, groupsWithMore };
}
