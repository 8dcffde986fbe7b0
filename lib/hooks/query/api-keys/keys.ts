import { API_KEYS_TOPIC } from '@/contract/api-keys';

export const apiKeyKeys = { list: [API_KEYS_TOPIC, 'list'] as const };
