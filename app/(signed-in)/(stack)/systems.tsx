export { SystemsScreen as default } from '@/features/deferred';
