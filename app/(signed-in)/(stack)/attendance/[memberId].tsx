export { MemberAttendanceScreen as default } from '@/features/deferred';
