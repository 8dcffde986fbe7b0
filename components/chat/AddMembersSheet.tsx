import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPicker } from '@/components/members';
import { Button, Sheet } from '@/components/ui';
import { useAddRoomMembers, useRoomMemberIds } from '@/lib/hooks/chat';
import { xor } from '@/tree-shaken/es-toolkit';

export function AddMembersSheet({ roomId, onClose }: { roomId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const roomMemberIds = useRoomMemberIds(roomId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addition = useAddRoomMembers(roomId);

  const footer = (
    <Button
      label={t('common.add')}
      disabled={selectedIds.length === 0}
      isLoading={addition.isPending}
      onPress={() => addition.mutate(selectedIds, { onSuccess: onClose })}
    />
  );
  return (
    <Sheet
      title={t('chats.members.add')}
      layout="list"
      hasUnsavedChanges={selectedIds.length > 0}
      footer={footer}
      onClose={onClose}
    >
      <MemberPicker
        selectedIds={selectedIds}
        excludedIds={roomMemberIds}
        onSelect={({ id }) => setSelectedIds(xor(selectedIds, [id]))}
      />
    </Sheet>
  );
}
