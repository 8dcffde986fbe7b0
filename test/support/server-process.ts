import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;

/** Node arguments for the production entry point, from source or as `npm run build` emits it. */
const NODE_ARGUMENTS = { source: ['--import', 'tsx', 'server/src/main.ts'], build: ['server/dist/main.mjs'] };

function isHealthy(url: string) {
  return fetch(`${url}/healthz`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the production entry point in its own process and resolves once `/healthz` returns 200. */
export async function startServerProcess(
  settings: Record<string, string>,
  entry: keyof typeof NODE_ARGUMENTS,
  handleLogLine: (line: string) => void = console.log,
) {
  const child = spawn(process.execPath, NODE_ARGUMENTS[entry], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(child.stdout).on('line', handleLogLine);
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${settings.PORT}`;

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exit;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stopProcess('SIGKILL');
      throw new Error(`The server at ${url} did not become healthy (exitCode: ${child.exitCode}).`);
    }
    await sleep(50);
  }
  return { url, pid: Number(child.pid), stopProcess };
}
