import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, StatusChip } from '@/components/ui';
import type { Room } from '@/contract/rooms';
import { getRoomPath } from '@/lib/chat';
import { useJoinChannel, useRoom } from '@/lib/hooks/chat';

export function ChannelRow({ channel }: { channel: Room }): ReactNode {
  const { t } = useTranslation();
  const joinedRoom = useRoom(channel.id);
  const joining = useJoinChannel();
  const { id, name, topic, memberCount } = joinedRoom ?? channel;
  const subtitle = [t('rooms.memberCount', { count: memberCount }), topic].filter(Boolean).join(' · ');
  const rowProps = { icon: 'hash', title: name ?? '', subtitle } as const;

  function openChannel(): void {
    router.push(getRoomPath(id));
  }

  if (joinedRoom) {
    const chip = <StatusChip label={t('chats.browse.joined')} tone="success" />;
    return <ListRow {...rowProps} trailing={chip} onPress={openChannel} />;
  }
  return (
    <ListRow
      {...rowProps}
      actions={
        <Button
          label={t('chats.browse.join')}
          aria-label={t('chats.browse.joinChannel', { name })}
          variant="secondary"
          isLoading={joining.isPending}
          onPress={() => joining.mutate(id, { onSuccess: openChannel })}
        />
      }
    />
  );
}
