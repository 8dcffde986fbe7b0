import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type MenuAction, MenuButton } from '@/components/ui';
import { useOpenDirectChat } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/useSession';

const LINKS = [
  { labelKey: 'chats.create.direct', icon: 'chatbubble-outline', path: '/chats/new-direct' },
  { labelKey: 'chats.create.group', icon: 'people-outline', path: '/chats/new-group' },
  { labelKey: 'chats.create.channel', icon: 'hash', path: '/chats/new-channel' },
  { labelKey: 'chats.browse.title', icon: 'compass-outline', path: '/chats/browse' },
] as const;

export function NewChatButton(): ReactNode {
  const { t } = useTranslation();
  const memberId = useCurrentMember().id;
  const { openDirectChat } = useOpenDirectChat();
  const actions: MenuAction[] = [
    ...LINKS.map(({ labelKey, icon, path }) => ({
      label: t(labelKey),
      icon,
      onPress: () => router.navigate(path),
    })),
    { label: t('rooms.notesToSelf'), icon: 'bookmark-outline', onPress: () => openDirectChat(memberId) },
  ];
  return <MenuButton icon="add" label={t('chats.create.menu')} actions={actions} />;
}
