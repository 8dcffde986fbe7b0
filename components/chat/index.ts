export { ChatServicesProvider } from './ChatServicesProvider';
export { RoomAvatar } from './RoomAvatar';
