import { expect, test } from 'vitest';
import { formatAlertPreview } from '@/contract/alert-text';
import { analyzeCalendar } from '@/server/src/modules/integrations/calendar/calendar-analysis';
import { parseEventSeries } from '@/server/src/modules/integrations/calendar/event-series';
import { listOccurrences } from '@/server/src/modules/integrations/calendar/occurrences';
import { buildCalendar, buildEvent, buildSyncEvent } from '@/test/support/calendars';

const TIME_ZONE = 'Asia/Seoul';

function listStarts(...components) {
  return parseEventSeries(buildCalendar(...components), TIME_ZONE)
    .flatMap((series) => listOccurrences(series, { startDate: '2027-03-01', endDate: '2027-04-30' }))
    .map(({ start }) => start.replace(':00.000Z', ''));
}

function analyzeAt(now, ...components) {
  return analyzeCalendar({ documents: [buildCalendar(...components)], now, timeZone: TIME_ZONE });
}

test.each([
  ['2027-03-23', 'Tue, Mar 23, 2027, 17:00'],
  ['2027-03-30', 'Tue, Mar 30, 2027, 16:00'],
])('Tuesday 09:00 in Madrid, seen from Seoul on %s, is %s', (date, expectedText) => {
  const event = buildSyncEvent('DTSTART;TZID=Europe/Madrid:20270105T090000', 'RRULE:FREQ=WEEKLY;BYDAY=TU');

  const [{ alert }] = analyzeAt(`${date}T00:00:00.000Z`, event).reminders;

  expect(formatAlertPreview(alert, { language: 'en', timeZone: TIME_ZONE })).toContain(expectedText);
});

test('a Windows zone name follows daylight saving without a VTIMEZONE', () => {
  const event = buildSyncEvent(
    'DTSTART;TZID=Romance Standard Time:20270323T090000',
    'RRULE:FREQ=WEEKLY;COUNT=2',
  );

  expect(listStarts(event)).toEqual(['2027-03-23T08:00', '2027-03-30T07:00']);
});

test('a zone with an unknown name uses its VTIMEZONE', () => {
  const zone = [
    'BEGIN:VTIMEZONE',
    'TZID:Head office',
    'BEGIN:STANDARD',
    'DTSTART:19700101T000000',
    'TZOFFSETFROM:+0530',
    'TZOFFSETTO:+0530',
    'END:STANDARD',
    'END:VTIMEZONE',
  ];

  expect(listStarts(...zone, buildSyncEvent('DTSTART;TZID=Head office:20270323T090000'))).toEqual([
    '2027-03-23T03:30',
  ]);
});

test("a time without a zone is in the workspace's", () => {
  expect(listStarts(buildSyncEvent('DTSTART:20270323T100000'))).toEqual(['2027-03-23T01:00']);
});

test("a time without a zone is in the calendar's X-WR-TIMEZONE if it has one", () => {
  expect(listStarts('X-WR-TIMEZONE:Asia/Bangkok', buildSyncEvent('DTSTART:20270323T100000'))).toEqual([
    '2027-03-23T03:00',
  ]);
});

test.each([
  ['Asia/Seoul', '20270324T000000Z'],
  ['America/Chicago', '20270325T135959Z'],
  ['Asia/Seoul', '20270324'],
])('in %s, UNTIL=%s includes exactly the occurrences up to it', (zone, until) => {
  const event = buildSyncEvent(`DTSTART;TZID=${zone}:20270323T090000`, `RRULE:FREQ=DAILY;UNTIL=${until}`);

  expect(listStarts(event)).toHaveLength(2);
});

test.each([
  'EXDATE:20270324T000000Z',
  'EXDATE;TZID=Asia/Seoul:20270324T090000',
  'EXDATE;VALUE=DATE:20270324',
])('%s removes an occurrence', (line) => {
  const event = buildSyncEvent('DTSTART;TZID=Asia/Seoul:20270323T090000', 'RRULE:FREQ=DAILY;COUNT=3', line);

  expect(listStarts(event)).toEqual(['2027-03-23T00:00', '2027-03-25T00:00']);
});

test('RDATE adds occurrences to the first one', () => {
  const event = buildSyncEvent('DTSTART:20270323T090000Z', 'RDATE:20270401T100000Z,20270323T090000Z');

  expect(listStarts(event)).toEqual(['2027-03-23T09:00', '2027-04-01T10:00']);
});

test.each(['DTSTART;VALUE=DATE:20270323', 'DTSTART:20270323'])('%s is an all-day event', (line) => {
  expect(listStarts(buildSyncEvent(line))).toEqual(['2027-03-23']);
});

test('an all-day occurrence can be identified by its local midnight', () => {
  const starts = listStarts(
    buildSyncEvent('DTSTART;VALUE=DATE:20270323', 'RRULE:FREQ=WEEKLY;COUNT=2'),
    buildSyncEvent('RECURRENCE-ID;TZID=Korea Standard Time:20270330T000000', 'DTSTART;VALUE=DATE:20270331'),
  );

  expect(starts).toEqual(['2027-03-23', '2027-03-31']);
});

test('an all-day series includes the day whose local midnight is its UNTIL', () => {
  const event = buildSyncEvent('DTSTART;VALUE=DATE:20270323', 'RRULE:FREQ=DAILY;UNTIL=20270323T150000Z');

  expect(listStarts(event)).toEqual(['2027-03-23', '2027-03-24']);
});

test('a document whose component names have trailing spaces is refused, not read as empty', () => {
  const document = buildCalendar(buildSyncEvent('DTSTART:20270323')).replaceAll('\r\n', ' \r\n');

  expect(() => parseEventSeries(document, TIME_ZONE)).toThrow('Expected a VCALENDAR');
});

test('an override with RANGE=THISANDFUTURE moves the later occurrences too', () => {
  const starts = listStarts(
    buildSyncEvent('DTSTART:20270323T090000Z', 'RRULE:FREQ=DAILY;COUNT=3'),
    buildSyncEvent('RECURRENCE-ID;RANGE=THISANDFUTURE:20270324T090000Z', 'DTSTART:20270324T110000Z'),
  );

  expect(starts).toEqual(['2027-03-23T09:00', '2027-03-24T11:00', '2027-03-25T11:00']);
});

test.each(['PRIVATE', 'CONFIDENTIAL'])(
  'no text of a %s series or of its overrides leaves the analysis',
  (className) => {
    const analysis = analyzeAt(
      '2027-03-23T00:00:00.000Z',
      buildEvent(
        'UID:1',
        `CLASS:${className}`,
        'SUMMARY:Secret',
        'LOCATION:Secret',
        'DTSTART:20270323T090000Z',
        'RRULE:FREQ=DAILY;COUNT=2',
      ),
      buildEvent('UID:1', 'SUMMARY:Secret', 'RECURRENCE-ID:20270324T090000Z', 'DTSTART:20270324T100000Z'),
    );

    expect(analysis.reminders.map(({ alert }) => alert.title)).toEqual([null, null]);
    expect(JSON.stringify(analysis)).not.toContain('Secret');
  },
);

test('a rule that repeats every second is refused', () => {
  const event = buildSyncEvent('DTSTART:20200101T000000Z', 'RRULE:FREQ=SECONDLY');

  expect(() => analyzeAt('2027-03-23T00:00:00.000Z', event)).toThrow('too_complex');
});
