import { LOOPBACK_ADDRESS, startProgram } from './programs';

export function startRedis() {
  return startProgram({
    name: 'redis-server',
    listArguments: ({ port }) => ['--bind', LOOPBACK_ADDRESS, '--port', String(port), '--save', ''],
  });
}
