export { ProfileScreen as default } from '@/features/deferred';
