import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import type { AppServices } from '@/lib/app-services';
import { registerNotificationHandlers } from '@/services/notifications';
import { prepareApp } from './prepare-app';
import { RootProviders } from './RootProviders';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/** Starts the app with the screens in `routeContext` and the given `services`. */
export function startApp(routeContext: RouteContext, services: AppServices): void {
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

    return (
      <RootProviders services={services}>{isReady && <ExpoRoot context={routeContext} />}</RootProviders>
    );
  }

  registerRootComponent(AppRoot);
}
