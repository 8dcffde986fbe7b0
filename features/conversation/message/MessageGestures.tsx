import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TapArea } from '@/components/gestures';
import { containsLink } from '@/components/message-text/parse-body';
import type { Anchor } from '@/components/ui';
import { ContextMenuArea } from '@/components/ui/ContextMenuArea';
import type { Message } from '@/contract/messages';
import { HAS_MOUSE } from '@/lib/pointer';
import { useConversationActions } from '../conversation-context';

/** A single tap waits this long before it opens the menu. A click has no action of its own. */
const DOUBLE_TAP_MAX_DELAY_MS = HAS_MOUSE ? 500 : 280;

interface MessageGesturesProps {
  message: Message;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A double tap makes a to-do. A long press, a right-click or a single tap on plain text opens the menu. */
export function MessageGestures({ message, style, children }: MessageGesturesProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useConversationActions();
  const { id: messageId, kind, body } = message;
  const isPlainText = useMemo(() => kind !== 'file' && !containsLink(body), [kind, body]);

  function openTodoSheet(): void {
    openOverlay({ type: 'todo', messageId });
  }

  function openMenu(anchor?: Anchor): void {
    openOverlay({ type: 'menu', messageId, anchor });
  }

  if (message.deletedAt) return <View style={style}>{children}</View>;
  return (
    <ContextMenuArea onOpen={openMenu}>
      <TapArea
        isTextSelectable={HAS_MOUSE}
        doubleTapMaxDelayMs={DOUBLE_TAP_MAX_DELAY_MS}
        onTap={!HAS_MOUSE && isPlainText ? openMenu : undefined}
        // The first tap on a file already opens it.
        onDoubleTap={kind === 'file' ? undefined : openTodoSheet}
        onLongPress={HAS_MOUSE ? undefined : openMenu}
        accessible={isPlainText}
        accessibilityActions={[{ name: 'activate', label: t('conversation.actions') }]}
        onAccessibilityAction={() => openMenu()}
        style={style}
      >
        {children}
      </TapArea>
    </ContextMenuArea>
  );
}
