import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { LOOPBACK_ADDRESS } from './programs';

/** Forwards a loopback port to `initialTarget`, so that a test can break the link without touching the server. */
export async function startTcpProxy(initialTarget: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let target = initialTarget;
  let state: 'forwarding' | 'refusing' | 'stalled' = 'forwarding';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', noop).on('close', () => sockets.delete(socket));
  }

  function resetConnections(nextState: typeof state) {
    state = nextState;
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (state === 'refusing') client.destroy();
    if (state === 'forwarding') pipeline(client, trackSocket(connect(target).setNoDelay()), client, noop);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    refuseConnections: () => resetConnections('refusing'),
    /** Keeps connections open and forwards nothing, as a network partition does. */
    stallConnections() {
      state = 'stalled';
      for (const socket of sockets) socket.unpipe();
    },
    resumeForwarding(nextTarget = target) {
      target = nextTarget;
      resetConnections('forwarding');
    },
    close() {
      resetConnections('refusing');
      server.close();
    },
  };
}
