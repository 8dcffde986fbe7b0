import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack, Header, Screen } from '@/components/layout';
import { Button, IconTile, Panel, QueryState, Text } from '@/components/ui';
import type { OffHoursSummary } from '@/contract/notifications';
import { useDismissSummary, useNotificationState } from '@/lib/hooks/query/notifications';
import { formatDateTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { SummaryRows } from '../components/SummaryRows';

function Summary({ summary }: { summary: OffHoursSummary }): ReactNode {
  const { t } = useTranslation();
  const { mutate: dismissSummary } = useDismissSummary();

  function handleDone(): void {
    dismissSummary();
    goBack('/chats');
  }

  return (
    <>
      <View style={styles.greeting}>
        <IconTile icon="sunny" size={64} />
        <Text variant="title" align="center">
          {t('notifications.welcomeBack')}
        </Text>
        <Text color="mutedText" align="center">
          {t('notifications.heldSince', { time: formatDateTime(summary.since) })}
        </Text>
      </View>
      <Panel padding={spacing.xs}>
        <SummaryRows summary={summary} />
      </Panel>
      <Button label={t('common.done')} onPress={handleDone} />
    </>
  );
}

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationState();
  return (
    <Screen
      header={<Header title={t('notificationTexts.summary')} leading="backOnPhone" backHref="/chats" />}
      isScrollable
    >
      <QueryState
        query={query}
        isEmpty={({ summary }) => summary === null}
        empty={{
          icon: 'checkmark-done',
          title: t('notifications.caughtUp'),
          message: t('notifications.caughtUpHint'),
        }}
      >
        {({ summary }) => summary && <Summary summary={summary} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
