import type { SearchRequest } from '@/contract/search';

export const searchKeys = {
  getResults: (request: Omit<SearchRequest, 'offset'>) => ['search', request] as const,
};
