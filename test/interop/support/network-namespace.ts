import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findProgram, LOOPBACK_ADDRESS, type RunningProgram, startProgram } from './programs';

/** A range reserved for documentation, which no real host has. */
const SUBNET_PREFIX = '198.51.100';

export type NetworkNamespace = Awaited<ReturnType<typeof createNetworkNamespace>>;

/**
 * Janus puts no media on `lo`, and Chromium uses only the interface of the default route. Both ends of
 * the veth pair stay inside the namespace, so that route leads nowhere. `cat` holds the namespace open
 * until its stdin closes, which also happens if this process dies.
 */
function createSetupScript(ip: string) {
  return `
    ${ip} link add veth0 type veth peer name veth1
    for name in lo veth0 veth1; do ${ip} link set "$name" up; done
    echo ready
    exec cat`;
}

/** Creates a network with no route to any other host. Single TCP ports cross over Unix sockets. */
export async function createNetworkNamespace() {
  const ip = findProgram('ip');
  const holder = await startProgram({
    name: 'unshare',
    listArguments: () => ['--map-root-user', '--net', 'sh', '-ec', createSetupScript(ip)],
    readyPattern: /^ready$/m,
  });
  const commandPrefix = [
    findProgram('nsenter'),
    `--target=${holder.pid}`,
    '--user',
    '--net',
    '--preserve-credentials',
  ];
  const programs: RunningProgram[] = [holder];
  let addressCount = 0;

  function runIpCommand(command: string) {
    execFileSync(commandPrefix[0]!, [...commandPrefix.slice(1), ip, ...command.split(' ')]);
  }

  /** Each call assigns an address that the namespace has not had before. */
  function assignAddress() {
    addressCount += 1;
    runIpCommand(`address add ${SUBNET_PREFIX}.${addressCount}/24 dev veth0`);
    runIpCommand('route replace default dev veth0');
  }

  async function startRelay(prefix: string[], from: string, to: string) {
    const listArguments = () => ['-d', '-d', `${from},fork,backlog=128`, to];
    programs.push(
      await startProgram({
        name: 'socat',
        listArguments,
        commandPrefix: prefix,
        readyPattern: /listening on/,
      }),
    );
  }

  async function forwardPort(port: number, clientPrefix: string[], serverPrefix: string[]) {
    const socketPath = path.join(holder.directory, `${port}.sock`);
    await startRelay(serverPrefix, `UNIX-LISTEN:${socketPath}`, `TCP:${LOOPBACK_ADDRESS}:${port},nodelay`);
    await startRelay(
      clientPrefix,
      `TCP-LISTEN:${port},bind=${LOOPBACK_ADDRESS},nodelay`,
      `UNIX-CONNECT:${socketPath}`,
    );
  }

  assignAddress();
  return {
    commandPrefix,
    assignAddress,
    removeAddress: () => runIpCommand('-4 address flush dev veth0'),
    /** Makes a loopback port of the host reachable from inside the namespace. */
    importPort: (port: number) => forwardPort(port, commandPrefix, []),
    /** Makes a loopback port of the namespace reachable from the host. */
    exportPort: (port: number) => forwardPort(port, [], commandPrefix),
    /** Returns the path of a script that runs `programPath` inside the namespace. */
    async createLauncher(programPath: string) {
      const launcherPath = path.join(holder.directory, path.basename(programPath));
      const script = `#!/bin/sh\nexec ${commandPrefix.join(' ')} '${programPath}' "$@"\n`;
      await writeFile(launcherPath, script, { mode: 0o700 });
      return launcherPath;
    },
    removeNamespace: () => Promise.all(programs.map((program) => program.stopProgram())),
  };
}
