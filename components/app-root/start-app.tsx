import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import type { AppServices } from '@/lib/app-services';
import { registerNotificationHandlers } from '@/services/notifications';
import { prepareApp } from './prepare-app';
import { RootProviders } from './RootProviders';

const routeContext = require.context('../../app', true, /\.tsx$/);

/** Starts the app with the given `services`. */
export function startApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerNotificationHandlers();
  const preparation = prepareApp();

  function AppRoot(): ReactNode {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
      void preparation.finally(() => setIsReady(true));
    }, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    // Mounted earlier, the service worker's downloads would compete with the first screen.
    if (!isReady) return null;
    return (
      <RootProviders services={services}>
        <ExpoRoot context={routeContext} />
      </RootProviders>
    );
  }

  registerRootComponent(AppRoot);
}
