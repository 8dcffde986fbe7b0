export { AttendancePolicyScreen as default } from '@/features/deferred';
