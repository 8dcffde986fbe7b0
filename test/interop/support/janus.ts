import { randomUUID } from 'node:crypto';
import type { NetworkNamespace } from './network-namespace';
import { LOOPBACK_ADDRESS, startProgram } from './programs';

const UNUSED_TRANSPORTS = ['http', 'mqtt', 'nanomsg', 'pfunix', 'rabbitmq'];

/** Starts Janus inside `namespace`. `settings` points a Madang server at it. */
export async function startJanus(namespace: NetworkNamespace) {
  const apiSecret = randomUUID();
  const adminKey = randomUUID();
  const janus = await startProgram({
    name: 'janus',
    commandPrefix: namespace.commandPrefix,
    createFiles: ({ port }) => ({
      'janus.jcfg': `
        general: { api_secret = "${apiSecret}"; debug_colors = false }
        nat: { ice_lite = true; ignore_mdns = true; ice_enforce_list = "veth0" }
        transports: { disable = "${UNUSED_TRANSPORTS.map((name) => `libjanus_${name}.so`).join(',')}" }`,
      'janus.transport.websockets.jcfg': `general: { ws = true; ws_port = ${port}; ws_ip = "${LOOPBACK_ADDRESS}" }`,
      'janus.plugin.videoroom.jcfg': `general: { admin_key = "${adminKey}"; string_ids = true }`,
    }),
    listArguments: ({ directory }) => [`--configs-folder=${directory}`],
    readyPattern: /WebSockets thread started/,
  });
  await namespace.exportPort(janus.port);
  const settings = {
    JANUS_URL: `ws://${LOOPBACK_ADDRESS}:${janus.port}`,
    JANUS_API_SECRET: apiSecret,
    JANUS_ADMIN_KEY: adminKey,
  };
  return { ...janus, settings };
}
