import { DEPARTMENTS_TOPIC } from '@/contract/departments';

export const departmentKeys = { list: [DEPARTMENTS_TOPIC, 'list'] as const };
