export { AttendanceScreen as default } from '@/features/deferred';
