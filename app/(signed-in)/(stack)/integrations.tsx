export { AlertFeedScreen as default } from '@/features/integrations';
