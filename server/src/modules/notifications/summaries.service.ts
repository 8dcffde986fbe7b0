import { sql } from 'drizzle-orm';
import { groupBy, partition, sumBy } from 'es-toolkit';
import type { MissedRoom, OffHoursSummary, SummaryCounts } from '@/contract/notifications';
import type { ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { getFirstRow, type Transaction } from '../../db/database';
import { members } from '../members/members.tables';
import { deliverNotifications, type Delivery } from './delivery';
import { notificationStates } from './notifications.tables';
import { listRecipients } from './recipients';
import { bindPeriods, listUnreadGroups, type MemberPeriod, type UnreadGroup } from './unread-groups';

const MAX_SUMMARY_ROOM_COUNT = 30;

type MessageCounts = Pick<SummaryCounts, 'messageCount' | 'mentionCount' | 'missedCallCount'>;
type OtherCounts = Omit<SummaryCounts, keyof MessageCounts>;

const NO_OTHER_COUNTS: OtherCounts = { todoCount: 0, pinnedPostCount: 0, commentCount: 0 };

async function getOtherCountsByMemberId(
  tx: Transaction,
  periods: MemberPeriod[],
): Promise<Map<string, OtherCounts>> {
  const { rows } = await tx.execute<OtherCounts & { id: string }>(sql`
    select
      members.id,
      (
        select count(*)::int from todos
        where member_id = members.id and status = 'open' and reminded_at >= period.since and reminded_at >= due_at
      ) as "todoCount",
      (
        select count(*)::int from post_pins join posts on posts.id = post_id
        where pinned_at > period.since and pinned and workspace_id = members.workspace_id and admin_id <> members.id
          and deleted_at is null
      ) as "pinnedPostCount",
      (
        select count(*)::int from posts join post_comments on post_id = posts.id
        where posts.author_id = members.id and post_comments.author_id <> members.id
          and post_comments.created_at > period.since
          and posts.deleted_at is null and post_comments.deleted_at is null
      ) as "commentCount"
    from ${bindPeriods(periods)} join members on members.id = period.member_id`);
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}

function countMessages(groups: UnreadGroup[]): MessageCounts {
  const [missedCalls, messages] = partition(groups, ({ reason }) => reason === 'missedCall');
  const mentions = messages.filter(({ reason }) => reason === 'mention');
  const sumCounts = (list: UnreadGroup[]): number => sumBy(list, ({ messageCount }) => messageCount);
  return {
    messageCount: sumCounts(messages),
    mentionCount: sumCounts(mentions),
    missedCallCount: sumCounts(missedCalls),
  };
}

function listMissedRooms(groups: UnreadGroup[]): MissedRoom[] {
  const [personalRooms, otherRooms] = partition(
    Object.values(groupBy(groups, ({ roomId }) => roomId)),
    (roomGroups) => roomGroups.some(({ reason }) => reason !== 'roomMessage'),
  );
  return [...personalRooms, ...otherRooms].slice(0, MAX_SUMMARY_ROOM_COUNT).map((roomGroups) => {
    const { roomId, firstMessageId } = getFirstRow(roomGroups);
    return { roomId, firstMessageId, ...countMessages(roomGroups) };
  });
}

/** A member who missed nothing has no entry. */
async function getSummaryByMemberId(
  tx: Transaction,
  periods: MemberPeriod[],
): Promise<Map<string, OffHoursSummary>> {
  const groupsByMemberId = groupBy(await listUnreadGroups(tx, periods), ({ memberId }) => memberId);
  const otherCountsByMemberId = await getOtherCountsByMemberId(tx, periods);
  const summaryByMemberId = new Map<string, OffHoursSummary>();
  for (const { memberId, since, until } of periods) {
    const groups = groupsByMemberId[memberId] ?? [];
    const counts = { ...countMessages(groups), ...(otherCountsByMemberId.get(memberId) ?? NO_OTHER_COUNTS) };
    if (Object.values(counts).every((count) => count === 0)) continue;
    summaryByMemberId.set(memberId, { since, until, counts, rooms: listMissedRooms(groups) });
  }
  return summaryByMemberId;
}

/** Stores what each member missed in off hours that just ended, and notifies them after the commit. */
export async function createSummaries(
  context: ServerContext,
  tx: Transaction,
  periods: MemberPeriod[],
): Promise<void> {
  if (periods.length === 0) return;
  const summaryByMemberId = await getSummaryByMemberId(tx, periods);
  if (summaryByMemberId.size === 0) return;
  await tx
    .insert(notificationStates)
    .values([...summaryByMemberId].map(([memberId, summary]) => ({ memberId, summary })))
    .onConflictDoUpdate({ target: notificationStates.memberId, set: { summary: sql`excluded.summary` } });

  const recipients = await listRecipients(tx, matchIds(members.id, [...summaryByMemberId.keys()]));
  const deliveries = recipients.flatMap((recipient): Delivery[] => {
    const summary = summaryByMemberId.get(recipient.memberId);
    return summary ? [{ recipient, notification: { type: 'summary', counts: summary.counts } }] : [];
  });
  tx.afterCommit(() => deliverNotifications(context, deliveries));
}
