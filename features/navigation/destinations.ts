import { useTotalUnreadCount } from '@/lib/hooks/chat';
import { useOpenTodoCount } from '@/lib/hooks/query/todos';
import type { Destination } from './destination';
import { useOpenTodoText, useUnreadAlertText, useUsageText } from './hooks/useDestinationValues';

/** The tab bar, the More screen and the PC sidebar all show this list, in this order. */
export const DESTINATIONS: Destination[] = [
  { name: 'chats', icon: 'chatbubbles', section: 'tabs', useBadgeCount: useTotalUnreadCount },
  { name: 'org', icon: 'git-network', section: 'tabs' },
  { name: 'workboard', icon: 'newspaper', section: 'tabs' },
  {
    name: 'todos',
    icon: 'checkbox',
    section: 'tools',
    useBadgeCount: useOpenTodoCount,
    useValueText: useOpenTodoText,
  },
  { name: 'attendance', icon: 'time', section: 'tools' },
  { name: 'assistant', icon: 'sparkles', section: 'tools' },
  { name: 'systems', icon: 'apps', section: 'tools' },
  { name: 'integrations', icon: 'extension-puzzle', section: 'tools', useValueText: useUnreadAlertText },
  { name: 'usage', icon: 'pie-chart', section: 'workspace', useValueText: useUsageText },
  { name: 'settings', icon: 'settings', section: 'workspace' },
  { name: 'admin', icon: 'shield-checkmark', section: 'workspace', isAdminOnly: true },
];

const MORE_TAB: Destination = { name: 'more', icon: 'grid', section: 'tabs' };

export const TABS = [...DESTINATIONS.filter(({ section }) => section === 'tabs'), MORE_TAB];

export const HOME_PATH = `/${TABS[0]?.name}`;
