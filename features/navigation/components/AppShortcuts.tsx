import { router, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutsSheet } from '@/components/shortcuts/ShortcutsSheet';
import { showToast } from '@/components/ui';
import { getRoomPath, listRoomIds } from '@/lib/chat';
import { useChatServices } from '@/lib/hooks/chat';
import { useShortcut } from '@/lib/shortcuts';

/** The keyboard shortcuts that work on every screen. */
export function AppShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useChatServices();
  const pathname = usePathname();
  const [isListOpen, setIsListOpen] = useState(false);

  function openAdjacentRoom(step: number): void {
    const roomPaths = listRoomIds(sync.store.getState().rooms, 'all').map(getRoomPath);
    const adjacentPath = roomPaths[roomPaths.findIndex((path) => path === pathname) + step];
    if (adjacentPath) router.navigate(adjacentPath);
  }

  function openNextUnreadRoom(): void {
    const { rooms } = sync.store.getState();
    const roomId = listRoomIds(rooms, 'unread').find(
      (id) => !rooms[id]?.membership.muted && getRoomPath(id) !== pathname,
    );
    if (roomId) router.navigate(getRoomPath(roomId));
    else showToast(t('shortcuts.noUnreadRoom'));
  }

  useShortcut('search', () => router.navigate('/search'));
  useShortcut('previousRoom', () => openAdjacentRoom(-1));
  useShortcut('nextRoom', () => openAdjacentRoom(1));
  useShortcut('nextUnreadRoom', openNextUnreadRoom);
  useShortcut('showShortcuts', () => setIsListOpen(true));

  return isListOpen && <ShortcutsSheet onClose={() => setIsListOpen(false)} />;
}
