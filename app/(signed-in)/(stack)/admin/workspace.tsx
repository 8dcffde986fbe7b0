export { WorkspaceSettingsScreen as default } from '@/features/admin';
