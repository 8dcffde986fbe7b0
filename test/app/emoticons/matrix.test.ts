import { expect, onTestFinished, test } from 'vitest';
import { listMatrixPacks } from '@/services/emoticons/matrix-packs';
import { type MatrixCredential, runMatrixSession } from '@/services/emoticons/matrix-session';
import { MATRIX_ACCOUNT, startHomeserver } from '../../fakes/matrix-homeserver';

const { userId, password, accessToken } = MATRIX_ACCOUNT;
const PASSWORD_CREDENTIAL: MatrixCredential = { userId, method: 'password', secret: password };
const images = { wave: { url: 'mxc://matrix.test/wave' } };

async function setUpHomeserver(content: Parameters<typeof startHomeserver>[0] = {}) {
  const homeserver = await startHomeserver(content);
  onTestFinished(homeserver.close);
  return homeserver;
}

async function listPackNames(homeserverUrl: string, credential = PASSWORD_CREDENTIAL) {
  const packs = await runMatrixSession(homeserverUrl, credential, listMatrixPacks);
  return packs.map((pack) => pack.name);
}

async function loadPersonalImage(url: string) {
  const homeserver = await setUpHomeserver({
    accountData: { 'im.ponies.user_emotes': { images: { wave: { url } } } },
    media: { 'matrix.test/wave': Buffer.from([1, 2, 3]) },
  });
  return runMatrixSession(homeserver.url, PASSWORD_CREDENTIAL, async (session) => {
    const [pack] = await listMatrixPacks(session);
    return pack!.images[0]!.loadBytes();
  });
}

test.each([
  ['m.image_pack.rooms', 'm.room.image_pack'],
  ['im.ponies.emote_rooms', 'im.ponies.room_emotes'],
])('reads a room pack that %s enables and %s defines', async (enablingType, packType) => {
  const homeserver = await setUpHomeserver({
    accountData: { [enablingType]: { rooms: { '!a:matrix.test': { 'cats/1': {} } } } },
    roomState: { [`!a:matrix.test/${packType}/cats/1`]: { images, pack: { display_name: 'Cats' } } },
  });
  expect(await listPackNames(homeserver.url)).toEqual(['Cats']);
});

test('a pack without a display name takes the name of its room', async () => {
  const homeserver = await setUpHomeserver({
    accountData: { 'm.image_pack.rooms': { rooms: { '!a': { '': {} } } } },
    roomState: { '!a/m.room.image_pack/': { images }, '!a/m.room.name/': { name: 'Sticker club' } },
  });
  expect(await listPackNames(homeserver.url)).toEqual(['Sticker club']);
});

test('a pack that is enabled under both event types is read once', async () => {
  const enabledPacks = { rooms: { '!a': { cats: {} } } };
  const homeserver = await setUpHomeserver({
    accountData: { 'm.image_pack.rooms': enabledPacks, 'im.ponies.emote_rooms': enabledPacks },
    roomState: { '!a/m.room.image_pack/cats': { images } },
  });
  expect(await listPackNames(homeserver.url)).toEqual(['cats']);
});

test('downloads an image through the authenticated media endpoint', async () => {
  expect(await loadPersonalImage('mxc://matrix.test/wave')).toEqual(new Uint8Array([1, 2, 3]));
});

test.each(['mxc://matrix.test/deleted', 'mxc://matrix.test/wave/../wave', 'not a URI'])(
  'skips the image at %s',
  async (url) => {
    expect(await loadPersonalImage(url)).toBeUndefined();
  },
);

test('logs out the session that a password opened', async () => {
  const homeserver = await setUpHomeserver();
  await listPackNames(homeserver.url);
  expect([...homeserver.accessTokens]).toEqual([accessToken]);
});

test('leaves a pasted access token valid', async () => {
  const homeserver = await setUpHomeserver();
  await listPackNames(homeserver.url, { userId, method: 'accessToken', secret: accessToken });
  expect([...homeserver.accessTokens]).toEqual([accessToken]);
});

test.each(['password', 'accessToken'] as const)('reports a wrong %s', async (method) => {
  const homeserver = await setUpHomeserver();
  await expect(listPackNames(homeserver.url, { userId, method, secret: 'wrong' })).rejects.toMatchObject({
    code: 'credential_refused',
  });
});

test('reports an address that is not a homeserver', async () => {
  const homeserver = await setUpHomeserver();
  await expect(listPackNames(`${homeserver.url}/blog`)).rejects.toMatchObject({
    code: 'homeserver_unreachable',
  });
});
