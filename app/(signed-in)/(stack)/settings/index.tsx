export { SettingsScreen as default } from '@/features/deferred';
