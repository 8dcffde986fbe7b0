import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Anchor } from '@/components/ui';
import { ContextMenuArea } from '@/components/ui/ContextMenuArea';
import type { Message } from '@/contract/messages';
import { useConversationActions } from '../conversation-context';
import { HAS_MOUSE } from '../pointer';
import { containsLink } from '../text/parse-body';

const LONG_PRESS_MS = 400;
/** A single tap waits this long before it opens the menu. A click has no action of its own. */
const DOUBLE_TAP_MAX_DELAY_MS = HAS_MOUSE ? 500 : 280;
const MAX_TAP_DISTANCE = 32;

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

  const gesture = useMemo(() => {
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .enabled(!HAS_MOUSE)
      .minDuration(LONG_PRESS_MS)
      .onStart(() => openOverlay({ type: 'menu', messageId }));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .enabled(!HAS_MOUSE && isPlainText)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => openOverlay({ type: 'menu', messageId }));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      // The first tap on a file already opens it.
      .enabled(kind !== 'file')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => openOverlay({ type: 'todo', messageId }));
    return Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap));
  }, [messageId, kind, isPlainText, openOverlay]);

  function openMenu(anchor?: Anchor): void {
    openOverlay({ type: 'menu', messageId, anchor });
  }

  if (message.deletedAt) return <View style={style}>{children}</View>;
  return (
    <ContextMenuArea onOpen={openMenu}>
      <GestureDetector
        gesture={gesture}
        userSelect={HAS_MOUSE ? 'text' : 'none'}
        touchAction="pan-y"
        enableContextMenu
      >
        <View
          collapsable={false}
          accessible={isPlainText}
          accessibilityActions={[{ name: 'activate', label: t('conversation.actions') }]}
          onAccessibilityAction={() => openMenu()}
          style={style}
        >
          {children}
        </View>
      </GestureDetector>
    </ContextMenuArea>
  );
}
