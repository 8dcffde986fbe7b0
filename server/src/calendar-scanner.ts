// The entry point of the child process that `scanCalendar` starts: JSON on stdin, JSON on stdout.
import { json } from 'node:stream/consumers';
import { runInNewContext } from 'node:vm';
import { analyzeCalendar, type CalendarInput } from './modules/integrations/calendar/calendar-analysis';
import { getErrorCause } from './modules/integrations/scan-error';

/** The server ends this process sooner. This ends an infinite loop if the server itself was killed. */
const ORPHAN_TIMEOUT_MS = 30_000;

async function runScanner(): Promise<void> {
  const input = (await json(process.stdin)) as CalendarInput;
  try {
    const analysis: unknown = runInNewContext(
      'analyzeCalendar(input)',
      { analyzeCalendar, input },
      { timeout: ORPHAN_TIMEOUT_MS },
    );
    process.stdout.write(JSON.stringify(analysis));
  } catch (error) {
    process.stdout.write(JSON.stringify({ errorCause: getErrorCause(error) }));
  }
}

void runScanner();
