import type { ParseKeys } from 'i18next';
import type { ApiScope } from '@/contract/endpoint';

export const LABEL_KEY_BY_SCOPE = {
  'attendance:write': 'apiKeys.scopeAttendance',
  'vacation:write': 'apiKeys.scopeVacation',
  'message:write': 'apiKeys.scopeMessage',
} as const satisfies Record<ApiScope, ParseKeys>;
