export { BrowseChannelsScreen as default } from '@/features/deferred';
