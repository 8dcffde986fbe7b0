// A phone has one bundle, so there is nothing to preload.
export { ChatsScreen as PreloadingChatsScreen } from '@/features/chats';
