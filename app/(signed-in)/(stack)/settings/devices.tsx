export { OwnDevicesScreen as default } from '@/features/deferred';
