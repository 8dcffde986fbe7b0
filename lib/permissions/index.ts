export type { PermissionName } from './permission-names';
export * from './permission-store';
export { openSystemSettings } from './system-permissions';
