import { lazy, type ReactNode, Suspense } from 'react';
import { Screen } from '@/components/layout';

// Every signed-in page imports this feature, so the screen has a bundle of its own.
const LoadedCallScreen = lazy(async () => ({ default: (await import('./CallScreen')).CallScreen }));

export function CallScreen(): ReactNode {
  return (
    <Suspense fallback={<Screen />}>
      <LoadedCallScreen />
    </Suspense>
  );
}
