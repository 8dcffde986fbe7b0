import { test as baseTest, expect } from '../e2e/support';
import { buildCalendar, buildStartLine, buildSyncEvent } from '../support/calendars';
import { connectIntegration, listFeedMessages, testIntegration } from '../support/integrations';
import { createCertificate, CREDENTIALS, startRadicale, startRclone } from './support/dav-servers';

/** The schedule fires once a minute, and the job queue can notice it up to a minute late. */
const SCHEDULED_SCAN_TIMEOUT_MS = 150_000;
const EVENT_PATH = '/mina/team/sync.ics';

const test = baseTest.extend({
  certificate: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const certificate = await createCertificate();
      await provide(certificate);
      await certificate.removeFiles();
    },
    { scope: 'worker' },
  ],
  serverSettings: ({ certificate }, provide) =>
    provide({ OUTBOUND_ALLOW: '127.0.0.1', NODE_EXTRA_CA_CERTS: certificate.certificatePath }),
  radicale: async ({ certificate }, provide) => {
    const radicale = await startRadicale(certificate);
    await provide(radicale);
    await radicale.stopProgram();
  },
  rclone: async ({ certificate }, provide) => {
    const rclone = await startRclone(certificate);
    await provide(rclone);
    await rclone.stopProgram();
  },
});

async function connectCalendar(admin, { client }, fields) {
  await client.request({ method: 'MKCALENDAR', url: '/mina/team/' });
  return connectIntegration(admin, { kind: 'calendar', ...CREDENTIALS, ...fields });
}

async function connectDrive(admin, { client, url }, fields = {}) {
  await client.request({ method: 'MKCOL', url: '/팀 문서' });
  await client.put('/팀 문서/plan.txt', 'first');
  return connectIntegration(admin, { kind: 'drive', url: `${url}/팀 문서`, ...CREDENTIALS, ...fields });
}

function putEvent({ client }, ...lines) {
  return client.put(EVENT_PATH, buildCalendar(buildSyncEvent(...lines)), {
    headers: { 'content-type': 'text/calendar' },
  });
}

async function listAlerts(admin) {
  return (await listFeedMessages(admin)).map(({ alert }) => alert).filter(({ type }) => type !== 'test');
}

const CALENDAR_ADDRESSES = {
  'a CalDAV server': (url) => url,
  'a CalDAV account': (url) => `${url}/mina/`,
  'one calendar': (url) => `${url}/mina/team/`,
  'a webcal link': (url) => `${url.replace('https:', 'webcal:')}/mina/team/`,
};

for (const [description, buildAddress] of Object.entries(CALENDAR_ADDRESSES)) {
  test(`Radicale: ${description} reports an added, moved and cancelled event`, async ({
    admin,
    radicale,
  }) => {
    const calendar = await connectCalendar(admin, radicale, { url: buildAddress(radicale.url) });
    const nextYear = new Date().getFullYear() + 1;

    for (const day of ['10', '11']) {
      await putEvent(radicale, `DTSTART:${nextYear}03${day}T090000Z`);
      await testIntegration(admin, calendar);
    }
    await radicale.client.delete(EVENT_PATH);
    await testIntegration(admin, calendar);

    expect((await listAlerts(admin)).map(({ type }) => type)).toEqual([
      'event_added',
      'event_moved',
      'event_cancelled',
    ]);
  });
}

test('Radicale: a scheduled scan posts the reminder of a recurring event', async ({ admin, radicale }) => {
  await connectCalendar(admin, radicale, { url: radicale.url });

  await putEvent(radicale, buildStartLine(new Date(Date.now() + 9 * 60_000)), 'RRULE:FREQ=WEEKLY');

  await expect
    .poll(() => listAlerts(admin), { timeout: SCHEDULED_SCAN_TIMEOUT_MS })
    .toMatchObject([
      { type: 'event_added', isRecurring: true },
      { type: 'event_reminder', title: 'Weekly sync' },
    ]);
});

test('Radicale: a wrong password is shown as the cause', async ({ admin, radicale }) => {
  const calendar = await connectCalendar(admin, radicale, { url: radicale.url, password: 'wrong' });

  expect(calendar.errorCause).toBe('unauthorized');
});

test('Radicale: a mistyped calendar path does not connect the whole account', async ({ admin, radicale }) => {
  const calendar = await connectCalendar(admin, radicale, { url: `${radicale.url}/mina/taem/` });

  expect(calendar.errorCause).toBe('not_found');
});

test('rclone: new and changed files are reported with links that download them', async ({
  admin,
  rclone,
}) => {
  const drive = await connectDrive(admin, rclone);

  await rclone.client.request({ method: 'MKCOL', url: '/팀 문서/2027' });
  await rclone.client.put('/팀 문서/2027/3분기 báo cáo (1).xlsx', 'report');
  await rclone.client.put('/팀 문서/plan.txt', 'second');
  await testIntegration(admin, drive);

  const alerts = await listAlerts(admin);
  expect(alerts).toMatchObject([
    { type: 'file_added', path: '2027/3분기 báo cáo (1).xlsx' },
    { type: 'file_changed', path: 'plan.txt' },
  ]);
  expect((await rclone.client.get(alerts[0].url)).data).toBe('report');
});

test('rclone: a wrong password is shown as the cause', async ({ admin, rclone }) => {
  const drive = await connectDrive(admin, rclone, { password: 'wrong' });

  expect(drive.errorCause).toBe('unauthorized');
});
