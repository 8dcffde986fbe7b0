export { DepartmentsScreen as default } from '@/features/deferred';
