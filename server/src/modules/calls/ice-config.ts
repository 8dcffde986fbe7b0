import { createHmac } from 'node:crypto';
import type { IceConfig } from '@/contract/calls';
import type { ServerContext } from '../../context';

/** Every heartbeat renews the credential, so this does not limit the length of a call. */
const CREDENTIAL_LIFETIME_SECONDS = 60 * 60;

export type TurnCredentials = { username: string; credential: string };

/** Follows the TURN REST API convention, which coturn implements as `use-auth-secret`. */
export function createTurnCredentials(secret: string, userId: string, now: Date): TurnCredentials {
  const expirySeconds = Math.floor(now.getTime() / 1000) + CREDENTIAL_LIFETIME_SECONDS;
  const username = `${expirySeconds}:${userId}`;
  return { username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}

export function createIceConfig({ config, clock }: ServerContext, memberId: string): IceConfig {
  if (!config.TURN_URLS || !config.TURN_SECRET) return { iceServers: [], iceTransportPolicy: 'all' };
  return {
    iceServers: [
      { urls: config.TURN_URLS, ...createTurnCredentials(config.TURN_SECRET, memberId, clock.now()) },
    ],
    iceTransportPolicy: config.TURN_RELAY_ONLY ? 'relay' : 'all',
  };
}
