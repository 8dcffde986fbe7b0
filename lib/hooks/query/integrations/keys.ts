import { INTEGRATIONS_TOPIC } from '@/contract/integrations';

export const integrationKeys = {
  list: [INTEGRATIONS_TOPIC, 'list'] as const,
  feed: ['alert-feed'] as const,
};
