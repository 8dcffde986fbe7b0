import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReturnTime } from '@/components/notifications/useReturnTime';
import { IconButton, ListRow, type ListRowProps, Panel } from '@/components/ui';
import type { OffHours } from '@/contract/notifications';
import { useSyncState } from '@/lib/hooks/chat';
import { useDismissSummary, useNotificationState } from '@/lib/hooks/query/notifications';
import { formatSummaryCounts, SUMMARY_PATH } from '@/lib/notifications/format-notification';
import { radii, spacing } from '@/theme';
import { dismissPermissionPrompt, requestNotificationPermission, usePromptStore } from '../delivery-store';
import { useNeedsPermission } from '../hooks/useNeedsPermission';

function Notice({ onDismiss, ...props }: ListRowProps & { onDismiss?: () => void }): ReactNode {
  const { t } = useTranslation();
  const dismissButton = onDismiss && (
    <IconButton
      icon="close"
      variant="plain"
      color="mutedText"
      label={t('notifications.dismiss')}
      onPress={onDismiss}
    />
  );
  return (
    <Panel padding={0} radius={radii.bubble} style={styles.notice}>
      <ListRow {...props} actions={dismissButton} />
    </Panel>
  );
}

function OwnOffHoursNotice({ offHours }: { offHours: OffHours }): ReactNode {
  const { t } = useTranslation();
  const returnTime = useReturnTime(offHours);
  return (
    <Notice
      icon="moon"
      title={t(`notifications.${offHours.reason}`)}
      subtitle={t('notifications.heldUntil', { returnTime })}
      hasChevron
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}

/** At most one row above the chats: the current off hours, their summary, or the offer to allow notifications. */
export function ChatListNotices(): ReactNode {
  const { t } = useTranslation();
  const { data: state } = useNotificationState();
  const dismissSummary = useDismissSummary();
  const needsPermission = useNeedsPermission();
  const isPromptDismissed = usePromptStore((prompt) => prompt.isPromptDismissed);
  const hasRooms = useSyncState(({ rooms }) => Object.keys(rooms).length > 0);

  if (state?.offHours) return <OwnOffHoursNotice offHours={state.offHours} />;
  if (state?.summary) {
    return (
      <Notice
        icon="sunny"
        title={t('notificationTexts.summary')}
        subtitle={formatSummaryCounts(state.summary.counts, t)}
        onPress={() => router.navigate(SUMMARY_PATH)}
        onDismiss={() => dismissSummary.mutate()}
      />
    );
  }
  if (!needsPermission || isPromptDismissed || !hasRooms) return null;
  return (
    <Notice
      icon="notifications-outline"
      title={t('notifications.allow')}
      subtitle={t('notifications.allowHint')}
      onPress={requestNotificationPermission}
      onDismiss={dismissPermissionPrompt}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.md, marginVertical: spacing.xs } });
