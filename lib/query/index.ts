export { invalidateTopic, PERSISTED_QUERY, queryClient } from './query-client';
