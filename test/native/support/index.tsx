import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit';
import { act, cleanup, renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { session } from '@/api/session';
import { prepareApp } from '@/components/app-root/prepare-app';
import { RootProviders } from '@/components/app-root/RootProviders';
import { SignedInProviders } from '@/components/app-root/SignedInProviders';
import { authEndpoints } from '@/contract/auth';
import type { Member } from '@/contract/members';
import { CallsProvider } from '@/features/calls';
import type { AppServices } from '@/lib/app-services';
import { applyPreferredLanguage } from '@/lib/i18n/language-preference';
import { queryClient } from '@/lib/query';
import { createFakeSocket } from '../../fakes/fake-socket';
import { stubEndpoint } from './fake-api';
import { createGrant, createMember, SERVER_URL } from './fixtures';

/** `member: null` starts signed out. */
type RenderOptions = { member?: Member | null; services?: Partial<AppServices> };

const prepareAppOnce = once(prepareApp);

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  { member = createMember(), services = {} }: RenderOptions,
) {
  // `renderRouter` switches to fake timers. Doing it first leaves no real timer behind.
  jest.useFakeTimers();
  await prepareAppOnce();
  if (member) {
    stubEndpoint(authEndpoints.refreshSession, () => createGrant(member));
    await session.signIn(SERVER_URL, async () => createGrant(member));
  }
  await applyPreferredLanguage();
  const appServices = { createSocket: createFakeSocket, ...services } as AppServices;
  const result = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => <RootProviders services={appServices}>{children}</RootProviders>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
}

/** Renders the whole app at `path`, with Jest's fake timers. */
export function renderApp(path = '/', options: RenderOptions = {}) {
  return renderRoutes('app', path, options);
}

/** Renders one screen or component inside the signed-in providers, with Jest's fake timers. */
export function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const IndexRoute = () => (
    <SignedInProviders>
      <CallsProvider>{element}</CallsProvider>
    </SignedInProviders>
  );
  return renderRoutes({ index: IndexRoute }, '/', options);
}

afterEach(async () => {
  cleanup();
  await AsyncStorage.clear();
  await session.restoreSession();
  queryClient.clear();
});

export { stubEndpoint };
export * from './fixtures';
