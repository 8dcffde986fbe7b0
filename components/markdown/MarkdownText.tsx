import { Link } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import type { TextStyle } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import {
  FONT_FAMILY,
  MONOSPACE_FONT_FAMILY,
  radii,
  spacing,
  type ThemeColors,
  typography,
  useTheme,
} from '@/theme';
import { markdownParser } from './markdown-parser';

export interface MarkdownTextProps {
  children: string;
}

const RENDER_RULES: RenderRules = {
  link: (node, children, _parents, styles) => (
    <Link
      key={node.key}
      href={node.attributes.href}
      target="_blank"
      rel="noopener noreferrer"
      style={styles.link}
    >
      {children}
    </Link>
  ),
};

function createStyles(colors: ThemeColors): Record<string, TextStyle> {
  const block = { marginTop: spacing.xs, marginBottom: spacing.xs };
  const minorHeading = { ...typography.label, marginTop: spacing.sm };
  const code = {
    ...typography.small,
    fontFamily: MONOSPACE_FONT_FAMILY,
    backgroundColor: colors.hover,
    borderWidth: 0,
  };
  const codeBlock = { ...code, ...block, borderRadius: radii.sm };
  return {
    body: { ...typography.body, fontFamily: FONT_FAMILY, color: colors.text },
    paragraph: block,
    textgroup: { flexShrink: 1, maxWidth: '100%' },
    heading1: { ...typography.heading, marginTop: spacing.sm },
    heading2: { ...minorHeading, fontSize: 16 },
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    link: { color: colors.accentText },
    hr: { backgroundColor: colors.divider, marginVertical: spacing.sm },
    blockquote: {
      ...block,
      marginLeft: 0,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderColor: colors.accent,
      backgroundColor: 'transparent',
    },
    code_inline: { ...code, padding: 2 },
    code_block: codeBlock,
    fence: codeBlock,
    table: { ...block, borderWidth: 0 },
    th: typography.label,
    tr: { borderColor: colors.divider },
  };
}

export function MarkdownText({ children }: MarkdownTextProps): ReactNode {
  const { colors } = useTheme();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES} style={styles}>
      {children}
    </Markdown>
  );
}
