import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberAvatar } from '@/components/members';
import { confirmAction, ListRow, MenuButton, StatusChip } from '@/components/ui';
import type { Member } from '@/contract/members';
import type { Room } from '@/contract/rooms';
import { useRemoveRoomMember, useUpdateRoom } from '@/lib/hooks/chat';
import { getDisplayName, useCurrentMember } from '@/lib/hooks/query/members';

export interface RoomMemberRowProps {
  room: Room;
  member: Member;
}

function ManageMemberButton({ room, member }: RoomMemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateRoom } = useUpdateRoom(room.id);
  const { mutate: removeMember } = useRemoveRoomMember(room.id);
  const { id, name, status } = member;

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chats.members.makeManagerTitle', { name }),
      message: t('chats.members.makeManagerMessage'),
      confirmLabel: t('chats.members.makeManager'),
    });
    if (isConfirmed) updateRoom({ managerId: id });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chats.members.removeTitle', { name }),
      message: t('chats.members.removeMessage'),
      confirmLabel: t('chats.members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMember(id);
  }

  return (
    <MenuButton
      label={t('chats.row.options', { name })}
      title={name}
      variant="plain"
      actions={[
        status === 'active' && {
          label: t('chats.members.makeManager'),
          icon: 'key-outline',
          onPress: confirmTransfer,
        },
        {
          label: t('chats.members.remove'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}

export function RoomMemberRow({ room, member }: RoomMemberRowProps): ReactNode {
  const { t } = useTranslation();
  const currentMemberId = useCurrentMember().id;
  const canManage = room.managerId === currentMemberId && member.id !== currentMemberId;
  return (
    <ListRow
      isTruncated
      title={getDisplayName(member)}
      subtitle={member.title}
      leading={<MemberAvatar memberId={member.id} size={38} hasPresence />}
      trailing={
        member.id === room.managerId && <StatusChip label={t('chats.members.manager')} tone="accent" />
      }
      actions={canManage && <ManageMemberButton room={room} member={member} />}
      onPress={() => router.push(`/members/${member.id}`)}
    />
  );
}
