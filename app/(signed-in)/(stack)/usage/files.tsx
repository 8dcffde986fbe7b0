export { FreeSpaceScreen as default } from '@/features/deferred';
