import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  type ECDH,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import type { PushPayload } from '@/contract/notifications';
import { startLoopbackServer } from '../support/loopback-server';

type PushRequest = { headers: IncomingHttpHeaders; body: Buffer };

const SALT_BYTES = 16;
const KEY_ID_OFFSET = 21;
const CIPHERTEXT_OFFSET = KEY_ID_OFFSET + 65;
const TAG_BYTES = 16;
const LAST_RECORD_DELIMITER = 2;

function deriveKey(secret: Buffer, salt: Buffer, info: Buffer | string, byteCount: number) {
  return Buffer.from(hkdfSync('sha256', secret, salt, info, byteCount));
}

/** The browser's side of RFC 8291, on `node:crypto` alone, so that it shares no code with the sender. */
function decryptBody(body: Buffer, keyPair: ECDH, authSecret: Buffer): PushPayload {
  const salt = body.subarray(0, SALT_BYTES);
  const senderKey = body.subarray(KEY_ID_OFFSET, CIPHERTEXT_OFFSET);
  const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), keyPair.getPublicKey(), senderKey]);
  const secret = deriveKey(keyPair.computeSecret(senderKey), authSecret, keyInfo, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveKey(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    deriveKey(secret, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(body.subarray(-TAG_BYTES));
  const record = Buffer.concat([
    decipher.update(body.subarray(CIPHERTEXT_OFFSET, -TAG_BYTES)),
    decipher.final(),
  ]);
  return JSON.parse(record.subarray(0, record.lastIndexOf(LAST_RECORD_DELIMITER)).toString());
}

/** Checks the RFC 8292 token of `request` against `publicKey`, and returns its claims. */
export async function verifyVapidToken({ headers }: PushRequest, publicKey: string) {
  const [, token = ''] = headers.authorization?.match(/^vapid t=([^,]+), k=/) ?? [];
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  return (await jwtVerify(token, key, { algorithms: ['ES256'] })).payload;
}

/** A push service on loopback, with the browsers that subscribe to it. */
export async function startPushService() {
  const endpointByPath = new Map<string, { status: number; requests: PushRequest[] }>();
  const { url, close } = await startLoopbackServer(async (request, response) => {
    const { status, requests } = endpointByPath.get(request.url!)!;
    requests.push({ headers: request.headers, body: await buffer(request) });
    response.writeHead(status).end();
  });

  /** The endpoint answers every push with `status`. */
  function createSubscriber(status = 201) {
    const keyPair = createECDH('prime256v1');
    const authSecret = randomBytes(16);
    const path = `/${randomUUID()}`;
    const requests: PushRequest[] = [];
    endpointByPath.set(path, { status, requests });
    const keys = {
      p256dh: keyPair.generateKeys().toString('base64url'),
      auth: authSecret.toString('base64url'),
    };
    return {
      subscription: { endpoint: url + path, keys },
      requests,
      listPayloads: () => requests.map(({ body }) => decryptBody(body, keyPair, authSecret)),
    };
  }

  return { url, close, createSubscriber };
}
