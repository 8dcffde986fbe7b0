import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import type { Config } from '../config';
import { StartupError } from '../startup-error';

/** Admits a 300 MB upload at 120 kbit/s. Node's default of five minutes would require 8 Mbit/s. */
const REQUEST_TIMEOUT_MS = 6 * 60 * 60_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const DRAIN_TIMEOUT_MS = 10_000;

export type HttpServer = {
  server: Server;
  /** Resolves with the port number. */
  openPort: (config: Config) => Promise<number>;
  /** Stops listening and resolves once every connection has closed, by force after `DRAIN_TIMEOUT_MS`. */
  closePort: () => Promise<void>;
};

export function createHttpServer(handleRequest: RequestListener): HttpServer {
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, handleRequest).setTimeout(
    IDLE_TIMEOUT_MS,
  );
  // Node's `closeAllConnections` omits the connections that were upgraded to WebSocket.
  const connections = new Set<Socket>();
  server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  return {
    server,
    async openPort({ HOST, PORT }) {
      await once(server.listen(PORT, HOST), 'listening').catch((error: Error) => {
        throw new StartupError(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${error.message}`);
      });
      return (server.address() as AddressInfo).port;
    },
    async closePort() {
      const timer = setTimeout(
        () => connections.forEach((connection) => connection.destroy()),
        DRAIN_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
