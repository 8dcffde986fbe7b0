export { OwnDevicesScreen as default } from '@/features/devices';
