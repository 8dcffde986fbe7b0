import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { buildCalendar, buildEvent, buildSyncEvent } from '@/test/support/calendars';
import { connectSource, setUpScanServer, stopScheduledScans } from './scan-setup';

// The scanner's child process runs from TypeScript source.
vi.stubEnv('NODE_OPTIONS', '--import tsx');
afterAll(() => vi.unstubAllEnvs());

const server = setUpScanServer();
const EVENT = buildSyncEvent('DTSTART:20270323T090000Z');

beforeEach(() => server.clock.setTime('2027-03-22T03:00:00Z'));

function connectCalendar(...events) {
  return connectSource(server, {
    kind: 'calendar',
    path: '/calendar.ics',
    state: { calendar: buildCalendar(...events) },
  });
}

function scanAt(calendar, instant) {
  server.clock.setTime(instant);
  return calendar.runScan();
}

test('the first scan is silent', async () => {
  const calendar = await connectCalendar(EVENT);

  expect(calendar.integration.status).toBe('connected');
  expect(await calendar.listAlerts()).toEqual([]);
});

test('a reminder is posted ten minutes before the event, and no earlier', async () => {
  const calendar = await connectCalendar(EVENT);

  await scanAt(calendar, '2027-03-23T08:49:00Z');
  expect(await calendar.listAlerts()).toEqual([]);

  await scanAt(calendar, '2027-03-23T08:50:00Z');
  expect(await calendar.listMessages()).toMatchObject([
    { senderLabel: 'Team tool', body: 'Starting soon: Weekly sync\nTue, Mar 23, 2027, 18:00 GMT+9' },
  ]);
});

test('a restart does not repeat a reminder', async () => {
  server.clock.setTime('2027-03-23T08:51:00Z');
  const calendar = await connectCalendar(EVENT);
  await calendar.runScan();

  await server.restartServer();
  await stopScheduledScans(server);
  await calendar.runScan();

  expect(await calendar.listAlerts()).toHaveLength(1);
});

test('a calendar that generates new UIDs on each request does not repeat a reminder', async () => {
  const calendar = await connectCalendar(EVENT);
  await scanAt(calendar, '2027-03-23T08:51:00Z');

  calendar.state.calendar = buildCalendar(EVENT.replace('UID:sync', 'UID:regenerated'));
  await scanAt(calendar, '2027-03-23T08:52:00Z');

  expect(await calendar.listAlerts()).toMatchObject([{ type: 'event_reminder' }]);
});

test('a calendar with NUL in a UID connects', async () => {
  const calendar = await connectCalendar(buildEvent('UID:sync\0', 'DTSTART:20270323T090000Z'));

  expect(calendar.integration.status).toBe('connected');
});

test('an occurrence moved by RECURRENCE-ID in Korea Standard Time has one reminder, at the new time', async () => {
  const calendar = await connectCalendar(
    buildSyncEvent('DTSTART;TZID=Korea Standard Time:20270301T140000', 'RRULE:FREQ=WEEKLY'),
    buildSyncEvent(
      'RECURRENCE-ID;TZID=Korea Standard Time:20270322T140000',
      'DTSTART;TZID=Korea Standard Time:20270322T160000',
    ),
  );

  await scanAt(calendar, '2027-03-22T13:51:00+09:00');
  await scanAt(calendar, '2027-03-22T15:51:00+09:00');

  expect(await calendar.listAlerts()).toMatchObject([
    { type: 'event_reminder', start: '2027-03-22T07:00:00.000Z' },
  ]);
});

test("an all-day event's reminder is posted at 09:00 in the workspace's zone", async () => {
  const calendar = await connectCalendar(buildSyncEvent('DTSTART;VALUE=DATE:20270323'));

  await scanAt(calendar, '2027-03-23T08:55:00+09:00');
  expect(await calendar.listAlerts()).toEqual([]);

  await scanAt(calendar, '2027-03-23T09:00:00+09:00');
  expect(await calendar.listAlerts()).toMatchObject([{ type: 'event_reminder', start: '2027-03-23' }]);
});

test('reminders continue while the calendar is unavailable', async () => {
  const calendar = await connectCalendar(EVENT);
  calendar.state.failureStatus = 503;

  await scanAt(calendar, '2027-03-23T08:51:00Z');

  expect(await calendar.listAlerts()).toMatchObject([{ type: 'event_reminder' }]);
});

test('a bulk change is one summary', async () => {
  const calendar = await connectCalendar();
  const events = Array.from({ length: 11 }, (_, index) =>
    buildEvent(`UID:${index}`, 'DTSTART:20270401T090000Z'),
  );
  calendar.state.calendar = buildCalendar(...events);

  await calendar.runScan();

  expect(await calendar.listAlerts()).toMatchObject([
    { type: 'calendar_summary', counts: [{ type: 'event_added', count: 11 }] },
  ]);
});

test.each([
  ['a web page', '<html>Sign in</html>'],
  ['a truncated calendar', 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\n'],
])('%s is an error and cancels nothing', async (description, content) => {
  const calendar = await connectCalendar(EVENT);
  calendar.state.calendar = content;

  await calendar.runScan();

  expect(await calendar.getErrorCause()).toBe('invalid_response');
  expect(await calendar.listAlerts()).toEqual([]);
});

test('a rule that no date satisfies ends in an error instead of stalling the server', async () => {
  const calendar = await connectCalendar(
    buildSyncEvent('DTSTART:20270323T090000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
  );

  expect(calendar.integration).toMatchObject({ status: 'error', errorCause: 'too_complex' });
});
