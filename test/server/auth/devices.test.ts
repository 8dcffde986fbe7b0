import { expect, test } from 'vitest';
import { deviceEndpoints } from '@/contract/devices';
import { describeUserAgent } from '@/server/src/modules/devices/user-agent';
import { createAdmin, refreshAccount, signInMember, type TestAccount } from '@/test/support/accounts';
import { createChatGroup } from '@/test/support/chat';
import { startChatDevice } from '@/test/support/chat-device';
import { listAuditEntries } from '@/test/support/organization';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

async function listDevices(caller: TestAccount, id = caller.id) {
  return (await caller.callEndpoint(deviceEndpoints.listDevices, { params: { id } })).devices;
}

async function signOutDevice(caller: TestAccount, target: TestAccount) {
  const deviceId = (await listDevices(target)).find(({ isCurrent }) => isCurrent)!.id;
  await caller.callEndpoint(deviceEndpoints.signOutDevice, { params: { id: target.id, deviceId } });
}

test('the list has the most recently active device first and marks the caller', async () => {
  const laptop = await createAdmin(server);
  await signInMember(server, laptop.member);
  expect((await listDevices(laptop)).map(({ isCurrent }) => isCurrent)).toEqual([false, true]);
});

test('a signed-out device leaves the list', async () => {
  const laptop = await createAdmin(server);
  await signOutDevice(laptop, await signInMember(server, laptop.member));
  expect(await listDevices(laptop)).toMatchObject([{ isCurrent: true }]);
});

test('a signed-out device cannot refresh its token', async () => {
  const laptop = await createAdmin(server);
  const phone = await signInMember(server, laptop.member);
  await signOutDevice(laptop, phone);
  await expect(refreshAccount(phone)).rejects.toMatchObject({ code: 'session_revoked' });
});

test('a device that an admin signs out erases its stored data', async () => {
  const { alice, bob } = await createChatGroup(server);
  const { deviceStorage } = await startChatDevice(bob);
  const listMemberKeys = async () => (await deviceStorage.getAllKeys()).filter((key) => key.includes(bob.id));
  await expect.poll(listMemberKeys).not.toEqual([]);
  await signOutDevice(alice, bob);
  await expect.poll(listMemberKeys).toEqual([]);
});

test("an admin's sign-out of another member's device is audited", async () => {
  const { alice, bob } = await createChatGroup(server);
  await signOutDevice(alice, bob);
  const [entry] = await listAuditEntries(alice);
  expect(entry).toMatchObject({ action: 'device_signed_out', values: { name: 'Bob Tanaka' } });
});

test.each([
  ['okhttp/4.12.0', null, 'Android'],
  ['Madang/1 CFNetwork/1568.100.1 Darwin/24.0.0', null, 'iOS'],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0', 'Firefox', 'Windows'],
  ['', null, null],
])('the user agent "%s" is described', (userAgent, browserName, systemName) => {
  expect(describeUserAgent(userAgent)).toMatchObject({ browserName, systemName });
});
