export { PreloadingChatsScreen as default } from '@/features/deferred';
