import { router } from 'expo-router';
import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Anchor, IconButton, measureAnchor, Touchable, useIsDesktop } from '@/components/ui';
import { ContextMenuArea } from '@/components/ui/ContextMenuArea';
import { getRoomPath } from '@/lib/chat';
import { useRoom, useRoomTitle } from '@/lib/hooks/chat';
import { radii, spacing, useTheme } from '@/theme';
import { RoomRowContent } from './RoomRowContent';
import { RoomRowMenu } from './RoomRowMenu';

export const ROOM_ROW_HEIGHT = 68;
const MENU_BUTTON_SIZE = 32;

interface RoomRowProps {
  roomId: string;
  height?: number;
  isSelected: boolean;
}

export const RoomRow = memo(function RoomRow({
  roomId,
  height = ROOM_ROW_HEIGHT,
  isSelected,
}: RoomRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesktop = useIsDesktop();
  const room = useRoom(roomId);
  const title = useRoomTitle(roomId);
  const menuButtonRef = useRef<View>(null);
  const [menu, setMenu] = useState<{ anchor?: Anchor } | null>(null);
  const [isHovered, setIsHovered] = useState(false);
  const [isButtonFocused, setIsButtonFocused] = useState(false);
  const isButtonVisible = isDesktop && (isHovered || isButtonFocused);

  function openRoom(): void {
    if (!isSelected) router.push(getRoomPath(roomId));
  }

  function openMenuAtButton(): void {
    measureAnchor(menuButtonRef, (anchor) => setMenu({ anchor }));
  }

  if (!room) return null;
  return (
    <View
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={styles.container}
    >
      <ContextMenuArea onOpen={(anchor) => setMenu({ anchor })}>
        <Touchable
          {...(isSelected && { 'aria-current': true })}
          onPress={openRoom}
          onLongPress={() => setMenu({})}
          style={[
            styles.row,
            { height },
            isButtonVisible && styles.rowWithButton,
            isSelected && { backgroundColor: colors.selection },
          ]}
        >
          <RoomRowContent room={room} title={title} />
        </Touchable>
      </ContextMenuArea>
      {isDesktop && (
        <IconButton
          ref={menuButtonRef}
          icon="ellipsis-horizontal"
          label={t('chats.row.options', { name: title })}
          aria-expanded={menu !== null}
          size={MENU_BUTTON_SIZE}
          variant="plain"
          onPress={openMenuAtButton}
          onFocus={() => setIsButtonFocused(true)}
          onBlur={() => setIsButtonFocused(false)}
          style={[styles.menuButton, !isButtonVisible && styles.hidden]}
        />
      )}
      {menu && (
        <RoomRowMenu roomId={roomId} title={title} anchor={menu.anchor} onClose={() => setMenu(null)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.bubble,
    outlineOffset: -2,
  },
  rowWithButton: { paddingRight: MENU_BUTTON_SIZE + spacing.sm },
  menuButton: { position: 'absolute', right: spacing.xs },
  hidden: { opacity: 0 },
});
