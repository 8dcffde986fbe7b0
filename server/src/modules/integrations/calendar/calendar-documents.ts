import dayjs from 'dayjs';
import { createAccount, fetchCalendarObjects, fetchCalendars, propfind } from 'tsdav';
import { createStatusError } from '../scan-error';
import type { Source } from '../source';

/** An event that is moved out of the queried period looks cancelled, so the period is long. */
const QUERIED_PAST_DAY_COUNT = 60;
const QUERIED_FUTURE_YEAR_COUNT = 10;

async function discoverCalendarUrls({ url, fetch }: Source): Promise<string[]> {
  const account = await createAccount({ account: { accountType: 'caldav', serverUrl: url }, fetch });
  return (await fetchCalendars({ account, fetch })).map((calendar) => calendar.url);
}

/** Returns `undefined` unless the address is a CalDAV calendar, account or server. */
async function findCalendarUrls(source: Source): Promise<string[] | undefined> {
  const [resource] = await propfind({ ...source, props: { 'd:resourcetype': {} }, depth: '0' });
  if (resource?.props?.resourcetype?.calendar) return [source.url];
  // A mistyped calendar path must not connect the whole account, so discovery needs a DAV resource or a bare host.
  const isAccount = (resource?.ok && resource.props) || new URL(source.url).pathname === '/';
  return isAccount ? discoverCalendarUrls(source) : undefined;
}

async function fetchCalendarEvents({ fetch }: Source, url: string, now: Date): Promise<string[]> {
  const objects = await fetchCalendarObjects({
    calendar: { url },
    timeRange: {
      start: dayjs(now).subtract(QUERIED_PAST_DAY_COUNT, 'day').toISOString(),
      end: dayjs(now).add(QUERIED_FUTURE_YEAR_COUNT, 'year').toISOString(),
    },
    // By default, tsdav omits objects whose names lack ".ics".
    urlFilter: () => true,
    useMultiGet: false,
    fetch,
  });
  return objects.map(({ data }) => String(data));
}

/** Returns the iCalendar documents at an iCalendar address, in a CalDAV calendar, or in all of an account's. */
export async function fetchCalendarDocuments(source: Source, now: Date): Promise<string[]> {
  const response = await source.fetch(source.url, { headers: { accept: 'text/calendar, */*' } });
  const text = (await response.text()).trim();
  if (response.ok && /^BEGIN:VCALENDAR/i.test(text)) return [text];

  const calendarUrls = await findCalendarUrls(source);
  if (!calendarUrls) throw createStatusError(response.status);
  const documentsByCalendar: string[][] = [];
  for (const url of calendarUrls) documentsByCalendar.push(await fetchCalendarEvents(source, url, now));
  return documentsByCalendar.flat();
}
