import { listAxeViolations } from './screens/screen-checks';
import { expect, PHONE_WIDTH, test } from './support';
import {
  createCallRoom,
  createMediaLaunchOptions,
  expectDecodingStreams,
  joinCall,
  MEDIA_PERMISSIONS,
  pressButton,
  shareScreen,
} from './support/calls';
import { setVisibility } from './support/visibility';

const DEVICE = { width: PHONE_WIDTH, permissions: MEDIA_PERMISSIONS };

test.use({ launchOptions: createMediaLaunchOptions() });
// One worker runs these in order, so that only one call encodes video at a time.
test.describe.configure({ mode: 'default', timeout: 180_000 });

test("three participants decode each other's audio, video and shared screen", async ({ admin, openPage }) => {
  const { accounts, roomPath } = await createCallRoom(admin, 'group', ['Bob Tanaka', 'Carol Nguyen']);
  const pages = await Promise.all(accounts.map((account) => openPage(account, roomPath, DEVICE)));
  const [presenter, ...viewers] = pages;

  await joinCall(presenter, 'Video meeting');
  await Promise.all(viewers.map((page) => joinCall(page, 'Answer')));
  await Promise.all(pages.map((page) => expectDecodingStreams(page, { audio: 2, video: 2 })));
  await shareScreen(presenter);

  await Promise.all(viewers.map((page) => expectDecodingStreams(page, { audio: 2, video: 3 })));
  await expect(viewers[0].getByRole('group', { name: 'Alice Park’s screen' })).toBeVisible();
});

test('a viewer zooms into a shared screen', async ({ admin, openPage }) => {
  const { accounts, roomPath } = await createCallRoom(admin, 'direct', ['Bob Tanaka']);
  const [presenter, viewer] = await Promise.all(
    accounts.map((account) => openPage(account, roomPath, DEVICE)),
  );
  await joinCall(presenter, 'Video meeting');
  await joinCall(viewer, 'Answer');
  await shareScreen(presenter);
  const stage = viewer.getByRole('group', { name: 'Alice Park’s screen' });

  await stage.getByRole('button', { name: 'Zoom' }).click();

  await expect
    .poll(async () => (await stage.locator('video').boundingBox())?.width)
    .toBeGreaterThan(2 * PHONE_WIDTH);
});

test('acceptance check 10: a refused microphone joins muted with a grant prompt, until it is granted', async ({
  admin,
  openPage,
}) => {
  const { accounts, roomPath } = await createCallRoom(admin, 'channel', ['Bob Tanaka']);
  const caller = await openPage(admin, roomPath, DEVICE);
  const listener = await openPage(accounts[1], roomPath, { ...DEVICE, permissions: ['camera'] });
  await joinCall(caller, 'Voice call');

  await joinCall(listener, 'Join');

  await expect(listener.getByRole('button', { name: 'Grant in settings' })).toBeVisible();
  await expect(caller.getByRole('group', { name: 'Bob Tanaka' }).getByLabel('Muted')).toBeVisible();
  await expectDecodingStreams(listener, { audio: 1, video: 0 });

  await listener.context().grantPermissions(MEDIA_PERMISSIONS);
  await pressButton(listener, 'Unmute');
  await expectDecodingStreams(caller, { audio: 1, video: 0 });
});

test('an incoming call, the call screen and the call bar have no axe violations', async ({
  admin,
  openPage,
}) => {
  const { accounts, roomPath } = await createCallRoom(admin, 'direct', ['Bob Tanaka']);
  const [caller, callee] = await Promise.all(accounts.map((account) => openPage(account, roomPath, DEVICE)));

  await joinCall(caller, 'Voice call');
  await callee.getByRole('alertdialog').waitFor();
  expect(await listAxeViolations(callee)).toEqual([]);
  expect(await listAxeViolations(caller)).toEqual([]);

  await pressButton(caller, 'Back');
  await caller.getByRole('button', { name: 'Return to the call' }).waitFor();
  expect(await listAxeViolations(caller)).toEqual([]);
});

test('a call continues in the call bar while the member uses another screen', async ({ admin, openPage }) => {
  const { accounts, roomPath } = await createCallRoom(admin, 'direct', ['Bob Tanaka']);
  const [caller, callee] = await Promise.all(accounts.map((account) => openPage(account, roomPath, DEVICE)));
  await joinCall(caller, 'Voice call');
  await joinCall(callee, 'Answer');

  await pressButton(caller, 'Back');

  await expect(caller.getByRole('button', { name: 'Return to the call' })).toBeVisible();
  await expect(caller.getByRole('textbox')).toBeEditable();
  await Promise.all([caller, callee].map((page) => expectDecodingStreams(page, { audio: 1, video: 0 })));
});

test("a hidden tab shows the call's notification, whose End leaves the call", async ({ admin, openPage }) => {
  const { roomPath } = await createCallRoom(admin, 'channel', []);
  const permissions = [...MEDIA_PERMISSIONS, 'notifications'];
  const page = await openPage(admin, roomPath, { ...DEVICE, permissions, serviceWorkers: 'allow' });
  await joinCall(page, 'Voice call');
  await page.evaluate('navigator.serviceWorker.ready');
  const [worker] = page.context().serviceWorkers();
  const listActionTitles = () =>
    worker.evaluate(`registration.getNotifications().then((notifications) =>
      notifications.flatMap(({ actions }) => actions.map(({ title }) => title)))`);

  await setVisibility(page, 'hidden');
  await expect.poll(listActionTitles).toEqual(['Return', 'End']);
  await worker.evaluate(`registration.getNotifications().then(([notification]) => {
    const event = new NotificationEvent('notificationclick', { notification, action: 'end' });
    dispatchEvent(Object.assign(event, { waitUntil() {} }));
  })`);

  await expect(page.getByText(/call ended/i)).toBeVisible();
  await expect.poll(listActionTitles).toEqual([]);
});
