import dayjs from 'dayjs';
import type { Message } from '@/contract/messages';
import type { OutboxEntry } from '@/services/outbox';

const MAX_GROUP_GAP_MS = 5 * 60_000;

export const UNREAD_LINE_KEY = 'unreadLine';

export type TimelineRow =
  | { type: 'day'; key: string; date: string }
  | { type: 'unreadLine'; key: string }
  | { type: 'message'; key: string; message: Message; startsGroup: boolean }
  | { type: 'entry'; key: string; entry: OutboxEntry; startsGroup: boolean };

export interface TimelineContent {
  messages: Message[];
  entries: OutboxEntry[];
  memberId: string;
  /** The message below the "New messages" line. */
  firstUnreadId?: string;
  /** Messages that keep their sender header, so that prepending a page resizes no row. */
  pageStartIds?: readonly string[];
  /** An instant on the day that needs no separator, such as that of a thread's parent. */
  startsAt?: string;
}

type GroupFields = Pick<Message, 'senderId' | 'senderLabel' | 'kind'> & { createdAtMs: number };
type RowFields = GroupFields & { key: string };

function isSameGroup(previous: GroupFields, current: GroupFields): boolean {
  return (
    previous.kind !== 'system' &&
    previous.senderId === current.senderId &&
    previous.senderLabel === current.senderLabel &&
    current.createdAtMs - previous.createdAtMs <= MAX_GROUP_GAP_MS
  );
}

/** A pending entry and its stored message share a key, so the row keeps its position and size. */
export function getRowKey({ senderId, clientId }: Pick<Message, 'senderId' | 'clientId'>): string {
  return `${senderId}:${clientId}`;
}

const rowFieldsByMessage = new WeakMap<Message, RowFields>();

/** Memoised, because each page and each new message rebuilds the rows of the whole loaded history. */
function getRowFields(message: Message): RowFields {
  const cachedFields = rowFieldsByMessage.get(message);
  if (cachedFields) return cachedFields;
  const { senderId, senderLabel, kind, createdAt } = message;
  const fields = { key: getRowKey(message), senderId, senderLabel, kind, createdAtMs: Date.parse(createdAt) };
  rowFieldsByMessage.set(message, fields);
  return fields;
}

export function buildTimelineRows({
  messages,
  entries,
  memberId,
  firstUnreadId,
  pageStartIds = [],
  startsAt,
}: TimelineContent): TimelineRow[] {
  const rows: TimelineRow[] = [];
  const pageStartIdSet = new Set(pageStartIds);
  let dayEndMs = startsAt ? dayjs(startsAt).endOf('day').valueOf() : -Infinity;
  let previous: GroupFields | null = null;

  function addDaySeparator({ createdAtMs }: GroupFields): void {
    if (createdAtMs <= dayEndMs) return;
    const date = dayjs(createdAtMs).format('YYYY-MM-DD');
    rows.push({ type: 'day', key: date, date });
    dayEndMs = dayjs(createdAtMs).endOf('day').valueOf();
    previous = null;
  }

  for (const message of messages) {
    const fields = getRowFields(message);
    addDaySeparator(fields);
    if (message.id === firstUnreadId) rows.push({ type: 'unreadLine', key: UNREAD_LINE_KEY });
    if (message.id === firstUnreadId || pageStartIdSet.has(message.id)) previous = null;
    const startsGroup = !previous || !isSameGroup(previous, fields);
    rows.push({ type: 'message', key: fields.key, message, startsGroup });
    previous = fields;
  }

  for (const entry of entries) {
    const createdAtMs = Date.parse(entry.createdAt);
    const fields = { ...entry, senderId: memberId, senderLabel: null, kind: 'text', createdAtMs } as const;
    addDaySeparator(fields);
    const startsGroup = !previous || !isSameGroup(previous, fields);
    rows.push({ type: 'entry', key: getRowKey(fields), entry, startsGroup });
    previous = fields;
  }
  return rows;
}

/** Whether two rows with the same key render the same content. */
export function areRowsEqual(first: TimelineRow, second: TimelineRow): boolean {
  if (first.type === 'message' && second.type === 'message') {
    return first.message === second.message && first.startsGroup === second.startsGroup;
  }
  if (first.type === 'entry' && second.type === 'entry') {
    return first.entry === second.entry && first.startsGroup === second.startsGroup;
  }
  return first.type === second.type && first.key === second.key;
}
