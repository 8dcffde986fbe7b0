import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** An HTTP server on a free port of the loopback address `host`. */
export async function startLoopbackServer(handleRequest: RequestListener, host = '127.0.0.1') {
  const httpServer = createServer(handleRequest).listen(0, host);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  return { url: `http://${host}:${port}`, port, close: () => httpServer.close().closeAllConnections() };
}
