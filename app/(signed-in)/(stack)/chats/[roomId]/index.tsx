export { RoomScreen as default } from '@/features/conversation';
