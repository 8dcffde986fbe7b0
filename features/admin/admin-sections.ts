import type { ParseKeys } from 'i18next';
import type { IconName } from '@/components/ui';

interface AdminSection {
  /** The section's address is `/admin/<name>`, which a route file of that name serves. */
  name: string;
  titleKey: ParseKeys;
  icon: IconName;
}

/** The console's menu, in order. */
export const ADMIN_SECTIONS = [
  { name: 'members', titleKey: 'admin.members', icon: 'people-outline' },
  { name: 'import', titleKey: 'memberImport.title', icon: 'cloud-upload-outline' },
  { name: 'departments', titleKey: 'admin.departments', icon: 'git-network-outline' },
  { name: 'attendance', titleKey: 'attendance.policy', icon: 'time-outline' },
  { name: 'links', titleKey: 'admin.systemLinks', icon: 'apps-outline' },
  { name: 'integrations', titleKey: 'integrations.title', icon: 'extension-puzzle-outline' },
  { name: 'api-keys', titleKey: 'apiKeys.title', icon: 'key-outline' },
  { name: 'workspace', titleKey: 'admin.workspaceSettings', icon: 'business-outline' },
  { name: 'audit-log', titleKey: 'admin.auditLog', icon: 'document-text-outline' },
] as const satisfies AdminSection[];
