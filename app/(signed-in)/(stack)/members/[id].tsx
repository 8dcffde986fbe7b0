export { ProfileScreen as default } from '@/features/org';
