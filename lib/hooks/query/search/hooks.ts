import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { searchWorkspace } from '@/api/search/search.api';
import { SEARCH_PAGE_SIZE, type SearchRequest, type SearchResults } from '@/contract/search';
import { createPagedList, type PagedList } from '../paged-list';
import { searchKeys } from './keys';

/** One item per page. Only a request with a `group` has more than one page. */
export function useSearchResults(request: Omit<SearchRequest, 'offset'>): PagedList<SearchResults> {
  const query = useInfiniteQuery({
    queryKey: searchKeys.getResults(request),
    queryFn: ({ pageParam: offset, signal }) => searchWorkspace({ ...request, offset }, signal),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      request.group && page.groupsWithMore.length > 0 ? offset + SEARCH_PAGE_SIZE : null,
    select: ({ pages }) => pages,
    placeholderData: keepPreviousData,
    // No `changed` event covers results, so a cached one could show deleted text.
    gcTime: 0,
  });
  return createPagedList(query);
}
