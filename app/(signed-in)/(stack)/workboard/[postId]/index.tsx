export { PostScreen as default } from '@/features/deferred';
