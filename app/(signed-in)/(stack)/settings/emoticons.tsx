export { LinkedEmoticonsScreen as default } from '@/features/deferred';
