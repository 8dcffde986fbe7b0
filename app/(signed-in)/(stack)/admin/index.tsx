export { AdminHomeScreen as default } from '@/features/deferred';
