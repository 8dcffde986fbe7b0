export { RoomAvatar } from './RoomAvatar';
export { useDiscardEntry } from './useDiscardEntry';
