export { ActivityScreen as default } from '@/features/deferred';
