import { createHmac } from 'node:crypto';
import type { IceConfig } from '@/contract/calls';
import type { ServerContext } from '../../context';

/** Every heartbeat renews the credential, so this does not limit the length of a call. */
const CREDENTIAL_LIFETIME_SECONDS = 60 * 60;

/** Follows the TURN REST API convention, which coturn implements as `use-auth-secret`. */
export function createIceConfig({ config, clock }: ServerContext, memberId: string): IceConfig {
  if (!config.TURN_URLS || !config.TURN_SECRET) return { iceServers: [], iceTransportPolicy: 'all' };
  const expirySeconds = Math.floor(clock.now().getTime() / 1000) + CREDENTIAL_LIFETIME_SECONDS;
  const username = `${expirySeconds}:${memberId}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return {
    iceServers: [{ urls: config.TURN_URLS, username, credential }],
    iceTransportPolicy: config.TURN_RELAY_ONLY ? 'relay' : 'all',
  };
}
