export { RoomAvatar } from './RoomAvatar';
