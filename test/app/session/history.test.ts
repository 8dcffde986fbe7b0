import { expect, test } from 'vitest';
import { sendRequest } from '@/api/http/send-request';
import { memberEndpoints } from '@/contract/members';
import { detectHistoryChange } from '@/server/src/modules/auth/history.service';
import { createAdmin } from '@/test/support/accounts';
import { createChatDevice } from '@/test/support/chat-device';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

/** Gives the table a new file, as `pg_restore` does. */
async function changeHistory() {
  await server.getContext().db.$client.query('vacuum full workspaces');
  await detectHistoryChange(server.getContext());
}

async function createSessionWithData() {
  const { session } = await createChatDevice(await createAdmin(server));
  const getStorage = () => session.store.getState().storage!;
  await getStorage().cache.setItem('room', 'cached');
  await getStorage().durable.setItem('draft', 'unsent');
  return { session, getStorage };
}

test('a new history erases the cache', async () => {
  const { session, getStorage } = await createSessionWithData();
  await changeHistory();
  await session.refreshAccessToken();
  expect(await getStorage().cache.getItem('room')).toBeNull();
});

test('a new history keeps unsent data', async () => {
  const { session, getStorage } = await createSessionWithData();
  await changeHistory();
  await session.refreshAccessToken();
  expect(await getStorage().durable.getItem('draft')).toBe('unsent');
});

test('a request with a cursor from the previous history is cancelled', async () => {
  const { session } = await createSessionWithData();
  await changeHistory();
  const request = session.runAuthorized((accessToken) =>
    sendRequest({ serverUrl: server.url, accessToken }, memberEndpoints.listMembers, {
      query: { sinceRev: 1 },
    }),
  );
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test('a server restart keeps the cache', async () => {
  const { session, getStorage } = await createSessionWithData();
  await server.restartServer();
  await session.refreshAccessToken();
  expect(await getStorage().cache.getItem('room')).toBe('cached');
});
