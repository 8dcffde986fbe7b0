export { SignedOutLayout as default } from '@/features/navigation';
