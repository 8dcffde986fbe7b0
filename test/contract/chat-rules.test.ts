import emojis from 'emojibase-data/en/compact.json';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emojiSchema, normalizeEmoji } from '@/contract/emoji';
import {
  createMentionToken,
  formatMentions,
  isMemberMentioned,
  listMentionTargets,
} from '@/contract/mentions';
import { hasNewReplies, listUnreadMemberIds } from '@/contract/unread';

const COMPONENT_GROUP = 2;
const pickerEmojis = emojis
  .filter(({ group }) => group !== undefined && group !== COMPONENT_GROUP)
  .flatMap((emoji) => [emoji, ...(emoji.skins ?? [])])
  .map(({ unicode }) => unicode);

const MEMBER_ID = '11111111-1111-4111-8111-111111111111';
const NAMESAKE_ID = '22222222-2222-4222-8222-222222222222';

test('every emoji of the picker is a valid reaction', () => {
  expect(pickerEmojis.filter((emoji) => !emojiSchema.safeParse(emoji).success)).toEqual([]);
});

test('distinct emojis stay distinct when normalised', () => {
  expect(new Set(pickerEmojis.map(normalizeEmoji)).size).toBe(pickerEmojis.length);
});

test.each([
  ['\u2764', '\u2764\uFE0F'],
  ['\u2764\uFE0E', '\u2764\uFE0F'],
  ['👍\uFE0F', '👍'],
  ['1\u20E3', '1\uFE0F\u20E3'],
  ['\u270C\uFE0F🏽', '\u270C🏽'],
  ['🏳\u200D🌈', '🏳\uFE0F\u200D🌈'],
])('%s normalises to its fully qualified form', (emoji, expected) => {
  expect(emojiSchema.parse(emoji)).toBe(expected);
});

test.each(['', 'a', '1', '👍👍', '👍 ', ':+1:'])('%j is not a reaction', (text) => {
  expect(emojiSchema.safeParse(text).success).toBe(false);
});

test('a mention token is found in any surrounding text', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  const property = fc.property(textArbitrary, fc.uuid(), textArbitrary, (prefix, memberId, suffix) => {
    expect(listMentionTargets(prefix + createMentionToken(memberId) + suffix)).toEqual([memberId]);
  });
  fc.assert(property, { seed: 1 });
});

test('a mention followed by a particle addresses that member and not a namesake', () => {
  const message = { body: `${createMentionToken(MEMBER_ID)}님`, senderId: null, isForwarded: false };
  expect([MEMBER_ID, NAMESAKE_ID].map((memberId) => isMemberMentioned(message, memberId))).toEqual([
    true,
    false,
  ]);
});

test('a mention is formatted with the current name', () => {
  expect(formatMentions(`${createMentionToken(MEMBER_ID)}님`, () => '시험계정')).toBe('@시험계정님');
});

test('only active, present members other than the sender can be unread', () => {
  const roomMembers = [
    { memberId: 'sender', lastReadSeq: 0, hasLeft: false },
    { memberId: 'reader', lastReadSeq: 5, hasLeft: false },
    { memberId: 'unread', lastReadSeq: 4, hasLeft: false },
    { memberId: 'departed', lastReadSeq: 0, hasLeft: true },
    { memberId: 'deactivated', lastReadSeq: 0, hasLeft: false },
  ];
  const isMemberActive = (memberId) => memberId !== 'deactivated';
  expect(listUnreadMemberIds({ seq: 5, senderId: 'sender' }, roomMembers, isMemberActive)).toEqual([
    'unread',
  ]);
});

test.each([
  ['an unread reply', { seq: 9, senderId: 'other' }, 8, true],
  ['a read reply', { seq: 9, senderId: 'other' }, 9, false],
  ['the member’s own reply', { seq: 9, senderId: MEMBER_ID }, 0, false],
  ['a reply from before the member joined', { seq: 3, senderId: 'other' }, 0, false],
])('hasNewReplies for %s', (_description, lastReply, threadReadSeq, expected) => {
  expect(hasNewReplies({ lastReply }, { memberId: MEMBER_ID, joinedSeq: 3 }, threadReadSeq)).toBe(expected);
});
