export { PostScreen as default } from '@/features/workboard';
