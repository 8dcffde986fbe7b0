import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/members';
import { IconTile, Text, Touchable } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { getDisplayName, useDisplayName, useMember } from '@/lib/hooks/query/members';
import { radii, spacing } from '@/theme';
import { AVATAR_SIZE } from './row-styles';

export function SenderAvatar({ message: { senderId } }: { message: Message }): ReactNode {
  const name = useDisplayName(senderId);
  if (!senderId) return <IconTile icon="extension-puzzle" size={AVATAR_SIZE} />;
  return (
    <Touchable
      role="link"
      aria-label={name}
      hitSlop={spacing.sm}
      onPress={() => router.push(`/members/${senderId}`)}
      style={styles.avatar}
    >
      <MemberAvatar memberId={senderId} size={AVATAR_SIZE} />
    </Touchable>
  );
}

export function SenderName({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const sender = useMember(message.senderId);
  const department = useDepartmentTree().departmentsById.get(sender?.departmentId ?? '');
  // An integration chooses its own label, so it is marked to distinguish it from a member of that name.
  const parts = message.senderLabel
    ? [message.senderLabel, t('conversation.integration')]
    : [getDisplayName(sender), department?.name];
  return (
    <Text variant="caption" color="mutedText" numberOfLines={1}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ avatar: { borderRadius: radii.pill } });
