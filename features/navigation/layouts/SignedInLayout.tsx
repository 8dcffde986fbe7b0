import { type Href, Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SignedInProviders } from '@/components/app-root/SignedInProviders';
import { CallsProvider } from '@/features/calls';
import { NotificationsHost } from '@/features/notifications';
import { useSession } from '@/lib/hooks/useSession';
import { AppShortcuts } from '../components/AppShortcuts';
import { DrawerNavigator } from '../components/DrawerNavigator';

function useRequestedPath(): string {
  // The global href starts with the web app's base path, so only its query is used.
  const [, query] = useUnstableGlobalHref().split('?');
  const pathname = usePathname();
  return query ? `${pathname}?${query}` : pathname;
}

function SignInRedirect({ shouldReturn }: { shouldReturn: boolean }): ReactNode {
  const next = useRequestedPath();
  // The current address changes as the redirect proceeds.
  const [href] = useState<Href>({
    pathname: '/sign-in',
    params: shouldReturn && next !== '/' ? { next } : {},
  });
  return <Redirect href={href} />;
}

export function SignedInLayout(): ReactNode {
  const memberId = useSession((state) => state.member?.id);
  const historyId = useSession((state) => state.historyId);
  const hasExpired = useSession((state) => state.endReason === 'expired');
  const [memberIdAtMount] = useState(memberId);

  if (!memberIdAtMount) return <SignInRedirect shouldReturn />;
  // A workspace switch also leaves through the sign-in route, which discards the old member's screens.
  if (memberId !== memberIdAtMount) return <SignInRedirect shouldReturn={hasExpired} />;
  // After a server restore, the `key` discards every screen that still shows the previous history.
  return (
    <SignedInProviders key={historyId}>
      <CallsProvider>
        <DrawerNavigator />
      </CallsProvider>
      <NotificationsHost />
      <AppShortcuts />
    </SignedInProviders>
  );
}
