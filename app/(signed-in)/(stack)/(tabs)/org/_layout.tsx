export { OrgLayout as default } from '@/features/deferred';
