export { UsageScreen as default } from '@/features/deferred';
