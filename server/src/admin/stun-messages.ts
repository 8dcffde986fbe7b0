// The part of the STUN message format (RFC 8489) that one TURN allocation (RFC 8656) needs.
import { createHmac, randomBytes } from 'node:crypto';

const HEADER_BYTES = 20;
const ATTRIBUTE_HEADER_BYTES = 4;
const INTEGRITY_ATTRIBUTE_BYTES = 24;
const MAGIC_COOKIE = 0x2112a442;

export const REQUEST_TYPES = { binding: 0x0001, allocate: 0x0003 };
export const ATTRIBUTE_TYPES = {
  username: 0x0006,
  messageIntegrity: 0x0008,
  errorCode: 0x0009,
  realm: 0x0014,
  nonce: 0x0015,
  requestedTransport: 0x0019,
};

export type Attribute = [type: number, value: Buffer];
export type StunResponse = { errorCode?: number; attributes: Map<number, Buffer> };

/** Values are padded to a multiple of four bytes. */
function getAttributeSize(valueLength: number): number {
  return ATTRIBUTE_HEADER_BYTES + Math.ceil(valueLength / 4) * 4;
}

function encodeAttribute([type, value]: Attribute): Buffer {
  const bytes = Buffer.alloc(getAttributeSize(value.length));
  bytes.writeUInt16BE(type, 0);
  bytes.writeUInt16BE(value.length, 2);
  value.copy(bytes, ATTRIBUTE_HEADER_BYTES);
  return bytes;
}

export function encodeRequest(type: number, attributes: Attribute[], integrityKey?: Buffer): Buffer {
  const body = Buffer.concat(attributes.map(encodeAttribute));
  // The last 12 bytes remain random as the transaction id.
  const header = randomBytes(HEADER_BYTES);
  header.writeUInt16BE(type, 0);
  header.writeUInt16BE(body.length + (integrityKey ? INTEGRITY_ATTRIBUTE_BYTES : 0), 2);
  header.writeUInt32BE(MAGIC_COOKIE, 4);
  const message = Buffer.concat([header, body]);
  if (!integrityKey) return message;
  const digest = createHmac('sha1', integrityKey).update(message).digest();
  return Buffer.concat([message, encodeAttribute([ATTRIBUTE_TYPES.messageIntegrity, digest])]);
}

export function decodeResponse(message: Buffer): StunResponse {
  if (message.length < HEADER_BYTES || message.readUInt32BE(4) !== MAGIC_COOKIE) {
    throw new Error('The response is not a STUN message.');
  }
  const attributes = new Map<number, Buffer>();
  let offset = HEADER_BYTES;
  while (offset < message.length) {
    const valueLength = message.readUInt16BE(offset + 2);
    const valueOffset = offset + ATTRIBUTE_HEADER_BYTES;
    attributes.set(message.readUInt16BE(offset), message.subarray(valueOffset, valueOffset + valueLength));
    offset += getAttributeSize(valueLength);
  }
  const error = attributes.get(ATTRIBUTE_TYPES.errorCode);
  return { attributes, errorCode: error && error.readUInt8(2) * 100 + error.readUInt8(3) };
}
