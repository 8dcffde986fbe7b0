import { spacing } from '@/theme';

/** Deeper levels share one indent, so that names still fit on a narrow screen. */
const MAX_INDENTED_DEPTH = 5;

export function getRowIndent(depth: number): number {
  return Math.min(depth, MAX_INDENTED_DEPTH) * spacing.md;
}
