import { ECDH } from 'node:crypto';
import { and, eq, exists, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { groupBy, Semaphore, uniq } from 'es-toolkit';
import { generateRequestDetails } from 'web-push';
import { RING_TIMEOUT_MS } from '@/contract/calls';
import type { PushPayload, WebPushSubscription } from '@/contract/notifications';
import { definePerServer, type ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { type Database, runTransaction } from '../../db/database';
import { createFieldError } from '../../errors/api-error';
import { sendOutboundRequest } from '../../outbound/outbound-request';
import { getSocketRoomName } from '../../realtime/broadcast';
import { sessions } from '../auth/auth.tables';
import { members } from '../members/members.tables';
import { pushSubscriptions } from './notifications.tables';

const MAX_CONCURRENT_REQUESTS = 32;
/** Above this, pushes are dropped, so that an unreachable push service cannot exhaust the memory. */
const MAX_WAITING_REQUESTS = 20_000;
const REQUEST_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 16 * 1024;
const TTL_SECONDS = 60 * 60;
/** 401 and 403 mean that the VAPID key is refused (RFC 8292), and 404 and 410 an expired subscription. */
const DEAD_ENDPOINT_STATUSES = [401, 403, 404, 410];

type Push = { memberId: string; payload: PushPayload };
type PushTarget = WebPushSubscription & { memberId: string; sessionId: string };

const getSender = definePerServer(({ config }) => {
  const { VAPID_SUBJECT: subject, VAPID_PUBLIC_KEY: publicKey, VAPID_PRIVATE_KEY: privateKey } = config;
  return {
    vapidDetails: subject && publicKey && privateKey ? { subject, publicKey, privateKey } : undefined,
    semaphore: new Semaphore(MAX_CONCURRENT_REQUESTS),
    waitingCount: 0,
    runningBatches: new Set<Promise<void>>(),
  };
});

export function isPushEnabled(context: ServerContext): boolean {
  return getSender(context).vapidDetails !== undefined;
}

/** Sign-out and deactivation revoke the session, which ends its subscription in the same commit. */
const IS_LIVE_SESSION = and(eq(sessions.id, pushSubscriptions.sessionId), isNull(sessions.revokedAt));

/** A condition on `members`: the member has a subscription, with no failure from the instant `since` on if one is given. */
export function matchPushMembers(context: ServerContext, since?: SQL): SQL {
  if (!isPushEnabled(context)) return sql`false`;
  const { failedAt } = pushSubscriptions;
  return exists(
    context.db
      .select({ id: sessions.id })
      .from(pushSubscriptions)
      .innerJoin(sessions, IS_LIVE_SESSION)
      .where(and(eq(sessions.memberId, members.id), since && or(isNull(failedAt), lt(failedAt, since)))),
  );
}

function assertCurvePoint(publicKey: string): void {
  try {
    ECDH.convertKey(publicKey, 'prime256v1', 'base64url');
  } catch {
    throw createFieldError({ 'keys.p256dh': 'invalid' });
  }
}

/** A browser keeps its endpoint across sign-ins, so the endpoint moves to the newest session. */
export async function savePushSubscription(
  db: Database,
  sessionId: string,
  subscription: WebPushSubscription,
): Promise<void> {
  assertCurvePoint(subscription.keys.p256dh);
  await runTransaction(db, async (tx) => {
    await tx.delete(pushSubscriptions).where(eq(pushSubscriptions.endpoint, subscription.endpoint));
    await tx
      .insert(pushSubscriptions)
      .values({ sessionId, ...subscription })
      .onConflictDoUpdate({ target: pushSubscriptions.sessionId, set: subscription });
  });
}

/** Returns the subscriptions of `memberIds` whose session has no socket on any node. */
async function listClosedApps({ db, io }: ServerContext, memberIds: string[]): Promise<PushTarget[]> {
  const { sessionId, endpoint, keys } = pushSubscriptions;
  const targets = await db
    .select({ memberId: sessions.memberId, sessionId, endpoint, keys })
    .from(pushSubscriptions)
    .innerJoin(sessions, IS_LIVE_SESSION)
    .where(matchIds(sessions.memberId, memberIds));
  const getRoomName = (target: PushTarget): string => getSocketRoomName('session', target.sessionId);
  const candidates = targets.filter((target) => !io.sockets.adapter.rooms.has(getRoomName(target)));
  if (candidates.length === 0) return [];
  // If another node does not answer, a duplicate notification is better than none.
  const remoteSockets = await io
    .in(candidates.map(getRoomName))
    .fetchSockets()
    .catch(() => []);
  const openSessionIds = new Set(remoteSockets.map(({ data }) => data.actor.sessionId));
  return candidates.filter((target) => !openSessionIds.has(target.sessionId));
}

/** Encrypts `payload` for the target (RFC 8291), signs the request (RFC 8292) and posts it. */
async function postPush(context: ServerContext, target: PushTarget, payload: PushPayload): Promise<void> {
  const { headers, body } = generateRequestDetails(target, JSON.stringify(payload), {
    vapidDetails: getSender(context).vapidDetails,
    TTL: payload.notification.type === 'call' ? RING_TIMEOUT_MS / 1000 : TTL_SECONDS,
    urgency: 'high',
  });
  const { status } = await sendOutboundRequest(context, {
    url: target.endpoint,
    method: 'POST',
    headers,
    body: body ?? undefined,
    timeoutMs: REQUEST_TIMEOUT_MS,
    maxResponseBytes: MAX_RESPONSE_BYTES,
    followsRedirects: false,
  });
  if (DEAD_ENDPOINT_STATUSES.includes(status)) {
    await context.db.delete(pushSubscriptions).where(eq(pushSubscriptions.endpoint, target.endpoint));
  } else if (status >= 300) {
    throw new Error(`The push service answered with status ${status}.`);
  }
}

async function sendPush(context: ServerContext, target: PushTarget, payload: PushPayload): Promise<void> {
  const sender = getSender(context);
  if (sender.waitingCount >= MAX_WAITING_REQUESTS)
    throw new Error(`${MAX_WAITING_REQUESTS} pushes are waiting.`);
  sender.waitingCount += 1;
  await sender.semaphore.acquire();
  sender.waitingCount -= 1;
  await postPush(context, target, payload).finally(() => sender.semaphore.release());
}

/** The e-mail digest then covers the messages that these sessions missed. */
async function recordFailures({ db, clock }: ServerContext, sessionIds: string[]): Promise<void> {
  await db
    .update(pushSubscriptions)
    .set({ failedAt: clock.now().toISOString() })
    .where(matchIds(pushSubscriptions.sessionId, sessionIds));
}

async function sendBatch(context: ServerContext, pushes: Push[]): Promise<void> {
  const targets = await listClosedApps(context, uniq(pushes.map(({ memberId }) => memberId)));
  const targetsByMemberId = groupBy(targets, ({ memberId }) => memberId);
  const errorBySessionId = new Map<string, unknown>();
  await Promise.all(
    pushes.flatMap(({ memberId, payload }) =>
      (targetsByMemberId[memberId] ?? []).map((target) =>
        sendPush(context, target, payload).catch((error: unknown) =>
          errorBySessionId.set(target.sessionId, error),
        ),
      ),
    ),
  );
  if (errorBySessionId.size === 0) return;
  await recordFailures(context, [...errorBySessionId.keys()]);
  const [cause] = errorBySessionId.values();
  throw new Error(`Pushes to ${errorBySessionId.size} of ${targets.length} endpoints failed.`, { cause });
}

/** Sends `pushes` in the background, each at most once. */
export function queuePushes(context: ServerContext, pushes: Push[]): void {
  if (pushes.length === 0 || !isPushEnabled(context)) return;
  const { runningBatches } = getSender(context);
  const batch = sendBatch(context, pushes)
    .catch((error: unknown) => context.logger.warn({ err: error }, 'Push delivery failed'))
    .finally(() => runningBatches.delete(batch));
  runningBatches.add(batch);
}

export async function waitForPushes(context: ServerContext): Promise<void> {
  await Promise.all(getSender(context).runningBatches);
}
