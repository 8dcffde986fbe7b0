import MarkdownIt from 'markdown-it';
import { afterAll, describe, expect, test } from 'vitest';
import { assistantEndpoints } from '@/contract/assistant';
import { startModelServer } from '@/test/fakes/model-server';
import { createChatGroup } from '@/test/support/chat';
import { askQuestion, createPost } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100' });

async function listExcerpts(account, question) {
  return (await askQuestion(account, question)).citations.map(({ excerpt }) => excerpt);
}

describe('quoted answers', () => {
  test.each([
    ['When are expense reports due?', 'Expense reports are due on the fifth.'],
    ['와이파이 비밀번호가 뭐예요?', '사무실 와이파이 비밀번호는 tea2027입니다'],
    ['経費精算の締め切りはいつですか？', '経費精算の締め切りは毎月5日です。'],
    ['报销截止日期是什么时候？', '报销的截止日期是每月五号。'],
    ['Hạn nộp báo cáo là khi nào?', 'Hạn nộp báo cáo là thứ Sáu.'],
    ['Kapan batas laporan biaya?', 'Batas laporan biaya adalah tanggal lima.'],
    ['ประชุมงบประมาณเมื่อไหร่', 'ประชุมงบประมาณวันศุกร์สิบโมง'],
    ['¿Cuándo se entregan los informes?', 'El informe se entrega el viernes.'],
  ])('%s cites its answer', async (question, body) => {
    const { alice, room } = await createChatGroup(server);
    for (const text of [body, 'Lunch is here']) await alice.sendMessage(room.id, text);
    expect(await listExcerpts(alice, question)).toEqual([body]);
  });

  test.each(['What is the parking policy?', 'What is it?', '???'])('%s finds no source', async (question) => {
    const { alice, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, 'It is in the travel policy.');
    expect(await askQuestion(alice, question)).toMatchObject({ kind: 'no_source', citations: [] });
  });

  test('a matched question is followed by the next message of another member', async () => {
    const { alice, bob, room } = await createChatGroup(server);
    for (const body of ['Where is the projector?', 'I need it at two'])
      await alice.sendMessage(room.id, body);
    await bob.sendMessage(room.id, 'Third floor');
    expect(await listExcerpts(alice, 'where is the projector')).toEqual([
      'Where is the projector?',
      'Third floor',
    ]);
  });

  test('a thread reply is preferred to the next message', async () => {
    const { alice, bob, room } = await createChatGroup(server);
    const { id: parentId } = await alice.sendMessage(room.id, 'Where is the projector?');
    await bob.sendMessage(room.id, 'Lunch is here');
    await bob.sendMessage(room.id, 'Third floor', { parentId });
    expect(await listExcerpts(alice, 'projector')).toEqual(['Where is the projector?', 'Third floor']);
  });

  test('a long post is quoted from its relevant sentence', async () => {
    const { alice } = await createChatGroup(server);
    await createPost(alice, {
      body: `${'Nothing changes here. '.repeat(200)}**Bicycles** are parked in the basement.`,
    });
    expect(await listExcerpts(alice, 'Where do I park my bicycle?')).toEqual([
      'Bicycles are parked in the basement.',
    ]);
  });

  test('an answer older than the recent sample is found', async () => {
    const { alice, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, 'The warehouse alarm code is 4417.');
    await Promise.all(Array.from({ length: 2100 }, () => alice.sendMessage(room.id, 'Code review done')));
    expect(await listExcerpts(alice, 'warehouse alarm code today?')).toEqual([
      'The warehouse alarm code is 4417.',
    ]);
  });

  test('Markdown in a source stays text', async () => {
    const { alice, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, '# Invoice [pay](https://example.com) _now_');
    const { answer } = await askQuestion(alice, 'invoice');
    expect(new MarkdownIt().render(answer)).toContain(
      '<p># Invoice [pay](https://example.com) _now_ [1]</p>',
    );
  });
});

describe('history', () => {
  const listTurns = async (account) => (await account.callEndpoint(assistantEndpoints.listTurns)).turns;

  test('holds only the turns of its member, newest first', async () => {
    const { alice, bob } = await createChatGroup(server);
    await createPost(alice, { title: 'Holiday schedule' });
    const firstTurn = await askQuestion(alice, 'holiday schedule');
    await askQuestion(bob, 'salary');
    const secondTurn = await askQuestion(alice, 'parking');
    expect(await listTurns(alice)).toEqual([secondTurn, firstTurn]);
  });

  test('withdraws an answer whose source was edited', async () => {
    const { alice, room } = await createChatGroup(server);
    const { id } = await alice.sendMessage(room.id, 'The password is swordfish');
    await askQuestion(alice, 'password');
    await alice.editMessage(id, 'Ask IT');
    expect(await listTurns(alice)).toMatchObject([{ kind: 'withdrawn', answer: '', citations: [] }]);
  });

  test('can be cleared', async () => {
    const { alice } = await createChatGroup(server);
    await askQuestion(alice, 'parking');
    await alice.callEndpoint(assistantEndpoints.clearHistory);
    expect(await listTurns(alice)).toEqual([]);
  });
});

describe('with a model', async () => {
  const modelServer = await startModelServer();
  const serverWithModel = setUpTestServer({ ...modelServer.settings, ASSISTANT_TIMEOUT_SECONDS: '3' });
  afterAll(() => modelServer.close());

  async function askAboutLaunch() {
    const { alice, room } = await createChatGroup(serverWithModel);
    for (const body of ['Launch date: 18 March', 'The launch date may move'])
      await alice.sendMessage(room.id, body);
    return askQuestion(alice, 'What is the launch date?');
  }

  test('only the cited sources are returned, renumbered', async () => {
    modelServer.setCompletion('<think>Source [1] is vague.</think>On **18 March** [2].');
    expect(await askAboutLaunch()).toMatchObject({
      kind: 'generated',
      answer: 'On **18 March** [1].',
      citations: [{ excerpt: 'Launch date: 18 March' }],
    });
  });

  test('a citation of a source that was not given is dropped', async () => {
    modelServer.setCompletion('It may move [1, 7]. It is in Paris [9].');
    expect((await askAboutLaunch()).answer).toBe('It may move [1]. It is in Paris.');
  });

  test.each([
    ['an uncited answer', () => modelServer.setCompletion('In spring.')],
    ['an error status', () => modelServer.setHandler((response) => response.sendStatus(500))],
    ['a malformed response', () => modelServer.setHandler((response) => response.send('<html>'))],
    ['a timeout', () => modelServer.setHandler(() => {})],
  ])('%s gives the quoted answer', async (_description, configureModel) => {
    configureModel();
    expect(await askAboutLaunch()).toMatchObject({ kind: 'quoted', citations: [{}, {}] });
  });
});
