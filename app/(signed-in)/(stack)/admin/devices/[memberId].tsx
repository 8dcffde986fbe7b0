export { MemberDevicesScreen as default } from '@/features/devices';
