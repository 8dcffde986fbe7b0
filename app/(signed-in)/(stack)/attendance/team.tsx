export { TeamAttendanceScreen as default } from '@/features/attendance';
