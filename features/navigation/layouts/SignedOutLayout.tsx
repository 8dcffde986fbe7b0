import { Redirect, Slot, useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { OverlayProvider } from '@/components/ui';
import { useSession } from '@/lib/hooks/useSession';
import { HOME_PATH } from '../destinations';

/** Anyone can write a sign-in link, so `next` must be a path in this app and not `//host` or a URL. */
const APP_PATH_PATTERN = /^\/[a-z]/;

function ReturnRedirect(): ReactNode {
  const { next } = useGlobalSearchParams();
  // The search parameters change as the redirect proceeds.
  const [path] = useState(typeof next === 'string' && APP_PATH_PATTERN.test(next) ? next : HOME_PATH);
  return <Redirect href={path} />;
}

export function SignedOutLayout(): ReactNode {
  const isSignedIn = useSession((state) => state.member !== null);
  if (isSignedIn) return <ReturnRedirect />;
  return (
    <OverlayProvider>
      <Slot />
    </OverlayProvider>
  );
}
