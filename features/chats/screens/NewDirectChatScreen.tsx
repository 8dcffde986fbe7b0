import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPicker } from '@/components/members';
import { IconTile, ListRow } from '@/components/ui';
import { useOpenDirectChat } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { ChatsSubscreen } from '../components/ChatsSubscreen';
import { replaceWithRoom } from '../replace-with-room';

export function NewDirectChatScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useCurrentMember().id;
  const excludedIds = useMemo(() => [memberId], [memberId]);
  const { openDirectChat } = useOpenDirectChat(replaceWithRoom);
  return (
    <ChatsSubscreen title={t('chats.create.direct')}>
      <MemberPicker
        excludedIds={excludedIds}
        header={
          <ListRow
            title={t('rooms.notesToSelf')}
            leading={<IconTile icon="bookmark" size={40} />}
            onPress={() => openDirectChat(memberId)}
          />
        }
        onSelect={({ id }) => openDirectChat(id)}
      />
    </ChatsSubscreen>
  );
}
