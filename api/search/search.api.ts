import { callEndpoint } from '@/api/http';
import { searchEndpoints, type SearchRequest, type SearchResults } from '@/contract/search';

export function searchWorkspace(query: SearchRequest, signal: AbortSignal): Promise<SearchResults> {
  return callEndpoint(searchEndpoints.searchWorkspace, { query }, { signal });
}
