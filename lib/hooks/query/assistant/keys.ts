import { ASSISTANT_TOPIC } from '@/contract/assistant';

export const assistantKeys = { history: [ASSISTANT_TOPIC, 'history'] as const };
