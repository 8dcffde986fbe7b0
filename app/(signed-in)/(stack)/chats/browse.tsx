export { BrowseChannelsScreen as default } from '@/features/chats';
