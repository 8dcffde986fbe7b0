import { createHash } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect as connectTcp, isIPv6 } from 'node:net';
import { connect as connectTls } from 'node:tls';
import type { TurnCredentials } from '../modules/calls/ice-config';
import {
  type Attribute,
  ATTRIBUTE_TYPES,
  decodeResponse,
  encodeRequest,
  REQUEST_TYPES,
  type StunResponse,
} from './stun-messages';

const UDP_PROTOCOL_NUMBER = 17;
const UDP_RELAY: Attribute = [
  ATTRIBUTE_TYPES.requestedTransport,
  Buffer.from([UDP_PROTOCOL_NUMBER, 0, 0, 0]),
];

type StunConnection = { sendRequest: (request: Buffer) => Promise<StunResponse>; close: () => void };

async function openDatagramConnection(host: string, port: number): Promise<StunConnection> {
  const socket = createSocket(isIPv6(host) ? 'udp6' : 'udp4');
  socket.connect(port, host);
  await once(socket, 'connect');
  return {
    async sendRequest(request) {
      socket.send(request);
      const [response] = await once(socket, 'message');
      return decodeResponse(response);
    },
    close: () => socket.close(),
  };
}

async function openConnection(url: string): Promise<StunConnection> {
  // A TURN URL has no slashes after its scheme, which `URL` needs in order to parse the host.
  const { protocol, hostname, port: portText, searchParams } = new URL(url.replace(':', '://'));
  const isTls = protocol === 'turns:';
  const host = hostname.replace(/^\[|\]$/g, '');
  const port = Number(portText || (isTls ? 5349 : 3478));
  if (!isTls && searchParams.get('transport') !== 'tcp') return openDatagramConnection(host, port);
  const socket = isTls ? connectTls(port, host) : connectTcp(port, host);
  return {
    async sendRequest(request) {
      socket.write(request);
      const [response] = await once(socket, 'data');
      return decodeResponse(response);
    },
    close: () => socket.destroy(),
  };
}

async function allocateRelay(
  { sendRequest }: StunConnection,
  { username, credential }: TurnCredentials,
): Promise<void> {
  const challenge = await sendRequest(encodeRequest(REQUEST_TYPES.allocate, [UDP_RELAY]));
  const realm = challenge.attributes.get(ATTRIBUTE_TYPES.realm);
  const nonce = challenge.attributes.get(ATTRIBUTE_TYPES.nonce);
  if (!realm || !nonce) throw new Error('The server did not request credentials.');

  const integrityKey = createHash('md5').update(`${username}:${realm}:${credential}`).digest();
  const attributes: Attribute[] = [
    UDP_RELAY,
    [ATTRIBUTE_TYPES.username, Buffer.from(username)],
    [ATTRIBUTE_TYPES.realm, realm],
    [ATTRIBUTE_TYPES.nonce, nonce],
  ];
  const { errorCode } = await sendRequest(encodeRequest(REQUEST_TYPES.allocate, attributes, integrityKey));
  if (errorCode === 401) throw new Error('The server rejected the credentials derived from TURN_SECRET.');
  if (errorCode) throw new Error(`The allocation failed with TURN error ${errorCode}.`);
}

/** Allocates a relay address as a device would. For a `stun:` URL, it sends only a binding request. */
export async function checkTurnServer(url: string, credentials: TurnCredentials): Promise<void> {
  const connection = await openConnection(url);
  try {
    if (url.startsWith('stun:')) await connection.sendRequest(encodeRequest(REQUEST_TYPES.binding, []));
    else await allocateRelay(connection, credentials);
  } finally {
    connection.close();
  }
}
