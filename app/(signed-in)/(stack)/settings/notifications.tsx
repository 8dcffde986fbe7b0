export { NotificationSettingsScreen as default } from '@/features/deferred';
