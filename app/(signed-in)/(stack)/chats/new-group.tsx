export { NewGroupScreen as default } from '@/features/chats';
