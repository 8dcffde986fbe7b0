import { INTEGRATIONS_TOPIC, UNREAD_ALERTS_TOPIC } from '@/contract/integrations';

export const integrationKeys = {
  list: [INTEGRATIONS_TOPIC, 'list'] as const,
  feed: ['alert-feed'] as const,
  unreadCount: [UNREAD_ALERTS_TOPIC] as const,
};
