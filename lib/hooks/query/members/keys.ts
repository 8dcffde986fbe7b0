import { MEMBERS_TOPIC } from '@/contract/members';

export const memberKeys = {
  directory: [MEMBERS_TOPIC, 'directory'] as const,
};
