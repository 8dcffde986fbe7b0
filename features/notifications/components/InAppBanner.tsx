import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { Toast } from 'react-native-toast-notifications';
import { ListRow, Panel } from '@/components/ui';
import type { LocalNotification } from '@/services/notifications';
import { spacing } from '@/theme';
import { openNotificationSource } from '../open-notification';

const DURATION_MS = 5000;

let currentToastId: string | undefined;

function hideBanner(): void {
  if (currentToastId) Toast.hide(currentToastId);
}

function InAppBanner({ notification }: { notification: LocalNotification }): ReactNode {
  const { width } = useWindowDimensions();

  function handlePress(): void {
    hideBanner();
    openNotificationSource(notification);
  }

  return (
    <Panel padding={spacing.xs} style={[styles.banner, { width: width - 2 * spacing.md }]}>
      <ListRow
        testID="notification-banner"
        icon="notifications"
        title={notification.title}
        subtitle={notification.body}
        hasChevron
        onPress={handlePress}
      />
    </Panel>
  );
}

/** Replaces the previous banner. Other toasts stay, because one may be offering Undo. */
export function showInAppBanner(notification: LocalNotification): void {
  hideBanner();
  currentToastId = Toast.show(<InAppBanner notification={notification} />, { duration: DURATION_MS });
  AccessibilityInfo.announceForAccessibility(`${notification.title}. ${notification.body}`);
}

const styles = StyleSheet.create({ banner: { maxWidth: 480, marginVertical: spacing.sm } });
