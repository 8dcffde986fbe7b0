export { invalidateQueries, invalidateTopic, PERSISTED_QUERY, queryClient } from './query-client';
