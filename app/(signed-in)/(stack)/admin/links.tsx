export { SystemLinksScreen as default } from '@/features/deferred';
