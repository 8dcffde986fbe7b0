export { SearchScreen as default } from '@/features/deferred';
