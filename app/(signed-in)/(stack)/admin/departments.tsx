export { DepartmentsScreen as default } from '@/features/admin';
