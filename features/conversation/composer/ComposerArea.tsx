import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui';
import { useMessage } from '@/lib/hooks/chat';
import type { TimelineRef } from '@/services/sync';
import { spacing } from '@/theme';
import { useReadOnlyReason } from '../read-only';
import { EditComposer } from './EditComposer';
import { OffHoursNotice } from './OffHoursNotice';
import { SendComposer } from './SendComposer';
import { TypingIndicator } from './TypingIndicator';

interface ComposerAreaProps extends TimelineRef {
  editedMessageId: string | null;
  onStopEditing: () => void;
}

export function ComposerArea({
  roomId,
  parentId,
  editedMessageId,
  onStopEditing,
}: ComposerAreaProps): ReactNode {
  const { t } = useTranslation();
  const readOnlyReason = useReadOnlyReason(roomId);
  const editedMessage = useMessage(roomId, editedMessageId);

  if (readOnlyReason) {
    return (
      <Banner
        icon="lock-closed-outline"
        tone="neutral"
        message={t(`conversation.${readOnlyReason}`)}
        style={styles.notice}
      />
    );
  }
  return (
    <View style={styles.area}>
      <TypingIndicator roomId={roomId} parentId={parentId} />
      <OffHoursNotice roomId={roomId} />
      {editedMessage && !editedMessage.deletedAt ? (
        <EditComposer key={editedMessage.id} message={editedMessage} onClose={onStopEditing} />
      ) : (
        <SendComposer roomId={roomId} parentId={parentId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  notice: { margin: spacing.md, paddingVertical: spacing.xs },
});
