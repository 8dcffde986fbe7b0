import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyzeCalendar } from '@/server/src/modules/integrations/calendar/calendar-analysis';
import { buildCalendar, buildEvent, buildStartLine, buildSyncEvent } from '@/test/support/calendars';

const NOW = '2027-03-22T00:00:00.000Z';
const SINGLE_EVENT = buildSyncEvent('DTSTART:20270323T090000Z');
const WEEKLY_LINES = ['DTSTART:20270105T090000Z', 'RRULE:FREQ=WEEKLY'];
const WEEKLY_EVENT = buildSyncEvent(...WEEKLY_LINES);

function listChanges(previousEvents, currentEvents, now = NOW) {
  const timeZone = 'Asia/Seoul';
  const { series } = analyzeCalendar({ documents: [buildCalendar(...previousEvents)], now: NOW, timeZone });
  return analyzeCalendar({
    documents: [buildCalendar(...currentEvents)],
    previousSeries: series,
    now,
    timeZone,
  }).changes;
}

test('a new event is reported', () => {
  expect(listChanges([], [SINGLE_EVENT])).toEqual([
    {
      type: 'event_added',
      title: 'Weekly sync',
      location: null,
      start: '2027-03-23T09:00:00.000Z',
      isRecurring: false,
    },
  ]);
});

test('a new event in the past is not reported', () => {
  expect(listChanges([], [buildSyncEvent('DTSTART:20270321T090000Z')])).toEqual([]);
});

test.each(['20270324', '20300101', '20270101'])(
  'an event that is moved to %s is reported as moved',
  (date) => {
    expect(listChanges([SINGLE_EVENT], [buildSyncEvent(`DTSTART:${date}T090000Z`)])).toMatchObject([
      { type: 'event_moved', previousStart: '2027-03-23T09:00:00.000Z' },
    ]);
  },
);

test.each([
  ['deleted', []],
  ['marked CANCELLED', [buildSyncEvent('DTSTART:20270323T090000Z', 'STATUS:CANCELLED')]],
])('an event that is %s is reported as cancelled', (description, currentEvents) => {
  expect(listChanges([SINGLE_EVENT], currentEvents)).toMatchObject([
    { type: 'event_cancelled', title: 'Weekly sync' },
  ]);
});

test('a new title alone is not reported', () => {
  expect(listChanges([WEEKLY_EVENT], [buildEvent('UID:sync', 'SUMMARY:Renamed', ...WEEKLY_LINES)])).toEqual(
    [],
  );
});

test('a new UID alone is not reported', () => {
  expect(
    listChanges([WEEKLY_EVENT], [buildEvent('UID:other', 'SUMMARY:Weekly sync', ...WEEKLY_LINES)]),
  ).toEqual([]);
});

test.each([
  ['event_added', [], [WEEKLY_EVENT]],
  ['event_moved', [buildSyncEvent('DTSTART:20270105T080000Z', 'RRULE:FREQ=WEEKLY')], [WEEKLY_EVENT]],
  ['event_cancelled', [WEEKLY_EVENT], []],
  ['event_cancelled', [WEEKLY_EVENT], [buildSyncEvent(...WEEKLY_LINES, 'STATUS:CANCELLED')]],
])('a change to a whole series is one %s alert', (type, previousEvents, currentEvents) => {
  expect(listChanges(previousEvents, currentEvents)).toMatchObject([
    { type, start: '2027-03-23T09:00:00.000Z', isRecurring: true },
  ]);
});

test.each([
  ['EXDATE', [buildSyncEvent(...WEEKLY_LINES, 'EXDATE:20271228T090000Z')]],
  [
    'a cancelled override',
    [
      WEEKLY_EVENT,
      buildSyncEvent('RECURRENCE-ID:20271228T090000Z', 'DTSTART:20271228T090000Z', 'STATUS:CANCELLED'),
    ],
  ],
])('%s cancels one occurrence', (description, currentEvents) => {
  expect(listChanges([WEEKLY_EVENT], currentEvents)).toMatchObject([
    { type: 'event_cancelled', start: '2027-12-28T09:00:00.000Z', isRecurring: false },
  ]);
});

test('the passage of time is never reported as a change', () => {
  const instant = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
  const rule = fc.constantFrom(
    'DAILY;COUNT=9',
    'WEEKLY;BYDAY=MO,FR',
    'MONTHLY',
    'YEARLY',
    'WEEKLY;UNTIL=20280101T000000Z',
  );
  fc.assert(
    fc.property(
      instant,
      fc.option(rule),
      instant.filter((date) => date > new Date(NOW)),
      (start, frequency, later) => {
        const lines = [buildStartLine(start), ...(frequency ? [`RRULE:FREQ=${frequency}`] : [])];
        const editedEvent = buildSyncEvent(...lines, 'LOCATION:Room 2');

        expect(listChanges([buildSyncEvent(...lines)], [editedEvent], later.toISOString())).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 50 },
  );
});
