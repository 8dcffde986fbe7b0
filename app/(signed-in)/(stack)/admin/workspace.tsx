export { WorkspaceSettingsScreen as default } from '@/features/deferred';
