export { AuditLogScreen as default } from '@/features/deferred';
