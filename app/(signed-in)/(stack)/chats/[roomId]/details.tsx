export { RoomDetailsScreen as default } from '@/features/chats';
