import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import type { Member } from '@/contract/members';
import { useMember } from '@/lib/hooks/query/members';
import { radii, sizes, spacing, useTheme } from '@/theme';
import { MemberAvatar } from './MemberAvatar';

export interface SelectedMembersProps {
  memberIds: readonly string[];
  onDeselect: (member: Member) => void;
}

type MemberChipProps = Pick<SelectedMembersProps, 'onDeselect'> & { memberId: string };

function MemberChip({ memberId, onDeselect }: MemberChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const member = useMember(memberId);
  if (!member) return null;
  return (
    <Touchable
      aria-label={t('rooms.deselectMember', { name: member.name })}
      onPress={() => onDeselect(member)}
      style={[styles.chip, { backgroundColor: colors.selection }]}
    >
      <MemberAvatar memberId={memberId} size={28} />
      <Text variant="small" numberOfLines={1} style={styles.name}>
        {member.name}
      </Text>
      <Icon name="close" size={16} color="mutedText" />
    </Touchable>
  );
}

/** The newest selection comes first, where it is visible without scrolling. */
export function SelectedMembers({ memberIds, onDeselect }: SelectedMembersProps): ReactNode {
  if (memberIds.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={[...memberIds].reverse()}
      keyExtractor={(memberId) => memberId}
      renderItem={({ item }) => <MemberChip memberId={item} onDeselect={onDeselect} />}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
  name: { maxWidth: 140 },
});
