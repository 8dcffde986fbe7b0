import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type AppServices, AppServicesContext } from '@/lib/app-services';
import { queryClient } from '@/lib/query';
import { ThemeProvider } from '@/theme';
import { PlatformProvider } from './PlatformProvider';

export interface RootProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** The providers above the router. Those that need a member are in `SignedInProviders`. */
export function RootProviders({ services, children }: RootProvidersProps): ReactNode {
  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <AppServicesContext value={services}>
          <PlatformProvider>{children}</PlatformProvider>
        </AppServicesContext>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
