// The entry point of `npm run admin`. It takes the same settings as the server.
import { parseArgs } from 'node:util';
import { COMMANDS, USAGE } from './admin/commands';
import { parseConfig } from './config';
import { ApiError } from './errors/api-error';
import { exitWithError, StartupError } from './startup-error';

function parseOptions(args: string[], optionNames: string[]): object {
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' as const }]));
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function runCommandLine([commandName, ...args]: string[]): Promise<void> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) throw new StartupError(USAGE);
  const options = parseOptions(args, command.optionNames);
  await command.runCommand(parseConfig(process.env), options);
  process.exit(0);
}

runCommandLine(process.argv.slice(2)).catch((error: unknown) =>
  exitWithError(error instanceof ApiError ? new StartupError(error.message) : error),
);
