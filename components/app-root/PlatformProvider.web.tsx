import type { ReactNode } from 'react';
import { Background } from '@/components/layout';
import { useAppServices } from '@/lib/app-services';
import { useTheme } from '@/theme';
import { UpdateBanner } from './UpdateBanner.web';

/** Offers updates, and themes the browser's title bar and the page behind the screens. */
export function PlatformProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { serviceWorkerUrl } = useAppServices();
  return (
    <Background>
      <meta name="theme-color" content={colors.backgroundTop} />
      {/* Browsers offer service workers only over HTTPS and on localhost. */}
      {'serviceWorker' in navigator && <UpdateBanner scriptUrl={serviceWorkerUrl} />}
      {children}
    </Background>
  );
}
