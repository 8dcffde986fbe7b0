export { EditPostScreen as default } from '@/features/deferred';
