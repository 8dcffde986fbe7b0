import type { WorkboxPlugin } from 'workbox-core';
import { registerRoute } from 'workbox-routing';
import { NetworkFirst } from 'workbox-strategies';
import { IMAGE_CACHE_NAME } from '@/services/files/image-cache-name';

const MAX_IMAGE_COUNT = 500;
/** Admits every emoticon. For a larger original, the viewer falls back to the preview. */
const MAX_IMAGE_BYTES = 2 * 1024 ** 2;
const NETWORK_TIMEOUT_SECONDS = 3;

/** Workbox's `ExpirationPlugin` is not used, because its list of URLs in IndexedDB would outlive a sign-out. */
const cacheLimits: WorkboxPlugin = {
  async cacheWillUpdate({ response }) {
    // A preview has no `Content-Length`, and is always small.
    const sizeBytes = Number(response.headers.get('Content-Length'));
    if (response.status !== 200 || sizeBytes > MAX_IMAGE_BYTES) return null;
    // The cache exists only during a session, and a late response must not create it again.
    return (await caches.has(IMAGE_CACHE_NAME)) ? response : null;
  },
  async cacheDidUpdate() {
    const cache = await caches.open(IMAGE_CACHE_NAME);
    // Keys are in the order of their last write, and each online use is a write.
    const excessRequests = (await cache.keys()).slice(0, -MAX_IMAGE_COUNT);
    await Promise.all(excessRequests.map((request) => cache.delete(request)));
  },
};

// Network first, so that the server still checks access at each read.
registerRoute(
  ({ request, url, sameOrigin }) =>
    sameOrigin && request.destination === 'image' && url.pathname.startsWith('/files/'),
  new NetworkFirst({
    cacheName: IMAGE_CACHE_NAME,
    networkTimeoutSeconds: NETWORK_TIMEOUT_SECONDS,
    plugins: [cacheLimits],
  }),
);
