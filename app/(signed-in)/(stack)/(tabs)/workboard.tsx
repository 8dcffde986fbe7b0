export { WorkboardScreen as default } from '@/features/deferred';
