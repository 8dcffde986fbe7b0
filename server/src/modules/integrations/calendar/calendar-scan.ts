import { createHash } from 'node:crypto';
import { type Alert, type EventAlert, isAllDay } from '@/contract/alerts';
import type { ErrorCause } from '@/contract/integrations';
import { convertToInstant, getLocalDate } from '@/contract/zoned-time';
import { runChildProcess } from '../../../child-process';
import { CALENDAR_SCANNER_PATH } from '../../../paths';
import { summarizeAlerts } from '../alert-summary';
import { ScanError } from '../scan-error';
import type { Source } from '../source';
import type { CalendarAnalysis, CalendarInput, Reminder } from './calendar-analysis';
import { fetchCalendarDocuments } from './calendar-documents';

const ANALYSIS_TIMEOUT_MS = 15_000;
const REMINDER_LEAD_MS = 10 * 60_000;
/** Ten minutes before an all-day event would be 23:50. */
const ALL_DAY_REMINDER_TIME = '09:00';
const MAX_ALL_DAY_REMINDER_DELAY_MS = 60 * 60_000;
const MAX_SEPARATE_ALERT_COUNT = 10;

export type CalendarSnapshot = Omit<CalendarAnalysis, 'changes'> & {
  inputHash: string;
  postedReminderIds: string[];
};

async function runAnalysis(input: CalendarInput): Promise<CalendarAnalysis> {
  const output = await runChildProcess([CALENDAR_SCANNER_PATH], JSON.stringify(input), ANALYSIS_TIMEOUT_MS);
  if (output === null) throw new ScanError('too_complex');
  const result = JSON.parse(output) as CalendarAnalysis | { errorCause: ErrorCause };
  if ('errorCause' in result) throw new ScanError(result.errorCause);
  return result;
}

function collapseAlerts(alerts: EventAlert[]): Alert[] {
  return alerts.length > MAX_SEPARATE_ALERT_COUNT
    ? [{ type: 'calendar_summary', ...summarizeAlerts(alerts) }]
    : alerts;
}

/** Returns the calendar's new snapshot, and alerts for the changes since `previous`. */
export async function scanCalendar(
  source: Source,
  previous: CalendarSnapshot | null,
  now: Date,
  timeZone: string,
): Promise<{ snapshot: CalendarSnapshot; alerts: Alert[] }> {
  const documents = await fetchCalendarDocuments(source, now);
  // An unchanged calendar is analysed once a day, to prepare the next reminders.
  const inputHash = createHash('sha256')
    .update(JSON.stringify([documents, timeZone, getLocalDate(now, timeZone)]))
    .digest('base64url');
  if (previous?.inputHash === inputHash) return { snapshot: previous, alerts: [] };

  const input = { documents, previousSeries: previous?.series, now: now.toISOString(), timeZone };
  const { series, reminders, changes } = await runAnalysis(input);
  return {
    snapshot: { series, reminders, inputHash, postedReminderIds: previous?.postedReminderIds ?? [] },
    alerts: collapseAlerts(changes),
  };
}

function isReminderDue({ alert: { start } }: Reminder, now: Date, timeZone: string): boolean {
  if (isAllDay(start)) {
    const delayMs = now.getTime() - Date.parse(convertToInstant(start, ALL_DAY_REMINDER_TIME, timeZone));
    return delayMs >= 0 && delayMs < MAX_ALL_DAY_REMINDER_DELAY_MS;
  }
  const remainingMs = Date.parse(start) - now.getTime();
  return remainingMs > 0 && remainingMs <= REMINDER_LEAD_MS;
}

/** The start and title identify a reminder too, because some calendars generate new UIDs on each request. */
function listReminderIds({ id, alert: { start, title } }: Reminder): string[] {
  return [id, `${start} ${title}`];
}

/** Returns the reminders to post now, and the snapshot that records them as posted. */
export function collectDueReminders(
  snapshot: CalendarSnapshot,
  now: Date,
  timeZone: string,
): { snapshot: CalendarSnapshot; alerts: Alert[] } {
  const postedIds = new Set(snapshot.postedReminderIds);
  const isPosted = (reminder: Reminder): boolean => listReminderIds(reminder).some((id) => postedIds.has(id));
  const reminders = snapshot.reminders.filter(
    (reminder) => isPosted(reminder) || isReminderDue(reminder, now, timeZone),
  );
  return {
    snapshot: { ...snapshot, postedReminderIds: reminders.flatMap(listReminderIds) },
    alerts: collapseAlerts(reminders.filter((reminder) => !isPosted(reminder)).map(({ alert }) => alert)),
  };
}
