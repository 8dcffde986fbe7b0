import { type SQL, sql } from 'drizzle-orm';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import {
  classifyMessage,
  decideNotification,
  type MessageAttributes,
  type NotificationReason,
} from '@/contract/notification-rule';
import type { NotificationLevel } from '@/contract/rooms';
import { MAX_BADGE_COUNT } from '@/contract/unread';
import type { Executor } from '../../db/database';
import { IS_UNREAD_MESSAGE } from '../rooms/memberships.service';

/** The time after `since`, up to and including `until`. */
export type MemberPeriod = { memberId: string; since: string; until: string };

/** One sender's unread messages in one room that notify a member for the same reason. */
export type UnreadGroup = {
  memberId: string;
  roomId: string;
  roomName: string | null;
  senderName: string;
  reason: NotificationReason;
  messageCount: number;
  firstMessageId: string;
  firstSentAtMs: number;
};

type GroupRow = Omit<UnreadGroup, 'reason'> &
  Omit<MessageAttributes, 'isThreadFollower'> & { level: NotificationLevel };

/** A table named `period`, with the columns `member_id`, `since` and `until`. */
export function bindPeriods(periods: MemberPeriod[]): SQL {
  const rows = periods.map(({ memberId, since, until }) => ({ member_id: memberId, since, until }));
  // `limit` gives the planner the row count, which it otherwise assumes to be 100.
  return sql`(
    select * from json_to_recordset(${JSON.stringify(rows)}) as row(member_id uuid, since timestamptz, until timestamptz)
    limit ${rows.length}
  ) as period`;
}

const NEWEST_FIRST = sql`order by seq desc limit ${MAX_BADGE_COUNT}`;

/** For one `room_members` row. Each branch reads a bounded index range, so the cost is the same for any backlog. */
const CANDIDATE_ORDINALS = sql`
  (select ordinal from messages where ${IS_UNREAD_MESSAGE} ${NEWEST_FIRST})
  union (select ordinal from message_targets where target_id = period.member_id and room_id = rooms.id ${NEWEST_FIRST})
  union (select ordinal from message_targets where target_id = rooms.id and room_id = rooms.id ${NEWEST_FIRST})
  union (
    select ordinal from messages
    where rooms.type = 'direct' and room_id = rooms.id and seq > room_members.last_read_seq and parent_id is not null
    ${NEWEST_FIRST}
  )`;

/** `limit` forces one index lookup per candidate. With a plain join, the planner may scan every message. */
const CANDIDATE_MESSAGE = sql`select * from messages where ordinal = candidate.ordinal limit 1`;

const READ_SEQ = sql`case
  when messages.parent_id is null then room_members.last_read_seq
  else greatest(room_members.joined_seq, (
    select last_read_seq from thread_reads where parent_id = messages.parent_id and member_id = period.member_id
  ))
end`;

/** `isMemberMentioned` of the contract. */
const IS_MENTIONED = sql`not messages.is_forwarded and (
  strpos(messages.body, format(${createMentionToken('%s')}, period.member_id)) > 0
  or strpos(messages.body, ${createMentionToken(EVERYONE)}) > 0
)`;

/** Derives from the read markers which messages of `periods` are unread and pass the notification rule. */
export async function listUnreadGroups(executor: Executor, periods: MemberPeriod[]): Promise<UnreadGroup[]> {
  const { rows } = await executor.execute<GroupRow>(sql`
    select
      period.member_id as "memberId",
      rooms.id as "roomId",
      rooms.name as "roomName",
      rooms.type as "roomType",
      room_members.notification_level as level,
      coalesce(messages.sender_label, (select name from members where id = messages.sender_id), '') as "senderName",
      messages.kind = 'system' as "isMissedCall",
      messages.parent_id is not null as "isReply",
      ${IS_MENTIONED} as "isMentioned",
      count(*)::int as "messageCount",
      (array_agg(messages.id order by messages.seq))[1] as "firstMessageId",
      (extract(epoch from min(messages.created_at)) * 1000)::float8 as "firstSentAtMs"
    from ${bindPeriods(periods)}
    join room_members on room_members.member_id = period.member_id and not room_members.has_left
    join rooms on rooms.id = room_members.room_id
    cross join lateral (${CANDIDATE_ORDINALS}) as candidate
    cross join lateral (${CANDIDATE_MESSAGE}) as messages
    where messages.created_at > period.since and messages.created_at <= period.until
      and messages.deleted_at is null
      and messages.sender_id is distinct from period.member_id
      and messages.seq > ${READ_SEQ}
    group by period.member_id, rooms.id, level, messages.sender_id, messages.sender_label, "isMissedCall", "isReply", "isMentioned"
    order by min(messages.ordinal)`);

  return rows.flatMap((row) => {
    // Outside a direct chat, a candidate reply that does not mention the member is in a thread that they follow.
    const reason = classifyMessage({ ...row, isThreadFollower: true });
    const decision = decideNotification({ reason, level: row.level, isOffHours: false });
    return reason && decision === 'notify' ? { ...row, reason } : [];
  });
}
