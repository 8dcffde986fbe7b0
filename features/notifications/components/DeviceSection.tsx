import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PermissionNotice } from '@/components/permissions/PermissionNotice';
import { ListRow, Panel, SectionTitle } from '@/components/ui';
import { useAppServices } from '@/lib/app-services';
import { useIsPermissionRefused } from '@/lib/permissions';
import { spacing } from '@/theme';
import { requestNotificationPermission, useDeliveryStore } from '../delivery-store';
import { useNeedsPermission } from '../hooks/useNeedsPermission';

const IS_WEB = Platform.OS === 'web';

function useClosedAppText(isPushConfigured: boolean): string {
  const { t } = useTranslation();
  const { createPushGateway } = useAppServices();
  const { isPermitted, pushStatus } = useDeliveryStore();
  if (!createPushGateway) return t(IS_WEB ? 'notifications.pushNoBrowser' : 'notifications.pushNoPhone');
  if (isPermitted && pushStatus === 'registered') return t('notifications.pushOn');
  if (!isPushConfigured) return t('notifications.pushNoServer');
  if (!isPermitted) return t('notifications.needsPermission');
  return t(pushStatus === 'failed' ? 'notifications.pushFailed' : 'notifications.pushConnecting');
}

/** Shows which notifications reach this device while the app is open and while it is closed. */
export function DeviceSection({ isPushConfigured }: { isPushConfigured: boolean }): ReactNode {
  const { t } = useTranslation();
  const needsPermission = useNeedsPermission();
  const isRefused = useIsPermissionRefused('notifications');
  const closedAppText = useClosedAppText(isPushConfigured);
  const openTabText = t(needsPermission ? 'notifications.needsPermission' : 'notifications.openDesktop');

  return (
    <>
      <SectionTitle>{t('notifications.thisDevice')}</SectionTitle>
      <PermissionNotice name="notifications" />
      <Panel padding={spacing.xs}>
        {needsPermission && !isRefused && (
          <ListRow
            icon="notifications-outline"
            title={t('notifications.allow')}
            hasChevron
            onPress={requestNotificationPermission}
          />
        )}
        <ListRow
          icon={IS_WEB ? 'desktop-outline' : 'phone-portrait-outline'}
          title={t('notifications.whileOpen')}
          subtitle={IS_WEB ? openTabText : t('notifications.openPhone')}
        />
        <ListRow icon="cloud-outline" title={t('notifications.whileClosed')} subtitle={closedAppText} />
      </Panel>
    </>
  );
}
