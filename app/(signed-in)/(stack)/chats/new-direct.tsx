export { NewDirectChatScreen as default } from '@/features/deferred';
