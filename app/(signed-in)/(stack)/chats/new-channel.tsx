export { NewChannelScreen as default } from '@/features/deferred';
