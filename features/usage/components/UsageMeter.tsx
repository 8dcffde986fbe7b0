import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Meter, Text } from '@/components/ui';
import { spacing } from '@/theme';

const WARNING_RATIO = 0.9;
const MIN_VISIBLE_RATIO = 0.02;

export function getUsageTone(ratio: number): 'brand' | 'warning' | 'danger' {
  if (ratio >= 1) return 'danger';
  return ratio >= WARNING_RATIO ? 'warning' : 'brand';
}

export interface UsageMeterProps {
  label: string;
  note: string;
  used: number;
  limit: number;
  formatValue: (value: number) => string;
}

export function UsageMeter({ label, note, used, limit, formatValue }: UsageMeterProps): ReactNode {
  const { t } = useTranslation();
  const ratio = used === 0 ? 0 : Math.max(MIN_VISIBLE_RATIO, used / limit);
  return (
    <View style={styles.block}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="small">
          {t('usage.usedOfLimit', { used: formatValue(used), limit: formatValue(limit) })}
        </Text>
      </View>
      <Meter label={label} ratio={ratio} tone={getUsageTone(ratio)} height={10} />
      <Text variant="caption" color="mutedText">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
