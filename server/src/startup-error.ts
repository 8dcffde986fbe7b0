/** A start-up failure that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
