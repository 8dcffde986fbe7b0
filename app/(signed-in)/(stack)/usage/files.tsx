export { FreeSpaceScreen as default } from '@/features/usage';
