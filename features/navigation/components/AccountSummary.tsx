import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/members';
import { Text } from '@/components/ui';
import { useWorkspace } from '@/lib/hooks/query/workspace';
import { useCurrentMember } from '@/lib/hooks/useSession';

/** My avatar, name and workspace, as the children of a row. */
export function AccountSummary({ hasLabels = true }: { hasLabels?: boolean }): ReactNode {
  const member = useCurrentMember();
  const { data: workspace } = useWorkspace();
  return (
    <>
      <MemberAvatar memberId={member.id} size={40} hasPresence />
      {hasLabels && (
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={1}>
            {member.name}
          </Text>
          <Text variant="small" color="mutedText" numberOfLines={1}>
            {workspace?.name ?? member.email}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
