export { MemberImportScreen as default } from '@/features/admin';
