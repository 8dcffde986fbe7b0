export { AttendancePolicyScreen as default } from '@/features/attendance';
