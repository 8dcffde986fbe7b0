export { AdminLayout } from './layouts/AdminLayout';
export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { AuditLogScreen } from './screens/AuditLogScreen';
export { DepartmentsScreen } from './screens/DepartmentsScreen';
export { MemberImportScreen } from './screens/MemberImportScreen';
export { MembersScreen } from './screens/MembersScreen';
export { SystemLinksScreen } from './screens/SystemLinksScreen';
export { WorkspaceSettingsScreen } from './screens/WorkspaceSettingsScreen';
