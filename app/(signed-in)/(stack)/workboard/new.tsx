export { NewPostScreen as default } from '@/features/workboard';
