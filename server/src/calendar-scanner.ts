// The entry point of the child process that `scanCalendar` starts: JSON on stdin, JSON on stdout.
import { json } from 'node:stream/consumers';
import { analyzeCalendar, type CalendarInput } from './modules/integrations/calendar/calendar-analysis';
import { getErrorCause } from './modules/integrations/scan-error';

async function runScanner(): Promise<void> {
  const input = (await json(process.stdin)) as CalendarInput;
  try {
    process.stdout.write(JSON.stringify(analyzeCalendar(input)));
  } catch (error) {
    process.stdout.write(JSON.stringify({ errorCause: getErrorCause(error) }));
  }
}

void runScanner();
