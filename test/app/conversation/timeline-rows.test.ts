import { expect, test } from 'vitest';
import type { Message } from '@/contract/messages';
import {
  areRowsEqual,
  buildTimelineRows,
  type TimelineContent,
} from '@/features/conversation/timeline/timeline-rows';
import type { OutboxEntry } from '@/services/outbox';

/** `localTime` has no offset, so the day boundaries hold in any host time zone. */
function createMessage(id: string, localTime: string, fields: Partial<Message> = {}) {
  const createdAt = new Date(`2027-03-${localTime}`).toISOString();
  return {
    id,
    clientId: id,
    senderId: 'bob',
    senderLabel: null,
    kind: 'text',
    createdAt,
    ...fields,
  } as Message;
}

function buildRows(messages: Message[], content: Partial<TimelineContent> = {}) {
  return buildTimelineRows({ messages, entries: [], memberId: 'alice', ...content });
}

const first = createMessage('first', '08T09:00');
const second = createMessage('second', '08T09:04');

test('each local day starts with a separator', () => {
  const rows = buildRows([first, createMessage('late', '08T23:59'), createMessage('early', '09T00:00')]);

  expect(rows.map((row) => (row.type === 'day' ? row.date : row.type))).toEqual([
    '2027-03-08',
    'message',
    'message',
    '2027-03-09',
    'message',
  ]);
});

test('messages of one sender within five minutes form a group', () => {
  expect(buildRows([first, second]).at(-1)).toMatchObject({ startsGroup: false });
});

test.each([
  ['a longer pause', [first, createMessage('next', '08T09:06')]],
  ['another sender', [first, { ...second, senderId: 'carol' }]],
  ['a system message', [createMessage('joined', '08T09:00', { kind: 'system' }), second]],
])('%s ends a group', (_cause, messages) => {
  expect(buildRows(messages).at(-1)).toMatchObject({ startsGroup: true });
});

test('the unread line precedes the first unread message', () => {
  const rows = buildRows([first, second], { firstUnreadId: second.id });

  expect(rows.map((row) => row.type)).toEqual(['day', 'message', 'unreadLine', 'message']);
});

test('prepending a page leaves the former first row unchanged', () => {
  const rowBefore = buildRows([second]).at(-1)!;
  const rowAfter = buildRows([first, second], { pageStartIds: [second.id] }).at(-1)!;

  expect(areRowsEqual(rowBefore, rowAfter)).toBe(true);
});

test('a pending message keeps its key when it is stored', () => {
  const stored = createMessage('sent', '08T09:00', { senderId: 'alice' });
  const entry = { clientId: stored.clientId, createdAt: stored.createdAt } as OutboxEntry;

  expect(buildRows([], { entries: [entry] }).at(-1)!.key).toBe(buildRows([stored]).at(-1)!.key);
});
