import type { CDPSession } from '@playwright/test';
import { addMember } from '../../support/accounts';
import { type ChatMember, createChatGroup } from '../../support/chat';
import { expect, test } from '../support';
import { getComposer } from './room-page';

async function listBodies(member: ChatMember, roomId: string) {
  return (await member.listMessages(roomId)).map(({ body }) => body);
}

function setComposition(session: CDPSession, text: string) {
  return session.send('Input.imeSetComposition', {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
}

/** The events of an Enter that an input method handles by committing `text`. */
async function commitWithEnter(session: CDPSession, text: string) {
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text });
}

test('Enter sends exactly the finished text', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  const page = await openPage(alice, `/chats/${room.id}`);
  const session = await page.context().newCDPSession(page);
  await expect(getComposer(page)).toBeFocused();

  await test.step('Shift+Enter breaks the line', async () => {
    for (const key of ['a', 'Shift+Enter', 'b', 'Enter']) await page.keyboard.press(key);
    await expect(getComposer(page)).toHaveValue('');
  });
  await test.step('the Enter that confirms a Japanese conversion sends nothing', async () => {
    await setComposition(session, 'しりょう');
    await setComposition(session, '資料');
    await commitWithEnter(session, '資料');
    await expect(getComposer(page)).toHaveValue('資料');
    await page.keyboard.press('Enter');
    await expect(getComposer(page)).toHaveValue('');
  });
  await test.step('a Korean input method commits the syllable and passes Enter on', async () => {
    await page.keyboard.insertText('알겠습니');
    await setComposition(session, '다');
    await commitWithEnter(session, '다');
    await page.keyboard.press('Enter');
    await expect(getComposer(page)).toHaveValue('');
  });

  await expect.poll(() => listBodies(alice, room.id)).toEqual(['a\nb', '資料', '알겠습니다']);
});

test('a draft keeps the picked namesake across a reload', async ({ server, openPage }) => {
  const { alice } = await createChatGroup(server);
  const [namesake, target] = await Promise.all([addMember(alice, '시험계정'), addMember(alice, '시험계정')]);
  const room = await alice.createRoom('group', [namesake, target]);
  const page = await openPage(alice, `/chats/${room.id}`);

  await getComposer(page).fill('@시험');
  await page.getByRole('menuitem', { name: target.member.email }).click();
  await page.keyboard.insertText('님');
  await page.reload();
  await expect(getComposer(page)).toHaveValue('@시험계정 님');
  await page.keyboard.press('Enter');

  await expect.poll(() => listBodies(alice, room.id)).toEqual([`<@${target.id}> 님`]);
});

test('a message is sent without crypto.randomUUID, as over plain HTTP', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  const page = await openPage(alice, `/chats/${room.id}`);
  await page.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));
  await page.reload();

  await getComposer(page).fill('hello');
  await page.keyboard.press('Enter');

  await expect.poll(() => listBodies(alice, room.id)).toEqual(['hello']);
});

test('a picked emoji is inserted at the caret, and Enter then sends', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  const page = await openPage(alice, `/chats/${room.id}`);
  await getComposer(page).pressSequentially('Lunch?');
  await page.keyboard.press('ArrowLeft');

  await page.getByRole('button', { name: 'Emoticons' }).click();
  await page.getByRole('radio', { name: 'Emoji' }).click();
  await page.keyboard.type('sushi');
  await page.getByRole('button', { name: 'sushi' }).waitFor();
  await page.keyboard.press('Enter');
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.press('Enter');

  await expect.poll(() => listBodies(alice, room.id)).toEqual(['Lunch🍣?']);
});

test('a Korean interface ignores a key pressed outside any field', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  const page = await openPage(alice, `/chats/${room.id}`, { language: 'ko' });
  const composer = getComposer(page, '메시지');
  await expect(composer).toBeFocused();
  await composer.blur();

  await page.keyboard.press('g');

  await expect(composer).toHaveValue('');
});
