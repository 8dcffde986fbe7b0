import { SYSTEM_LINKS_TOPIC } from '@/contract/system-links';

export const systemLinkKeys = { list: [SYSTEM_LINKS_TOPIC, 'list'] as const };
