export { NewDirectChatScreen as default } from '@/features/chats';
