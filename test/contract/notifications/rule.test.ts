import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import type { Message } from '@/contract/messages';
import { decideNotification, getMessageReason, type NotificationReason } from '@/contract/notification-rule';
import { NOTIFICATION_LEVELS, type Room } from '@/contract/rooms';
import { buildMessage, MY_ID } from '../../support/chat-fixtures';

const CALL = { callId: 'call', mode: 'voice' } as const;
const MENTION = createMentionToken(MY_ID);

test.each<[string, Room['type'], Partial<Message>, NotificationReason | null]>([
  ['a direct message', 'direct', {}, 'directMessage'],
  ['a reply in a direct chat', 'direct', { parentId: 'parent' }, 'directMessage'],
  ['a group message', 'group', {}, 'roomMessage'],
  ['an integration message', 'channel', { kind: 'integration', senderId: null }, 'roomMessage'],
  ['a mention', 'channel', { body: MENTION }, 'mention'],
  ['a mention of everyone', 'channel', { body: createMentionToken(EVERYONE) }, 'mention'],
  ['a mention of a namesake', 'channel', { body: createMentionToken('other-alice') }, 'roomMessage'],
  ['a forwarded mention', 'channel', { body: MENTION, isForwarded: true }, 'roomMessage'],
  ['a mention in the thread of others', 'channel', { body: MENTION, parentId: 'parent' }, 'mention'],
  ['a reply in the thread of others', 'channel', { parentId: 'parent' }, null],
  ['an own message', 'direct', { senderId: MY_ID }, null],
  ['a deleted message', 'direct', { deletedAt: '2027-03-08T00:00:00.000Z' }, null],
  [
    'a missed call',
    'direct',
    { kind: 'system', systemEvent: { type: 'call_missed', ...CALL } },
    'missedCall',
  ],
  [
    'another system event',
    'direct',
    { kind: 'system', systemEvent: { type: 'call_started', ...CALL } },
    null,
  ],
])('getMessageReason classifies %s', (_title, roomType, fields, expected) => {
  expect(getMessageReason(buildMessage(1, fields), MY_ID, { roomType, isThreadFollower: false })).toBe(
    expected,
  );
});

test('a reply notifies a follower of its thread', () => {
  const reply = buildMessage(2, { parentId: 'parent' });
  expect(getMessageReason(reply, MY_ID, { roomType: 'channel', isThreadFollower: true })).toBe('threadReply');
});

const DECISIONS_BY_LEVEL: [NotificationReason, string[]][] = [
  ['directMessage', ['notify', 'ignore', 'ignore']],
  ['roomMessage', ['notify', 'ignore', 'ignore']],
  ['mention', ['notify', 'notify', 'ignore']],
  ['threadReply', ['notify', 'notify', 'ignore']],
  ['missedCall', ['notify', 'notify', 'ignore']],
  ['groupCall', ['notify', 'notify', 'ignore']],
  ['directCall', ['notify', 'notify', 'notify']],
];

test.each(DECISIONS_BY_LEVEL)('%s at the levels all, mentions and muted gives %j', (reason, expected) => {
  expect(
    NOTIFICATION_LEVELS.map((level) => decideNotification({ reason, level, isOffHours: false })),
  ).toEqual(expected);
});

const inputArbitrary = fc.record({
  reason: fc.constantFrom<NotificationReason>(
    ...DECISIONS_BY_LEVEL.map(([reason]) => reason),
    'dueTodo',
    'pinnedPost',
    'comment',
  ),
  level: fc.constantFrom(...NOTIFICATION_LEVELS),
});

test('off hours hold exactly what would otherwise notify', () => {
  const property = fc.property(inputArbitrary, (input) => {
    const expected = decideNotification({ ...input, isOffHours: false }) === 'notify' ? 'hold' : 'ignore';
    expect(decideNotification({ ...input, isOffHours: true })).toBe(expected);
  });
  fc.assert(property, { seed: 1 });
});

test('nothing notifies for the room on screen', () => {
  const property = fc.property(inputArbitrary, fc.boolean(), fc.boolean(), (input, isOffHours, isUrgent) => {
    expect(decideNotification({ ...input, isOffHours, isUrgent, isViewingRoom: true })).toBe('ignore');
  });
  fc.assert(property, { seed: 1 });
});

test('an urgent message passes off hours, except in a muted chat', () => {
  const input = { reason: 'directMessage', isOffHours: true, isUrgent: true } as const;
  expect(NOTIFICATION_LEVELS.map((level) => decideNotification({ ...input, level }))).toEqual([
    'notify',
    'notify',
    'ignore',
  ]);
});
