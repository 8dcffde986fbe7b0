import { DEVICES_TOPIC } from '@/contract/devices';

export const deviceKeys = { getList: (memberId: string) => [DEVICES_TOPIC, memberId] as const };
