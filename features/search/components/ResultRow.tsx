import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import type { Highlight } from '@/contract/search';
import { formatListTimestamp } from '@/lib/i18n';
import { radii, spacing } from '@/theme';
import { HighlightedText } from './HighlightedText';

export const RESULT_ICON_SIZE = 40;

export interface ResultRowProps {
  leading: ReactNode;
  heading: Highlight;
  details?: string;
  snippet?: Highlight;
  createdAt?: string;
  onPress: () => void;
}

export function ResultRow({
  leading,
  heading,
  details,
  snippet,
  createdAt,
  onPress,
}: ResultRowProps): ReactNode {
  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.headingLine}>
          <HighlightedText highlight={heading} variant="label" numberOfLines={1} style={styles.heading} />
          {createdAt && (
            <Text variant="caption" color="mutedText">
              {formatListTimestamp(createdAt)}
            </Text>
          )}
        </View>
        {Boolean(details) && (
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {details}
          </Text>
        )}
        {snippet && snippet.text !== '' && (
          <HighlightedText highlight={snippet} variant="small" numberOfLines={3} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.bubble,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2, minHeight: RESULT_ICON_SIZE },
  headingLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1 },
});
