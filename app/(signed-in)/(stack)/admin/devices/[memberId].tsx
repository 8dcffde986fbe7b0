export { MemberDevicesScreen as default } from '@/features/deferred';
