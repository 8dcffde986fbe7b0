import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { QueryState } from '@/components/ui';
import { useNotificationState } from '@/lib/hooks/query/notifications';
import { DeviceSection } from '../components/DeviceSection';
import { SettingsSections } from '../components/SettingsSections';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationState();
  return (
    <Screen
      header={<Header title={t('notifications.title')} leading="back" backHref="/settings" />}
      isScrollable
    >
      <QueryState query={query}>
        {({ settings, vapidPublicKey }) => (
          <>
            <SettingsSections settings={settings} />
            <DeviceSection isPushConfigured={vapidPublicKey !== null} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
