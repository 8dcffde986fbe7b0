import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  empty?: EmptyStateProps;
  /** Defaults to testing for an empty array. */
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Picks the loading, error, empty or loaded state of a query. Cached data overrides a refetch error. */
export function QueryState<Data>({
  query,
  empty,
  isEmpty = isEmptyArray,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
  }
  if (empty && isEmpty(query.data)) return <EmptyState {...empty} />;
  return children(query.data);
}
