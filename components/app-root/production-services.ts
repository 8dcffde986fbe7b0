import type { AppServices } from '@/lib/app-services';
import { createPlatformGateway } from '@/services/push/platform-gateway';
import { createSocketIoClient } from '@/services/socket';

/** The real services. The dev entry and the tests start from these and replace some. */
export const productionServices: AppServices = {
  serviceWorkerUrl: '/app/service-worker.js',
  createSocket: createSocketIoClient,
  createPushGateway: createPlatformGateway,
  loadCallMedia: async () => (await import('@/services/calls/webrtc')).webRtcMedia,
};
