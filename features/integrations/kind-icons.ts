import type { IconName } from '@/components/ui';
import type { IntegrationKind } from '@/contract/integrations';

export const ICON_BY_KIND: Record<IntegrationKind, IconName> = {
  calendar: 'calendar-outline',
  drive: 'folder-open-outline',
  custom: 'code-slash-outline',
};
