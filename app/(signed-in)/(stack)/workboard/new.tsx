export { NewPostScreen as default } from '@/features/deferred';
