import type { AppServices } from '@/lib/app-services';
import { createSocketIoClient } from '@/services/socket';

/** The real services. The dev entry and the tests start from these and replace some. */
export const productionServices: AppServices = {
  serviceWorkerUrl: '/app/service-worker.js',
  createSocket: createSocketIoClient,
  loadCallMedia: async () => (await import('@/services/calls/webrtc')).webRtcMedia,
};
