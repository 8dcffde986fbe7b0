import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

/**
 * - `form`: padded, spaced and scrollable; as tall as its content.
 * - `rows`: the same for list rows, which have their own padding.
 * - `list`: a fixed height that does not scroll, for content with its own virtualised list.
 */
export type SheetLayout = 'form' | 'rows' | 'list';

export interface SheetFrameProps {
  title: string;
  layout: SheetLayout;
  footer: ReactNode;
  onRequestClose: () => void;
  children: ReactNode;
}

export const sheetStyles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  rows: { paddingHorizontal: spacing.md, paddingTop: 2, paddingBottom: spacing.md },
  list: { flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
