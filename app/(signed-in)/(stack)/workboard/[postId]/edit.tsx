export { EditPostScreen as default } from '@/features/workboard';
