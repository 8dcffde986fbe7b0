import { CHANNELS_TOPIC } from '@/contract/rooms';

export const chatKeys = {
  getChannels: (searchText: string) => [CHANNELS_TOPIC, searchText] as const,
  activity: ['activity'] as const,
  /** For a load that must run again whenever one of `inputs` changes. */
  getRoomResource: (roomId: string, resource: string, inputs: object) =>
    ['rooms', roomId, resource, inputs] as const,
};
