import { afterEach, describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/contract/languages';
import type { Member } from '@/contract/members';
import type { Message } from '@/contract/messages';
import { type SystemEvent, systemEventSchema } from '@/contract/system-events';
import {
  countTotalUnread,
  formatMessagePreview,
  formatSystemMessage,
  getRoomTitle,
  listRoomIds,
} from '@/lib/chat';
import { applyLanguage } from '@/lib/i18n/i18n';
import { applySyncResponse } from '@/services/sync/sync-reducer';
import {
  buildMessage,
  buildMessages,
  buildResetResponse,
  MY_ID,
  PEER_ID,
  ROOM_ID,
  type RoomFixture,
} from '../../support/chat-fixtures';

const MENTIONED_ID = '00000000-0000-4000-8000-000000000003';
const NAMES = { [MY_ID]: 'Alice', [PEER_ID]: 'Bob', [MENTIONED_ID]: 'Carol', dan: 'Dan', eve: 'Eve' };
const membersById = new Map(
  Object.entries(NAMES).map(([id, name]) => [
    id,
    { name, status: id === 'eve' ? 'deactivated' : 'active' } as Member,
  ]),
);

function buildRooms(...fixtures: RoomFixture[]) {
  return applySyncResponse({}, buildResetResponse(...fixtures));
}

afterEach(() => applyLanguage('en'));

test.each<[string, Partial<Message>]>([
  ['마감(금요일)까지 run it', { body: '**마감(금요일)**까지\n`run it`' }],
  ['@Carol and @everyone', { body: `<@${MENTIONED_ID}> and <@everyone>` }],
  ['Emoticon', { kind: 'emoticon', body: '' }],
  ['plan.pdf', { kind: 'file', body: '', file: { name: 'plan.pdf' } as Message['file'] }],
  ['File', { kind: 'file', body: '' }],
  ['Message deleted', { kind: 'file', body: '', deletedAt: '2027-03-08T00:00:00Z' }],
  [
    'Bob added Dan and 11 others',
    { kind: 'system', systemEvent: { type: 'members_added', memberIds: ['dan'], memberCount: 12 } },
  ],
])('a message is previewed as "%s"', (expected, fields) => {
  expect(formatMessagePreview(buildMessage(1, fields), membersById)).toBe(expected);
});

test.each(LANGUAGES)('every system event has its own complete sentence in %s', async (language) => {
  await applyLanguage(language);
  const fields = {
    memberId: 'dan',
    memberIds: ['dan'],
    memberCount: 1,
    name: 'N',
    topic: 'T',
    mode: 'voice',
    durationSeconds: 90,
  };
  const sentences = systemEventSchema.options.map(({ shape }) => {
    const systemEvent = { ...fields, type: shape.type.value } as SystemEvent;
    return formatSystemMessage(buildMessage(1, { kind: 'system', systemEvent }), membersById);
  });
  expect(new Set(sentences).size).toBe(sentences.length);
  expect(sentences.join()).not.toMatch(/rooms\.|\{\{|undefined/);
});

test.each<[string, RoomFixture]>([
  ['Bob', { room: { type: 'direct', name: null } }],
  ['Eve (left)', { room: { type: 'direct', name: null }, memberIds: [MY_ID, 'eve'] }],
  ['Notes to self', { room: { type: 'direct', name: null }, memberIds: [MY_ID] }],
  ['Bob, Carol, Dan and 1 other', { room: { name: null }, memberIds: Object.keys(NAMES) }],
])('a room without a name is titled "%s"', (expected, fixture) => {
  expect(getRoomTitle(buildRooms(fixture)[ROOM_ID]!, membersById)).toBe(expected);
});

describe('the room list', () => {
  const rooms = buildRooms(
    { room: { id: 'favorite', type: 'direct' }, membership: { isFavorite: true } },
    { room: { id: 'group' }, messages: buildMessages(1, 2) },
    {
      room: { id: 'muted', type: 'channel' },
      membership: { muted: true },
      messages: [...buildMessages(1, 4), buildMessage(5, { body: '<@everyone>' })],
    },
    { room: { id: 'archived', archived: true }, messages: buildMessages(1, 9) },
  );

  test('puts favourites first and the others by their newest message', () => {
    expect(listRoomIds(rooms, 'all')).toEqual(['favorite', 'muted', 'group']);
  });

  test.each([
    ['unread', ['muted', 'group']],
    ['channels', ['muted']],
    ['direct', ['favorite', 'group']],
    ['archived', ['archived']],
  ] as const)('filters by %s', (filter, expectedIds) => {
    expect(listRoomIds(rooms, filter)).toEqual(expectedIds);
  });

  test('totals unread messages, counting only the mentions of a muted room', () => {
    expect(countTotalUnread(rooms)).toBe(3);
  });
});
