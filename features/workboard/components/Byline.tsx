import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatarLink } from '@/components/members/MemberAvatarLink';
import { Text } from '@/components/ui';
import { useDisplayName } from '@/lib/hooks/query/members';
import { formatRelativeDay, formatTime } from '@/lib/i18n';
import { spacing } from '@/theme';

export interface BylineProps {
  authorId: string;
  createdAt: string;
  /** Follows the time. */
  note?: string;
  children?: ReactNode;
}

export function Byline({ authorId, createdAt, note, children }: BylineProps): ReactNode {
  const authorName = useDisplayName(authorId);
  const time = `${formatRelativeDay(createdAt)} ${formatTime(createdAt)}`;
  return (
    <View style={styles.row}>
      <MemberAvatarLink memberId={authorId} size={36} />
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {authorName}
        </Text>
        <Text variant="caption" color="mutedText">
          {note ? `${time} · ${note}` : time}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
