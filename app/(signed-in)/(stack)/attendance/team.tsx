export { TeamAttendanceScreen as default } from '@/features/deferred';
