export { LinkedEmoticonsScreen as default } from '@/features/emoticons';
