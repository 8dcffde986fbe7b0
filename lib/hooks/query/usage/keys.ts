import { USAGE_TOPIC, type UsageScope } from '@/contract/usage';

export const usageKeys = {
  totals: [USAGE_TOPIC, 'totals'] as const,
  getFiles: (scope: UsageScope) => [USAGE_TOPIC, 'files', scope] as const,
};
