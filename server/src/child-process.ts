import { execFile } from 'node:child_process';

const MAX_OUTPUT_BYTES = 4 * 1024 ** 2;
const MAX_HEAP_MEGABYTES = 512;

/**
 * Runs a script with `input` on its stdin, so that no input can block or crash the server. Resolves with its
 * stdout, or with `null` if it fails or exceeds a limit. `scriptArguments` starts with the script's path.
 */
export function runChildProcess(
  scriptArguments: string[],
  input: Buffer | string,
  timeoutMs: number,
): Promise<string | null> {
  const args = [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`, ...scriptArguments];
  const options = { timeout: timeoutMs, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES } as const;
  return new Promise((resolve) => {
    const child = execFile(process.execPath, args, options, (error, text) => resolve(error ? null : text));
    child.stdin?.on('error', () => resolve(null)).end(input);
  });
}
