import { MEMBERS_TOPIC } from '@/contract/members';

export const memberKeys = {
  all: [MEMBERS_TOPIC] as const,
  directory: [MEMBERS_TOPIC, 'directory'] as const,
};
