export { NewChannelScreen as default } from '@/features/chats';
