import { IMAGE_CACHE_NAME } from './image-cache-name';

// Browsers offer the Cache API only over HTTPS and on localhost.

export async function createImageCache(): Promise<void> {
  if (window.isSecureContext) await caches.open(IMAGE_CACHE_NAME);
}

export async function deleteImageCache(): Promise<void> {
  if (window.isSecureContext) await caches.delete(IMAGE_CACHE_NAME);
}
