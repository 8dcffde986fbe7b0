import { sendRequest } from '@/api/http/send-request';
import { createSessionClient } from '@/api/session/session-client';
import { createProcessLock } from '@/api/storage/process-lock';
import { authEndpoints } from '@/contract/auth';
import { workspaceEndpoints } from '@/contract/workspaces';
import { createMemoryDeviceStorage } from '../../fakes/memory-device-storage';
import { type TestAccount, verifyEmail } from '../../support/accounts';

/** A phone signed in as `account`, holding one cached value and one draft. */
export async function createSignedInDevice({ server, member }: TestAccount) {
  const serverUrl = server.url;
  const platform = {
    usesCookie: false,
    defaultServerUrl: null,
    deviceStorage: createMemoryDeviceStorage(),
    credentialStorage: createMemoryDeviceStorage(),
    runExclusive: createProcessLock(),
  };
  const device = {
    platform,
    session: createSessionClient(platform),
    getState: () => device.session.store.getState(),
    getRefreshToken: () => platform.credentialStorage.items.get('refresh-token'),
    listStoredValues: () => [...platform.deviceStorage.items.values()].filter((value) => /^\w+$/.test(value)),
    fetchWorkspace: () =>
      device.session.runAuthorized((accessToken) =>
        sendRequest({ serverUrl, accessToken }, workspaceEndpoints.getWorkspace),
      ),
    async restartApp() {
      device.session = createSessionClient(platform);
      await device.session.restoreSession();
    },
  };

  const { ticket } = await verifyEmail(server, member.email);
  const body = { ticket, workspaceId: member.workspaceId };
  await device.session.signIn(serverUrl, () =>
    sendRequest({ serverUrl }, authEndpoints.createSession, { body }),
  );
  await device.getState().storage!.cache.setItem('room', 'cached');
  await device.getState().storage!.durable.setItem('draft', 'draft');
  return device;
}
