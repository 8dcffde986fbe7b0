export { TodosScreen as default } from '@/features/deferred';
