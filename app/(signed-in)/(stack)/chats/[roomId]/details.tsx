export { RoomDetailsScreen as default } from '@/features/deferred';
