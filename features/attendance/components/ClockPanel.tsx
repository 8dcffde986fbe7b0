import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClockButton } from '@/components/attendance/ClockButton';
import { TodayHeading } from '@/components/attendance/TodayHeading';
import { TodayHours } from '@/components/attendance/TodayHours';
import { Panel, Text } from '@/components/ui';
import type { AttendanceToday } from '@/contract/attendance';
import { spacing } from '@/theme';

export function ClockPanel({ today }: { today: AttendanceToday }): ReactNode {
  const { t } = useTranslation();
  const { currentShift, isManagedByApi } = today;
  return (
    <Panel role="region" aria-label={t('common.today')} style={styles.panel}>
      <TodayHeading today={today} />
      <TodayHours today={today} />
      {isManagedByApi ? (
        <Text variant="small" color="mutedText">
          {t('attendance.managedByApi')}
        </Text>
      ) : (
        <View style={styles.buttons}>
          {currentShift && (
            <ClockButton
              action={currentShift.isAway ? 'back' : 'away'}
              variant="secondary"
              style={styles.button}
            />
          )}
          <ClockButton action={currentShift ? 'out' : 'in'} style={styles.button} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
