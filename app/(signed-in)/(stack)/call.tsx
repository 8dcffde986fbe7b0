export { CallScreen as default } from '@/features/deferred';
