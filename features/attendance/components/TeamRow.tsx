import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttendanceStatusChip } from '@/components/attendance/AttendanceStatusChip';
import { LimitChip } from '@/components/attendance/LimitChip';
import { MemberAvatar } from '@/components/members/MemberAvatar';
import { StatusChip, Text, Touchable } from '@/components/ui';
import type { AttendancePolicy, TeamMemberWeek } from '@/contract/attendance';
import { useDisplayName } from '@/lib/hooks/query/members';
import { formatDuration } from '@/lib/i18n';
import { radii, spacing, useIsWide } from '@/theme';
import { TeamHours } from './TeamHours';

interface TeamRowProps {
  row: TeamMemberWeek;
  policy: AttendancePolicy;
  weekDate: string;
}

export function TeamRow({ row, policy, weekDate }: TeamRowProps): ReactNode {
  const { t } = useTranslation();
  const name = useDisplayName(row.memberId);
  const isWide = useIsWide();
  const statusChip = <AttendanceStatusChip status={row.status} />;
  return (
    <Touchable onPress={() => router.push(`/attendance/${row.memberId}?week=${weekDate}`)} style={styles.row}>
      <MemberAvatar memberId={row.memberId} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="label" numberOfLines={1} style={styles.content}>
            {name}
          </Text>
          {!isWide && statusChip}
        </View>
        <View style={styles.details}>
          {isWide ? (
            statusChip
          ) : (
            <Text variant="small" color="mutedText">
              {formatDuration(row.workedMinutes)}
            </Text>
          )}
          <LimitChip weekMinutes={row.workedMinutes} policy={policy} />
          {row.missingClockOutCount > 0 && (
            <StatusChip label={t('attendance.clockOutMissing')} tone="warning" />
          )}
        </View>
      </View>
      {isWide && <TeamHours row={row} weekDate={weekDate} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
  },
  content: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
