import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const AVATAR_SIZE = 34;

/** Shared by stored and pending messages, so a row keeps its size when it is acknowledged. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 2 },
  groupStart: { paddingTop: spacing.md },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  content: { flexShrink: 1, maxWidth: 640, alignItems: 'flex-start', gap: spacing.xs },
  alignEnd: { alignItems: 'flex-end' },
  metaText: { fontSize: 11, lineHeight: 14 },
});
