export { SystemLinksScreen as default } from '@/features/admin';
