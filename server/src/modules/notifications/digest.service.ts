import dayjs from 'dayjs';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { chunk, groupBy, keyBy } from 'es-toolkit';
import { DIGEST_REASONS } from '@/contract/notification-rule';
import { DIGEST_DELAY_MINUTES } from '@/contract/notifications';
import type { ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { runTransaction, type Transaction } from '../../db/database';
import { defineJob, enqueueJobs } from '../../jobs/job';
import type { Mail } from '../../mail/mailer';
import { members } from '../members/members.tables';
import { createDigestMail, type DigestRecipient } from './digest.mail';
import { notificationStates } from './notifications.tables';
import { matchPushMembers } from './push.service';
import { IS_MEMBER_STATE, IS_OFF_HOURS, listRecipients, lockStates, selectSetting } from './recipients';
import { listUnreadGroups } from './unread-groups';

const BATCH_SIZE = 100;
const EPOCH = new Date(0).toISOString();

/** `since` is the member's `digestedUntil` from before this digest. */
type DigestJobData = { memberId: string; since: string; mail: Mail };

export const digestMailJob = defineJob<DigestJobData>({
  name: 'digest-mail',
  concurrency: 4,
  options: { retryDelay: 60, retryLimit: 60 },
});

const DIGESTED_UNTIL = sql`coalesce(${notificationStates.digestedUntil}, ${EPOCH})`;

function matchNewTarget(targetId: SQL): SQL {
  const newestOrdinal = sql`select max(ordinal) from message_targets where target_id = ${targetId}`;
  return sql`(select created_at from messages where ordinal = (${newestOrdinal})) > ${DIGESTED_UNTIL}`;
}

/** A cheap filter that excludes members without a new direct message or mention from `listUnreadGroups`. */
const MAY_HAVE_NEW_MESSAGES = sql`(
  ${matchNewTarget(sql`members.id`)} or exists (
    select from room_members join rooms on rooms.id = room_id
    where room_members.member_id = members.id and not has_left and last_seq > last_read_seq
      and (rooms.type = 'direct' and (select created_at from messages where room_id = rooms.id and seq = last_seq) > ${DIGESTED_UNTIL}
        or ${matchNewTarget(sql`rooms.id`)})
  )
)`;

/** Returns the members whom neither an open app nor push can reach. */
function listCandidates(context: ServerContext): Promise<DigestRecipient[]> {
  return context.db
    .select({ id: members.id, email: members.email, language: members.language })
    .from(members)
    .leftJoin(notificationStates, IS_MEMBER_STATE)
    .where(
      and(
        eq(members.status, 'active'),
        selectSetting('sendsDigest'),
        not(IS_OFF_HOURS),
        sql`not exists (select from online_members where online_members.member_id = members.id)`,
        not(matchPushMembers(context, DIGESTED_UNTIL)),
        MAY_HAVE_NEW_MESSAGES,
      ),
    );
}

async function advanceMarkers(tx: Transaction, memberIds: string[], instant: string): Promise<void> {
  await tx
    .update(notificationStates)
    .set({ digestedUntil: sql`greatest(${notificationStates.digestedUntil}, ${instant})` })
    .where(matchIds(notificationStates.memberId, memberIds));
}

/** The mail job and the marker commit together under the row lock, so no message is in two digests. */
async function queueDigestBatch(
  context: ServerContext,
  tx: Transaction,
  candidates: DigestRecipient[],
): Promise<void> {
  const candidateIds = candidates.map(({ id }) => id);
  const states = await lockStates(tx, candidateIds);
  const until = context.clock.now().toISOString();
  const cutoff = dayjs(until).subtract(DIGEST_DELAY_MINUTES, 'minute');
  const periods = states.map(({ memberId, digestedUntil }) => ({
    memberId,
    since: digestedUntil ?? EPOCH,
    until,
  }));
  const groups = (await listUnreadGroups(tx, periods)).filter(({ reason }) =>
    DIGEST_REASONS.includes(reason),
  );
  const groupsByMemberId = groupBy(groups, ({ memberId }) => memberId);
  const candidateById = keyBy(candidates, ({ id }) => id);

  // Once one message is old enough, the digest covers the newer ones too.
  const jobs = periods.flatMap(({ memberId, since }) => {
    const recipient = candidateById[memberId];
    const memberGroups = groupsByMemberId[memberId] ?? [];
    if (!recipient || !memberGroups.some(({ firstSentAtMs }) => firstSentAtMs <= cutoff.valueOf())) return [];
    return { memberId, since, mail: createDigestMail(context.config.PUBLIC_URL, recipient, memberGroups) };
  });
  const mailedIds = jobs.map(({ memberId }) => memberId);
  await enqueueJobs(context, tx, digestMailJob, jobs);
  await advanceMarkers(tx, candidateIds, cutoff.toISOString());
  await advanceMarkers(tx, mailedIds, until);
}

export async function queueDigests(context: ServerContext): Promise<void> {
  for (const candidates of chunk(await listCandidates(context), BATCH_SIZE)) {
    await runTransaction(context.db, (tx) => queueDigestBatch(context, tx, candidates));
  }
}

/** A retry can run after the member was deactivated or their off hours began. */
export async function sendDigestMail(
  context: ServerContext,
  { memberId, since, mail }: DigestJobData,
): Promise<void> {
  const [recipient] = await listRecipients(context.db, eq(members.id, memberId));
  if (!recipient) return;
  if (!recipient.isOffHours) return context.mailer.sendMail(mail);
  // With the marker reset, the first scan after the off hours covers the messages that are still unread.
  await context.db
    .update(notificationStates)
    .set({ digestedUntil: sql`least(${notificationStates.digestedUntil}, ${since})` })
    .where(eq(notificationStates.memberId, memberId));
}
