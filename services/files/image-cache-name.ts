/** The Cache API cache that the service worker fills and that the page creates and deletes. */
export const IMAGE_CACHE_NAME = 'madang-images';
