import dayjs from 'dayjs';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { formatListTimestamp } from '@/lib/i18n';
import { spacing } from '@/theme';

const DATE_CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The time at the end of a row's first line. It becomes "Yesterday" when the app stays open past midnight. */
export function ListTimestamp({ instant }: { instant: string }): ReactNode {
  useTranslation();
  useSyncExternalStore(subscribeToClock, () => dayjs().date());
  return (
    <Text variant="caption" color="mutedText" style={styles.timestamp}>
      {formatListTimestamp(instant)}
    </Text>
  );
}

const styles = StyleSheet.create({
  timestamp: { marginLeft: 'auto', paddingLeft: spacing.sm, flexShrink: 0 },
});
