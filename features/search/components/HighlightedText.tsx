import { Fragment, type ReactNode } from 'react';
import { Text, type TextProps } from '@/components/ui';
import type { Highlight } from '@/contract/search';
import { useTheme } from '@/theme';

export interface HighlightedTextProps extends TextProps {
  highlight: Highlight;
}

export function HighlightedText({ highlight: { text, ranges }, ...props }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text {...props}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text
            variant={props.variant}
            color="accentText"
            weight="semibold"
            style={{ backgroundColor: colors.selection }}
          >
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
