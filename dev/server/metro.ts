import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { exitWithError, StartupError } from '@/server/src/startup-error';

const DEV_APP_DIRECTORY = join(__dirname, '..');

/** Requests the page and its scripts, so that the browser's first visit does not wait for the compiler. */
async function compileWebApp(metroUrl: string): Promise<void> {
  const page = await retry(() => fetch(`${metroUrl}/?platform=web`), { retries: 240, delay: 500 });
  for (const [, scriptPath] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    const script = await fetch(`${metroUrl}${scriptPath}`);
    const source = await script.text();
    if (!script.ok) throw new StartupError(`Metro could not compile the app: ${source}`);
  }
}

/** Starts Expo's bundler for the dev app entry and resolves with its URL once the web app is compiled. */
export async function startMetro(): Promise<string> {
  const port = await getPort({ port: 8081 });
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', String(port)], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Its standard output advertises Metro's own address, which has no API behind it.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => child.kill());
  child.once('exit', (exitCode) => {
    if (exitCode) exitWithError(new StartupError(`Metro exited with code ${exitCode}.`));
  });

  const metroUrl = `http://localhost:${port}`;
  await compileWebApp(metroUrl);
  return metroUrl;
}
