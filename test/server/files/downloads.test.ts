import { parse as parseContentDisposition } from 'content-disposition';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAdmin, type TestAccount, verifyEmail } from '../../support/accounts';
import { createApiClient } from '../../support/api-client';
import { downloadFile, uploadFile } from '../../support/files';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let owner: TestAccount;
let fileId: string;

beforeAll(async () => {
  owner = await createAdmin(server);
  fileId = (await uploadFile(owner, { content: '0123456789' })).id;
});

test.each(['NFC', 'NFD'])(
  'a name uploaded in %s is the same in the file and in its download',
  async (form) => {
    const name = '3분기 báo cáo (1).xlsx';
    const file = await uploadFile(owner, { name: name.normalize(form) });
    const { headers } = await downloadFile(owner, file.id);
    expect(file.name).toBe(name);
    expect(parseContentDisposition(headers['content-disposition']).parameters.filename).toBe(name);
  },
);

test.each(['text/html', 'image/svg+xml', 'text/javascript', 'application/xhtml+xml'])(
  '%s is served as an attachment that cannot run',
  async (mime) => {
    const file = await uploadFile(owner, { mime, content: '<script>document.title = 1</script>' });
    expect((await downloadFile(owner, file.id)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  },
);

describe('ranges', () => {
  test.each([
    ['bytes=2-4', '234', 'bytes 2-4/10'],
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=-2', '89', 'bytes 8-9/10'],
  ])('%s returns %s', async (range, expectedContent, expectedRange) => {
    expect(await downloadFile(owner, fileId, { range })).toMatchObject({
      status: 206,
      data: Buffer.from(expectedContent),
      headers: { 'content-range': expectedRange },
    });
  });

  test('a range past the end is refused with 416', async () => {
    const response = await downloadFile(owner, fileId, { range: 'bytes=10-' });
    expect(response).toMatchObject({ status: 416, headers: { 'content-range': 'bytes */10' } });
  });

  test('a range with a stale If-Range returns the whole file', async () => {
    const response = await downloadFile(owner, fileId, { range: 'bytes=2-4', 'if-range': '"other"' });
    expect(response.status).toBe(200);
  });
});

test('a cached copy is revalidated with 304', async () => {
  const { headers } = await downloadFile(owner, fileId);
  expect((await downloadFile(owner, fileId, { 'if-none-match': headers.etag })).status).toBe(304);
});

test('a revalidation does not read the storage', async () => {
  const { headers } = await downloadFile(owner, fileId);
  const readObject = vi.spyOn(server.getContext().fileStorage, 'readObject');
  onTestFinished(() => readObject.mockRestore());

  await downloadFile(owner, fileId, { 'if-none-match': headers.etag });

  expect(readObject).not.toHaveBeenCalled();
});

describe('the file cookie', () => {
  async function signInBrowser() {
    const account = await createAdmin(server);
    const { sendRequest } = createApiClient(server.url);
    const { ticket } = await verifyEmail(server, account.member.email);
    const data = { ticket, workspaceId: account.member.workspaceId, useCookie: true };
    const response = await sendRequest({ method: 'post', url: '/auth/session', data });
    const cookie = response.headers['set-cookie']!.map((line: string) => line.split(';')[0]).join('; ');
    return {
      fileUrl: `/files/${(await uploadFile(account)).id}`,
      getStatus: async (url: string) => (await sendRequest({ url, headers: { cookie } })).status,
      signOut: () =>
        sendRequest({
          method: 'post',
          url: '/auth/sign-out',
          data: { useCookie: true },
          headers: { cookie },
        }),
    };
  }

  test('reads a file without a bearer token', async () => {
    const browser = await signInBrowser();
    expect(await browser.getStatus(browser.fileUrl)).toBe(200);
  });

  test('is accepted by no other endpoint', async () => {
    const browser = await signInBrowser();
    expect(await browser.getStatus('/members')).toBe(401);
  });

  test('stops working at sign-out', async () => {
    const browser = await signInBrowser();
    await browser.signOut();
    expect(await browser.getStatus(browser.fileUrl)).toBe(401);
  });
});
