import { use, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, measureAnchor } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { HAS_MOUSE } from '@/lib/pointer';
import { IsWideTimelineContext, useConversationActions } from '../conversation-context';
import { useReadOnlyReason } from '../read-only';

const BUTTON_SIZE = 30;
const BUTTON_PROPS = { variant: 'plain', size: BUTTON_SIZE } as const;

/** A thread or a narrow pane has space only for the menu button. */
function useHasShortcuts(): boolean {
  const { openThread } = useConversationActions();
  return use(IsWideTimelineContext) && openThread !== undefined;
}

/** Reserves the toolbar's width, so that hovering never wraps a bubble. A touch screen has no toolbar. */
export function ToolbarSlot({ children }: { children?: ReactNode }): ReactNode {
  const buttonCount = useHasShortcuts() ? 3 : 1;
  if (!HAS_MOUSE) return null;
  return <View style={[styles.slot, { width: buttonCount * BUTTON_SIZE }]}>{children}</View>;
}

function ShortcutButtons({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { openOverlay, openThread } = useConversationActions();
  const readOnlyReason = useReadOnlyReason(message.roomId);
  if (readOnlyReason) return null;
  return (
    <>
      <IconButton
        {...BUTTON_PROPS}
        icon="happy-outline"
        label={t('conversation.addReaction')}
        onPress={() => openOverlay({ type: 'emojiPicker', messageId: message.id })}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon="chatbubble-outline"
        label={t('conversation.replyInThread')}
        onPress={() => openThread?.(message.id)}
      />
    </>
  );
}

interface MessageToolbarProps {
  message: Message;
  isOwn: boolean;
  isHovered: boolean;
}

export function MessageToolbar({ message, isOwn, isHovered }: MessageToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useConversationActions();
  const hasShortcuts = useHasShortcuts();
  const menuButtonRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function openMenu(): void {
    measureAnchor(menuButtonRef, (anchor) => openOverlay({ type: 'menu', messageId: message.id, anchor }));
  }

  return (
    <View style={[isOwn ? styles.ownToolbar : styles.toolbar, !isHovered && !isFocused && styles.hidden]}>
      <IconButton
        {...BUTTON_PROPS}
        ref={menuButtonRef}
        icon="ellipsis-horizontal"
        label={t('conversation.actions')}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onPress={openMenu}
      />
      {isHovered && hasShortcuts && <ShortcutButtons message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'center' },
  toolbar: { flexDirection: 'row' },
  ownToolbar: { flexDirection: 'row-reverse' },
  // The menu button stays mounted, so that Tab reaches it.
  hidden: { opacity: 0 },
});
