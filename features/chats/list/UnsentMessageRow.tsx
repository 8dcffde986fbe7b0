import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardEntry } from '@/components/chat';
import { ActionMenu, ListRow, type ActionMenuProps } from '@/components/ui';
import { copyText } from '@/components/ui/copy-text';
import { formatMessageBody, getThreadPath } from '@/lib/chat';
import { useHiddenFailedEntry, useRoom } from '@/lib/hooks/chat';
import { useMembersById } from '@/lib/hooks/query/members';
import type { OutboxEntry } from '@/services/outbox';

function FailedEntryRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const room = useRoom(entry.roomId);
  const text = formatMessageBody(entry.body ?? '', useMembersById());
  const discardEntry = useDiscardEntry(entry.clientId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function handlePress(): void {
    if (room && entry.parentId) router.push(getThreadPath(room.id, entry.parentId));
    else setIsMenuOpen(true);
  }

  const actions: ActionMenuProps['actions'] = [
    text !== '' && { label: t('conversation.copyText'), icon: 'copy-outline', onPress: () => copyText(text) },
    { label: t('common.discard'), icon: 'trash-outline', isDestructive: true, onPress: discardEntry },
  ];

  return (
    <>
      <ListRow
        icon="alert-circle"
        title={t('chats.row.sendFailed')}
        subtitle={text || (entry.attachment?.name ?? t('rooms.preview.emoticon'))}
        isDestructive
        hasChevron
        onPress={handlePress}
        style={styles.row}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('conversation.unavailableTitle')}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

/** Leads to a failed reply's thread, or offers the text of a message whose room is no longer available. */
export function UnsentMessageRow(): ReactNode {
  const entry = useHiddenFailedEntry();
  return entry && <FailedEntryRow key={entry.clientId} entry={entry} />;
}

const styles = StyleSheet.create({ row: { marginHorizontal: 6 } });
