export { AlertFeedScreen as default } from '@/features/deferred';
