import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

// Only the app's own files are precached. Members' data stays in storage that sign-out erases.
precacheAndRoute(self.__WB_MANIFEST);

// The same answers as the server's: every screen is `index.html`, and `/` leads to the app.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('index.html'), { allowlist: [/^\/app(?:[/?]|$)/] }),
);
registerRoute(new NavigationRoute(async () => Response.redirect('/app'), { allowlist: [/^\/$/] }));

clientsClaim();

// A new version waits until the member accepts the reload.
self.addEventListener('message', (event) => {
  if (event.data?.type === 'SKIP_WAITING') void self.skipWaiting();
});
