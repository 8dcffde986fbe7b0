import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMentions } from '@/contract/mentions';
import {
  editDraft,
  findMentionQuery,
  insertMention,
  parseDraft,
  serializeDraft,
} from '@/features/conversation/text/mention-draft';

const MEMBER_ID = '11111111-1111-4111-8111-111111111111';
const NAMESAKE_ID = '22222222-2222-4222-8222-222222222222';
const NAME = '시험계정';

function createDraft(body: string) {
  return parseDraft(body, (token) => formatMentions(token, () => NAME));
}

test('a picked mention followed by 님 keeps the id of the picked member', () => {
  const typed = createDraft('@시');
  const picked = insertMention(typed, findMentionQuery(typed)!, { target: MEMBER_ID, name: NAME });
  const withoutSpace = editDraft(picked, '@시험계정');

  expect(serializeDraft(editDraft(withoutSpace, '@시험계정님'))).toBe(`<@${MEMBER_ID}>님`);
});

test('a name that was typed but not picked mentions nobody', () => {
  expect(serializeDraft(editDraft(createDraft(''), '@시험계정'))).toBe('@시험계정');
});

test('editing inside a mention turns it into text', () => {
  expect(serializeDraft(editDraft(createDraft(`<@${MEMBER_ID}> hi`), '@시험정 hi'))).toBe('@시험정 hi');
});

test('typing @ directly before a mention keeps the mention', () => {
  expect(serializeDraft(editDraft(createDraft(`<@${MEMBER_ID}>`), '@@시험계정'))).toBe(`@<@${MEMBER_ID}>`);
});

test('deleting the selected first of two namesakes keeps the second', () => {
  const draft = createDraft(`<@${MEMBER_ID}> <@${NAMESAKE_ID}> `);

  expect(serializeDraft(editDraft(draft, '@시험계정 ', 0))).toBe(`<@${NAMESAKE_ID}> `);
});

test('a mention can be picked in the middle of the text', () => {
  const draft = editDraft(createDraft(`Hi and <@${NAMESAKE_ID}>`), 'Hi @and @시험계정');
  const picked = insertMention(draft, findMentionQuery(draft)!, { target: MEMBER_ID, name: NAME });

  expect(serializeDraft(picked)).toBe(`Hi <@${MEMBER_ID}> and <@${NAMESAKE_ID}>`);
});

test.each([
  ['@', ''],
  ['ask @Minji K', 'Minji K'],
  ['確認を＠佐藤', '佐藤'],
  ['ops@example', undefined],
  ['meet @ noon', undefined],
  [`<@${MEMBER_ID}> `, undefined],
])('the mention query of %j is %j', (body, expectedQuery) => {
  expect(findMentionQuery(createDraft(body))?.text).toBe(expectedQuery);
});

test('after any edit, the body displays as exactly the typed text', () => {
  const body = fc.string({ unit: fc.constantFrom(' ', '@', NAME, `<@${MEMBER_ID}>`, `<@${NAMESAKE_ID}>`) });
  const insertion = fc.string({ unit: fc.constantFrom(' ', '@', '정', NAME), maxLength: 3 });
  fc.assert(
    fc.property(body, fc.nat(40), fc.nat(8), insertion, (initialBody, start, deletedLength, insertedText) => {
      const draft = createDraft(initialBody);
      const text = draft.text.slice(0, start) + insertedText + draft.text.slice(start + deletedLength);

      expect(createDraft(serializeDraft(editDraft(draft, text))).text).toBe(text);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
