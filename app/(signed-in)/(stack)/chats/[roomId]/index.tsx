export { RoomScreen as default } from '@/features/deferred';
