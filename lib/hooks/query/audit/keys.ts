import { AUDIT_TOPIC } from '@/contract/audit';

export const auditKeys = { list: [AUDIT_TOPIC, 'list'] as const };
