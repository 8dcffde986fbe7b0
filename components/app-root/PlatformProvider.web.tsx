import type { ReactNode } from 'react';
import { Background } from '@/components/layout';
import { useTheme } from '@/theme';

/** Themes the browser's title bar, and the page while a route's bundle loads. */
export function PlatformProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Background>
      <meta name="theme-color" content={colors.backgroundTop} />
      {children}
    </Background>
  );
}
