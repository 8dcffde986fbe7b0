import { afterAll, describe, expect, test, vi } from 'vitest';
import { departmentEndpoints } from '@/contract/departments';
import { createMentionToken } from '@/contract/mentions';
import { postEndpoints } from '@/contract/posts';
import { extractText } from '@/server/src/modules/search/indexing/text-extraction';
import { createAdmin, deactivateMember, inviteMember } from '@/test/support/accounts';
import { createChatGroup } from '@/test/support/chat';
import { uploadFile } from '@/test/support/files';
import { createDocx, createJapanesePdf, createPdf, createPost, searchWorkspace } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

// The text extractor is a child process, and here it runs from TypeScript source.
vi.stubEnv('NODE_OPTIONS', '--import tsx');
afterAll(() => vi.unstubAllEnvs());

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100' });

async function searchBodies(account, query, options) {
  return (await searchWorkspace(account, query, options)).messages.map(({ body }) => body);
}

describe('messages', () => {
  test('matches with the typed accent come first', async () => {
    const { alice, room } = await createChatGroup(server);
    for (const body of ['bán hàng', 'bạn ơi']) await alice.sendMessage(room.id, body);
    expect(await searchBodies(alice, 'bán')).toEqual(['bán hàng', 'bạn ơi']);
  });

  test('an edit takes effect at once', async () => {
    const { alice, room } = await createChatGroup(server);
    const { id } = await alice.sendMessage(room.id, 'draft');
    await searchBodies(alice, 'draft');
    await alice.editMessage(id, 'final');
    expect([await searchBodies(alice, 'draft'), await searchBodies(alice, 'final')]).toEqual([[], ['final']]);
  });

  test('a message sent just before a restart is found', async () => {
    const { alice, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, 'persisted');
    await server.restartServer();
    expect(await searchBodies(alice, 'persisted')).toEqual(['persisted']);
  });

  test('paging returns each message once, across index batches', async () => {
    const { alice, room } = await createChatGroup(server);
    const sent = await Promise.all(Array.from({ length: 1050 }, () => alice.sendMessage(room.id, 'invoice')));
    const foundIds = [];
    for (let hasMore = true; hasMore;) {
      const page = await searchWorkspace(alice, 'invoice', { group: 'messages', offset: foundIds.length });
      foundIds.push(...page.messages.map(({ id }) => id));
      hasMore = page.groupsWithMore.includes('messages');
    }
    expect(foundIds).toEqual(sent.sort((left, right) => right.seq - left.seq).map(({ id }) => id));
  });

  test('the sender filter keeps only that sender', async () => {
    const { alice, bob, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, 'plan A');
    await bob.sendMessage(room.id, 'plan B');
    expect(await searchBodies(alice, 'plan', { senderId: bob.id })).toEqual(['plan B']);
  });

  test('the room filter keeps only that room', async () => {
    const { alice, bob, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, 'plan A');
    await alice.sendMessage((await alice.createRoom('direct', [bob])).id, 'plan B');
    expect(await searchBodies(alice, 'plan', { roomId: room.id })).toEqual(['plan A']);
  });

  test('the date filters include their bounds', async () => {
    const { alice, room } = await createChatGroup(server);
    const sent = [];
    for (const body of ['plan A', 'plan B', 'plan C']) {
      sent.push(await alice.sendMessage(room.id, body));
      server.clock.advanceMinutes(1);
    }
    expect(await searchBodies(alice, 'plan', { from: sent[1].createdAt, to: sent[1].createdAt })).toEqual([
      'plan B',
    ]);
  });

  test('a snippet shows a mention as a name', async () => {
    const { alice, bob, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, `${createMentionToken(bob.id)} **review** this`);
    expect((await searchWorkspace(alice, 'review')).messages[0].snippet.text).toBe('@Bob Tanaka review this');
  });
});

describe('members and departments', () => {
  test.each([
    ['ㅂㅅㅇ', '박서연'],
    ['서연', '박서연'],
    ['do quang', 'Đỗ Minh Quang'],
  ])('%s finds the member %s', async (query, name) => {
    const admin = await createAdmin(server);
    await inviteMember(admin, name);
    expect((await searchWorkspace(admin, query)).members).toMatchObject([{ name }]);
  });

  test('a cancelled invite disappears at once', async () => {
    const admin = await createAdmin(server);
    const { id } = await inviteMember(admin, 'Zora');
    await searchWorkspace(admin, 'zora');
    await deactivateMember(admin, id);
    expect((await searchWorkspace(admin, 'zora')).members).toEqual([]);
  });

  test.each(['dieu phoi', 'ĐIỀU'])('%s finds the department Điều phối', async (query) => {
    const admin = await createAdmin(server);
    await admin.callEndpoint(departmentEndpoints.createDepartment, { body: { name: 'Điều phối' } });
    expect((await searchWorkspace(admin, query)).departments).toMatchObject([{ name: 'Điều phối' }]);
  });
});

describe('files', () => {
  test('a shared file is found by name, with its message as the source', async () => {
    const { alice, bob, room } = await createChatGroup(server);
    const name = '3분기 báo cáo (1).xlsx';
    const message = await alice.sendMessage(room.id, '', { fileId: (await uploadFile(alice, { name })).id });
    const expectedSource = { type: 'message', id: message.id, roomId: room.id };
    expect((await searchWorkspace(bob, '분기 bao')).files).toMatchObject([{ name, source: expectedSource }]);
  });

  test.each([
    ['terms.pdf', createPdf('Warranty lasts two years')],
    ['terms.DOCX', createDocx('Warranty lasts two years')],
    ['terms.txt', '\uFEFFWarranty lasts two years'],
  ])('%s is found by its text', async (name, content) => {
    const admin = await createAdmin(server);
    await uploadFile(admin, { name, content });
    await expect
      .poll(async () => (await searchWorkspace(admin, 'warranty')).files, { interval: 200 })
      .toMatchObject([{ name, snippet: { text: 'Warranty lasts two years' } }]);
  });

  test('a PDF with a predefined CJK character map yields its text', async () => {
    expect(await extractText('pdf', Buffer.from(createJapanesePdf('会議室の予約')))).toBe('会議室の予約');
  });

  test.each(['pdf', 'docx'])('a corrupt %s file yields no text', async (format) => {
    expect(await extractText(format, Buffer.from('corrupt'))).toBeNull();
  });
});

describe('posts', () => {
  test('query words may be far apart in a post', async () => {
    const admin = await createAdmin(server);
    const { id } = await createPost(admin, { body: `Parking ${'filler. '.repeat(1000)} bicycles` });
    expect((await searchWorkspace(admin, 'parking bicycles')).posts).toMatchObject([{ id }]);
  });

  test('an edit removes the old text at once', async () => {
    const admin = await createAdmin(server);
    const { id, title } = await createPost(admin, { body: 'draft' });
    await admin.callEndpoint(postEndpoints.editPost, { params: { id }, body: { title, body: 'final' } });
    expect((await searchWorkspace(admin, 'draft')).posts).toEqual([]);
  });
});
