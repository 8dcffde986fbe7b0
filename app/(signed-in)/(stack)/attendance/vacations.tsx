export { VacationsScreen as default } from '@/features/attendance';
