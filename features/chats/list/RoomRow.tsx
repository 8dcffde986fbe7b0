import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Anchor, ActionMenu, MenuButton, Touchable, useIsDesktop } from '@/components/ui';
import { ContextMenuArea } from '@/components/ui/ContextMenuArea';
import { getRoomPath } from '@/lib/chat';
import { useRoomSummary, useRoomTitle } from '@/lib/hooks/chat';
import type { RoomSummary } from '@/services/sync';
import { radii, spacing, useTheme } from '@/theme';
import { RoomRowContent } from './RoomRowContent';
import { useRoomRowActions } from './useRoomRowActions';

export const ROOM_ROW_HEIGHT = 68;
const MENU_BUTTON_SIZE = 32;

function LoadedRoomRow({ summary, isSelected }: { summary: RoomSummary; isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesktop = useIsDesktop();
  const title = useRoomTitle(summary.room.id);
  const actions = useRoomRowActions(summary);
  const [menu, setMenu] = useState<{ anchor?: Anchor } | null>(null);
  const [isHovered, setIsHovered] = useState(false);
  const [isButtonFocused, setIsButtonFocused] = useState(false);
  const isButtonVisible = isDesktop && (isHovered || isButtonFocused);

  function openRoom(): void {
    if (!isSelected) router.push(getRoomPath(summary.room.id));
  }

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
            isButtonVisible && styles.rowWithButton,
            isSelected && { backgroundColor: colors.selection },
          ]}
        >
          <RoomRowContent summary={summary} title={title} />
        </Touchable>
      </ContextMenuArea>
      {isDesktop && (
        <MenuButton
          label={t('chats.row.options', { name: title })}
          title={title}
          actions={actions}
          size={MENU_BUTTON_SIZE}
          variant="plain"
          onFocus={() => setIsButtonFocused(true)}
          onBlur={() => setIsButtonFocused(false)}
          style={[styles.menuButton, !isButtonVisible && styles.hidden]}
        />
      )}
      {menu && (
        <ActionMenu title={title} actions={actions} anchor={menu.anchor} onClose={() => setMenu(null)} />
      )}
    </View>
  );
}

export const RoomRow = memo(function RoomRow({
  roomId,
  isSelected,
}: {
  roomId: string;
  isSelected: boolean;
}) {
  const summary = useRoomSummary(roomId);
  return summary && <LoadedRoomRow summary={summary} isSelected={isSelected} />;
});

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROOM_ROW_HEIGHT,
    padding: 10,
    borderRadius: radii.bubble,
    outlineOffset: -2,
  },
  rowWithButton: { paddingRight: MENU_BUTTON_SIZE + spacing.sm },
  menuButton: { position: 'absolute', right: spacing.xs },
  hidden: { opacity: 0 },
});
