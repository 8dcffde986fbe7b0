import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const START_TIMEOUT_MS = 60_000;
const STOP_TIMEOUT_MS = 5_000;

export type ProgramLocation = { directory: string; port: number };

type ProgramOptions = {
  name: string;
  /** The arguments must keep the program in the foreground, listening on loopback at `port`. */
  listArguments: (location: ProgramLocation) => string[];
  /** File names and contents to write into the temporary `directory` before the start. */
  createFiles?: (location: ProgramLocation) => Record<string, string>;
  /** A command that runs the program, such as `nsenter` with its options. */
  commandPrefix?: string[];
  /** Output that signals readiness. Without it, the program is ready once `port` accepts a connection. */
  readyPattern?: RegExp;
};

export type RunningProgram = Awaited<ReturnType<typeof startProgram>>;

/** Returns the program's path. Debian keeps some servers in /usr/sbin, which only root has on its PATH. */
export function findProgram(name: string) {
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  const programPath = directories.map((directory) => path.join(directory, name)).find(existsSync);
  if (programPath) return programPath;
  throw new Error(
    `The program "${name}" is not installed. .ci/run lists the packages that these tests need.`,
  );
}

function isPortOpen(port: number) {
  const socket = connect(port, LOOPBACK_ADDRESS);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts a program from a temporary directory on a free loopback port, and resolves once it is ready. */
export async function startProgram(options: ProgramOptions) {
  const { name, listArguments, createFiles, commandPrefix = [], readyPattern } = options;
  const programPath = findProgram(name);
  const location = {
    directory: await mkdtemp(path.join(tmpdir(), `madang-${name}-`)),
    port: await getPort({ host: LOOPBACK_ADDRESS }),
  };
  for (const [fileName, contents] of Object.entries(createFiles?.(location) ?? {})) {
    await writeFile(path.join(location.directory, fileName), contents);
  }

  const [command, ...commandArguments] = [...commandPrefix, programPath, ...listArguments(location)];
  const child = spawn(command!, commandArguments, { cwd: location.directory });
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function stopProgram() {
    child.kill('SIGTERM');
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(timer);
    await rm(location.directory, { recursive: true, force: true });
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(readyPattern ? readyPattern.test(output) : await isPortOpen(location.port))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stopProgram();
      throw new Error(`"${name}" did not become ready (exitCode: ${child.exitCode}). Output:\n${output}`);
    }
    await sleep(50);
  }
  return { ...location, pid: Number(child.pid), getOutput: () => output, stopProgram };
}
