export { NewGroupScreen as default } from '@/features/deferred';
