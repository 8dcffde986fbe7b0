import { useMutation } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDiscardEntry } from '@/components/chat';
import { Button, Icon, Text } from '@/components/ui';
import { useChatServices } from '@/lib/hooks/chat';
import type { OutboxEntry } from '@/services/outbox';
import { EntryContent } from './MessageContent';
import { ToolbarSlot } from './MessageToolbar';
import { rowStyles } from './row-styles';

function FailureActions({ entry: { clientId, errorCode } }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useChatServices();
  const retryMutation = useMutation({ mutationFn: outbox.retryEntry });
  const discardEntry = useDiscardEntry(clientId);

  return (
    <View style={rowStyles.alignEnd}>
      <Text role="alert" variant="caption" color="dangerText" align="right">
        {t(`errors.${errorCode ?? 'internal_error'}`)}
      </Text>
      <View style={styles.buttons}>
        <Button label={t('common.discard')} variant="dangerText" onPress={discardEntry} />
        <Button
          label={t('conversation.retry')}
          icon="refresh"
          variant="text"
          onPress={() => retryMutation.mutate(clientId)}
        />
      </View>
    </View>
  );
}

interface EntryRowProps {
  entry: OutboxEntry;
  startsGroup: boolean;
}

/** A message in the outbox: pending, or failed with its reason. */
export const EntryRow = memo(function EntryRow({ entry, startsGroup }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const hasFailed = entry.status === 'failed';
  const statusColor = hasFailed ? 'dangerText' : 'mutedText';
  return (
    <View role="article" style={[rowStyles.row, startsGroup && rowStyles.groupStart]}>
      <View style={rowStyles.column}>
        <View style={[rowStyles.line, rowStyles.ownLine]}>
          <View style={[rowStyles.content, rowStyles.alignEnd]}>
            <EntryContent entry={entry} />
          </View>
          <View style={rowStyles.alignEnd}>
            <Icon name={hasFailed ? 'alert-circle' : 'time-outline'} size={14} color={statusColor} />
            <Text color={statusColor} style={rowStyles.metaText}>
              {t(`conversation.${entry.status}`)}
            </Text>
          </View>
          <ToolbarSlot />
        </View>
        {hasFailed && <FailureActions entry={entry} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
