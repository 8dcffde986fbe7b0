import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import { useBundle } from '@/components/ui/useBundle';
import type { MarkdownTextProps } from './MarkdownText';

/** Falls back to the unformatted text if the parser cannot be downloaded. */
export function MarkdownText({ children }: MarkdownTextProps): ReactNode {
  const { data: bundle, errorUpdateCount } = useBundle('markdown', () => import('./MarkdownText'));
  if (bundle) return <bundle.MarkdownText>{children}</bundle.MarkdownText>;
  return errorUpdateCount > 0 && <Text>{children}</Text>;
}
