export { MemberImportScreen as default } from '@/features/deferred';
