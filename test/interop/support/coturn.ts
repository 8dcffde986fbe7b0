import { randomUUID } from 'node:crypto';
import { LOOPBACK_ADDRESS, startProgram } from './programs';

/** Starts coturn, relaying on loopback only. `settings` points a Madang server at it. */
export async function startCoturn() {
  const secret = randomUUID();
  const coturn = await startProgram({
    name: 'turnserver',
    listArguments: ({ directory, port }) => [
      // `-n` skips the system's configuration file.
      '-n',
      `--listening-ip=${LOOPBACK_ADDRESS}`,
      `--listening-port=${port}`,
      `--relay-ip=${LOOPBACK_ADDRESS}`,
      '--allow-loopback-peers',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=madang.test',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--pidfile=${directory}/turnserver.pid`,
      `--userdb=${directory}/users.sqlite`,
    ],
  });
  return {
    ...coturn,
    settings: { TURN_URLS: `turn:${LOOPBACK_ADDRESS}:${coturn.port}`, TURN_SECRET: secret },
  };
}
