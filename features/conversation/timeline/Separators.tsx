import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatRelativeDay } from '@/lib/i18n';
import { radii, spacing, useTheme } from '@/theme';

export function PillSeparator({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.pill, { borderColor: colors.divider }]}>
        <Text variant="caption" color="mutedText">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function DaySeparator({ date }: { date: string }): ReactNode {
  // Subscribes to the language and the clock, which `formatRelativeDay` reads.
  useTranslation();
  useNow();
  return <PillSeparator label={formatRelativeDay(date)} />;
}

export function UnreadSeparator(): ReactNode {
  const { t } = useTranslation();
  const lineStyle = [styles.line, { backgroundColor: useTheme().colors.accent }];
  return (
    <View style={styles.row}>
      <View style={lineStyle} />
      <Text variant="caption" color="accentText">
        {t('conversation.newMessages')}
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingTop: spacing.lg,
    paddingBottom: 2,
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 3, borderWidth: 1, borderRadius: radii.pill },
  line: { flex: 1, height: 1, opacity: 0.6 },
});
