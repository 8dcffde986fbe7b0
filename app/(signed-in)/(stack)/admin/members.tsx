export { MembersScreen as default } from '@/features/deferred';
