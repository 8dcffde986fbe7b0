import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui';
import { useDisplayName } from '@/lib/hooks/query/members';
import { radii, spacing } from '@/theme';
import { MemberAvatar } from './MemberAvatar';

/** An avatar that opens the member's profile. */
export function MemberAvatarLink({ memberId, size }: { memberId: string; size: number }): ReactNode {
  const name = useDisplayName(memberId);
  return (
    <Touchable
      role="link"
      aria-label={name}
      hitSlop={spacing.sm}
      onPress={() => router.push(`/members/${memberId}`)}
      style={styles.link}
    >
      <MemberAvatar memberId={memberId} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { borderRadius: radii.pill } });
