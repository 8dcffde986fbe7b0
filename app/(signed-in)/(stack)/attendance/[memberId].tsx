export { MemberAttendanceScreen as default } from '@/features/attendance';
