import { expect, test } from 'vitest';
import { integrationEndpoints } from '@/contract/integrations';
import { enqueueDueScans } from '@/server/src/modules/integrations/integrations.jobs';
import { integrations } from '@/server/src/modules/integrations/integrations.tables';
import { createSource } from '@/server/src/modules/integrations/source';
import { testIntegration } from '@/test/support/integrations';
import { connectSource, setUpScanServer } from './scan-setup';

const server = setUpScanServer();
const CREDENTIALS = { username: 'mina@example.com', password: '100%41 비밀:@/' };

function connectDrive(fields = {}) {
  return connectSource(server, {
    kind: 'drive',
    path: '/team',
    state: { files: { '/team/plan.txt': 1 } },
    ...fields,
  });
}

async function scanAfterChange(drive, files) {
  Object.assign(drive.state.files, files);
  await drive.runScan();
  return drive.listAlerts();
}

function updateDrive({ admin, integration }, body) {
  return admin.callEndpoint(integrationEndpoints.updateIntegration, { params: { id: integration.id }, body });
}

test('existing files are not reported', async () => {
  expect(await scanAfterChange(await connectDrive(), {})).toEqual([]);
});

test('a new file in a subdirectory is reported with its link', async () => {
  const drive = await connectDrive(CREDENTIALS);

  expect(await scanAfterChange(drive, { '/team/3분기/a #1.txt': 1 })).toEqual([
    { type: 'file_added', path: '3분기/a #1.txt', url: `${drive.url}/team/3%EB%B6%84%EA%B8%B0/a%20%231.txt` },
  ]);
});

test('a changed file is reported', async () => {
  expect(await scanAfterChange(await connectDrive(), { '/team/plan.txt': 2 })).toMatchObject([
    { type: 'file_changed', path: 'plan.txt' },
  ]);
});

test('hidden and temporary files are not reported', async () => {
  const files = { '/team/.git/HEAD': 1, '/team/~$plan.docx': 1, '/team/video.mp4.part': 1 };

  expect(await scanAfterChange(await connectDrive(), files)).toEqual([]);
});

test('a bulk change is one summary', async () => {
  const drive = await connectDrive();

  expect(
    await scanAfterChange(drive, { '/team/a': 1, '/team/b': 1, '/team/c': 1, '/team/plan.txt': 2 }),
  ).toEqual([
    {
      type: 'drive_summary',
      counts: [
        { type: 'file_added', count: 3 },
        { type: 'file_changed', count: 1 },
      ],
      sampleNames: ['a', 'b', 'c'],
      url: `${drive.url}/team/`,
    },
  ]);
});

test('a Nextcloud file gets its internal link', async () => {
  const drive = await connectDrive({
    path: '/remote.php/dav/files/mina/',
    state: { extraProperties: '<oc:fileid>42</oc:fileid>' },
  });

  expect(await scanAfterChange(drive, { '/remote.php/dav/files/mina/a.txt': 1 })).toMatchObject([
    { url: `${drive.url}/index.php/f/42` },
  ]);
});

test('concurrent scans post an alert once', async () => {
  const drive = await connectDrive();
  drive.state.files['/team/new.txt'] = 1;

  await Promise.all([drive.runScan(), drive.runScan(), drive.runScan()]);

  expect(await drive.listAlerts()).toHaveLength(1);
});

test.each([
  [401, 'unauthorized'],
  [404, 'not_found'],
  [405, 'invalid_response'],
  [503, 'server_error'],
])('status %i is shown as %s', async (failureStatus, errorCause) => {
  const { integration } = await connectDrive({ state: { failureStatus } });

  expect(integration).toMatchObject({ status: 'error', errorCause });
});

test('a failed test posts nothing', async () => {
  const drive = await connectDrive();
  drive.state.failureStatus = 401;

  expect(await testIntegration(drive.admin, drive.integration)).toMatchObject({ errorCause: 'unauthorized' });
  expect(await drive.listAlerts()).toEqual([]);
});

test('a change made during an outage is reported after it', async () => {
  const drive = await connectDrive();
  drive.state.failureStatus = 503;
  await scanAfterChange(drive, { '/team/new.txt': 1 });

  drive.state.failureStatus = 0;

  expect(await scanAfterChange(drive, {})).toMatchObject([{ path: 'new.txt' }]);
});

test('after a 403 on a subdirectory, only the changes in it are reported', async () => {
  const drive = await connectDrive({ state: { files: { '/team/hr/old.txt': 1 } } });
  drive.state.forbiddenPath = '/team/hr/';
  await scanAfterChange(drive, { '/team/hr/new.txt': 1 });

  drive.state.forbiddenPath = '';

  expect(await scanAfterChange(drive, {})).toMatchObject([{ type: 'file_added', path: 'hr/new.txt' }]);
});

test('the existing files of a subdirectory that the first scan could not read are not reported', async () => {
  const drive = await connectDrive({
    state: { files: { '/team/hr/old.txt': 1 }, forbiddenPath: '/team/hr/' },
  });

  drive.state.forbiddenPath = '';

  expect(await scanAfterChange(drive, {})).toEqual([]);
});

test('credentials are sent as typed', async () => {
  const { state } = await connectDrive(CREDENTIALS);

  expect(state.lastAuthorization).toBe(
    `Basic ${Buffer.from('mina@example.com:100%41 비밀:@/').toString('base64')}`,
  );
});

test('credentials are not sent to another origin that a DAV response names', async () => {
  const otherServer = await connectDrive(CREDENTIALS);
  const source = createSource(server.getContext(), new URL(server.url.replace('//', '//mina:secret@')));

  await source.fetch(`${otherServer.url}/calendar.ics`);

  expect(otherServer.state.lastAuthorization).toBeUndefined();
});

test('the address and credentials are neither stored nor returned as plain text', async () => {
  const { integration } = await connectDrive({
    path: '/hidden-path',
    username: 'hidden-name',
    password: 'hidden-password',
  });

  const rows = await server.getContext().db.select().from(integrations);

  expect(JSON.stringify([rows, integration])).not.toContain('hidden-');
});

test('renaming keeps the address and credentials', async () => {
  const drive = await connectDrive(CREDENTIALS);
  drive.state.lastAuthorization = undefined;

  await updateDrive(drive, { label: 'Renamed' });

  expect(drive.state.lastAuthorization).toMatch(/^Basic /);
});

test('a new address does not inherit the stored credentials', async () => {
  const drive = await connectDrive(CREDENTIALS);

  await updateDrive(drive, { label: 'Moved', url: `${drive.url}/other` });

  expect(drive.state.lastAuthorization).toBeUndefined();
});

test('the job queue clears an error once the service recovers', async () => {
  // The servers of the earlier tests are closed.
  await server.getContext().db.update(integrations).set({ scanDueAt: null });
  const drive = await connectDrive({ state: { failureStatus: 503 } });
  drive.state.failureStatus = 0;

  await enqueueDueScans(server.getContext());

  await expect.poll(drive.getErrorCause).toBeNull();
});
