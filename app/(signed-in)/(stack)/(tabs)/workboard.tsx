export { WorkboardScreen as default } from '@/features/workboard';
