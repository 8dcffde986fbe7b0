import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, ListRow, Panel } from '@/components/ui';
import type { Room } from '@/contract/rooms';
import { useRoomTitle, useUpdateRoom } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { spacing } from '@/theme';
import { useLeaveRoom } from '../hooks/useLeaveRoom';
import { EditRoomSheet } from './EditRoomSheet';

export function RoomManagementPanel({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const isManager = useCurrentMember().id === room.managerId;
  const title = useRoomTitle(room.id);
  const { mutate: updateRoom } = useUpdateRoom(room.id);
  const leaveRoom = useLeaveRoom(room);
  const [isEditing, setIsEditing] = useState(false);
  const editLabel = t(isManager ? 'chats.details.edit' : 'chats.details.editTopic');

  async function archiveRoom(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chats.details.archiveTitle', { name: title }),
      message: t('chats.details.archiveMessage'),
      confirmLabel: t('chats.details.archive'),
    });
    if (isConfirmed) updateRoom({ archived: true });
  }

  return (
    <Panel padding={spacing.xs}>
      {!room.archived && (
        <ListRow icon="create-outline" title={editLabel} onPress={() => setIsEditing(true)} />
      )}
      {isManager && (
        <ListRow
          icon="archive-outline"
          title={t(room.archived ? 'chats.details.unarchive' : 'chats.details.archive')}
          onPress={room.archived ? () => updateRoom({ archived: false }) : archiveRoom}
        />
      )}
      <ListRow icon="exit-outline" title={t('chats.details.leave')} isDestructive onPress={leaveRoom} />
      {isEditing && (
        <EditRoomSheet
          title={editLabel}
          room={room}
          canRename={isManager}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Panel>
  );
}
