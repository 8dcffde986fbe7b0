export { VacationsScreen as default } from '@/features/deferred';
