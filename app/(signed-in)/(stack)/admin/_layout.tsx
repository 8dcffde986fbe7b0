export { AdminLayout as default } from '@/features/deferred';
