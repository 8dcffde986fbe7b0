import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sendOutboundRequest } from '@/server/src/outbound/outbound-request';
import { startLoopbackServer } from '../../support/loopback-server';

const defaultContext = { config: { OUTBOUND_ALLOW: [] } };
const allowingContext = { config: { OUTBOUND_ALLOW: ['127.0.0.1'] } };

async function startServer(sendResponse = (request, response) => response.end('content'), host = undefined) {
  const handleRequest = vi.fn(sendResponse);
  const server = await startLoopbackServer(handleRequest, host);
  onTestFinished(server.close);
  return { ...server, handleRequest };
}

function startRedirectingServer(location) {
  return startServer((request, response) => response.writeHead(307, { location }).end());
}

test('a private address is refused by default', async () => {
  const { url, handleRequest } = await startServer();

  await expect(sendOutboundRequest(defaultContext, { url })).rejects.toThrow('address_not_allowed');
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a host name that resolves to a private address is refused', async () => {
  const url = `http://localhost:${(await startServer()).port}`;

  await expect(sendOutboundRequest(defaultContext, { url })).rejects.toThrow('address_not_allowed');
});

test.each(['127.0.0.1', '127.0.0.0/24'])('OUTBOUND_ALLOW=%s permits the address', async (range) => {
  const { url } = await startServer();

  const response = await sendOutboundRequest({ config: { OUTBOUND_ALLOW: [range] } }, { url });

  expect(response.data.toString()).toBe('content');
});

test('a redirect to an unlisted private address is refused', async () => {
  const target = await startServer(undefined, '127.0.0.2');
  const { url } = await startRedirectingServer(target.url);

  await expect(sendOutboundRequest(allowingContext, { url })).rejects.toThrow('address_not_allowed');
  expect(target.handleRequest).not.toHaveBeenCalled();
});

test('credentials do not follow a redirect to another origin', async () => {
  const target = await startServer();
  const { url } = await startRedirectingServer(target.url);

  await sendOutboundRequest(allowingContext, { url, headers: { authorization: 'Basic c2VjcmV0' } });

  expect(target.handleRequest.mock.calls[0][0].headers).not.toHaveProperty('authorization');
});

test('a redirect loop ends', async () => {
  const { url } = await startRedirectingServer('/');

  await expect(sendOutboundRequest(allowingContext, { url })).rejects.toThrow('unreachable');
});

test('the size limit applies to the decompressed body', async () => {
  const { url } = await startServer((request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('a'.repeat(100_000))),
  );

  await expect(sendOutboundRequest(allowingContext, { url, maxResponseBytes: 1000 })).rejects.toThrow(
    'too_large',
  );
});

test('the timeout applies to a body that never ends', async () => {
  const { url } = await startServer((request, response) => response.write('start'));

  await expect(sendOutboundRequest(allowingContext, { url, timeoutMs: 100 })).rejects.toThrow('timeout');
});
