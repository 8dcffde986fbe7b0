import { execFile } from 'node:child_process';

/** Runs the built `npm run admin` entry point, and resolves whatever its exit code. */
export function runAdminCommand(settings: Record<string, string>, commandLine: string) {
  const nodeArguments = ['server/dist/admin.mjs', ...commandLine.split(' ')];
  return new Promise<{ exitCode: unknown; output: string }>((resolve) => {
    execFile(
      process.execPath,
      nodeArguments,
      { env: { ...process.env, ...settings } },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, output: stdout + stderr }),
    );
  });
}
