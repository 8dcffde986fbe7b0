export { ActivityScreen as default } from '@/features/chats';
