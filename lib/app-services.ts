import { type ComponentType, createContext, use } from 'react';
import type { CallMedia } from '@/services/calls/call-media';
import type { CreatePushGateway } from '@/services/push/push-gateway';
import type { SocketClient, SocketSession } from '@/services/socket';

/** What an entry point passes to `startApp`. */
export interface AppServices {
  createSocket: (session: SocketSession) => SocketClient;
  loadCallMedia: () => Promise<CallMedia>;
  /** Absent where the platform has no gateway. */
  createPushGateway?: CreatePushGateway;
  /** The script that the web app registers as its service worker. */
  serviceWorkerUrl: string;
  /** Rendered below the e-mail form on the sign-in screen. */
  SignInFooter?: ComponentType<{ serverUrl: string }>;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider.');
  return services;
}
