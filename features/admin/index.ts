export { AdminLayout } from './layouts/AdminLayout';
export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { AuditLogScreen } from './screens/AuditLogScreen';
export { DepartmentsScreen } from './screens/DepartmentsScreen';
export { SystemLinksScreen } from './screens/SystemLinksScreen';
export { WorkspaceSettingsScreen } from './screens/WorkspaceSettingsScreen';
