import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Message } from '@/contract/messages';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { spacing, useTheme } from '@/theme';
import { MessageContent } from './MessageContent';
import { MessageFooter } from './MessageFooter';
import { MessageGestures } from './MessageGestures';
import { MessageMeta } from './MessageMeta';
import { MessageToolbar, ToolbarSlot } from './MessageToolbar';
import { rowStyles } from './row-styles';
import { SenderAvatar, SenderName } from './Sender';

interface MessageRowProps {
  message: Message;
  /** The first of a sender's consecutive messages shows their avatar and name. */
  startsGroup: boolean;
  isHighlighted?: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  startsGroup,
  isHighlighted = false,
}: MessageRowProps): ReactNode {
  const { colors } = useTheme();
  const isOwn = message.senderId === useCurrentMember().id;
  const [isHovered, setIsHovered] = useState(false);

  return (
    <View
      role="article"
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[
        rowStyles.row,
        startsGroup && rowStyles.groupStart,
        isHighlighted && {
          backgroundColor: colors.selection,
          paddingVertical: spacing.md,
          marginTop: spacing.xs,
        },
      ]}
    >
      {!isOwn && <View style={rowStyles.avatar}>{startsGroup && <SenderAvatar message={message} />}</View>}
      <View style={rowStyles.column}>
        {!isOwn && startsGroup && <SenderName message={message} />}
        <View style={[rowStyles.line, isOwn && rowStyles.ownLine]}>
          <MessageGestures message={message} style={[rowStyles.content, isOwn && rowStyles.alignEnd]}>
            <MessageContent message={message} isOwn={isOwn} />
          </MessageGestures>
          <MessageMeta message={message} isOwn={isOwn} />
          <ToolbarSlot>
            {!message.deletedAt && <MessageToolbar message={message} isOwn={isOwn} isHovered={isHovered} />}
          </ToolbarSlot>
        </View>
        <MessageFooter message={message} isOwn={isOwn} />
      </View>
    </View>
  );
});
