import { DEVICES_TOPIC } from '@/contract/devices';

export const deviceKeys = { list: (memberId: string) => [DEVICES_TOPIC, memberId] as const };
