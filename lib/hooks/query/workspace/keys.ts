import type { Language } from '@/contract/languages';
import { WORKSPACE_TOPIC } from '@/contract/workspaces';

export const workspaceKeys = {
  current: [WORKSPACE_TOPIC, 'current'] as const,
  list: [WORKSPACE_TOPIC, 'mine'] as const,
  getTimeZones: (language: Language) => ['time-zones', language] as const,
};
