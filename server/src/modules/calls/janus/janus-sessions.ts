import { randomUUID } from 'node:crypto';
import { difference } from 'es-toolkit';
import Janode from 'janode';
import type { VideoRoomHandle } from 'janode/plugins/videoroom';
import { definePerServer, type ServerContext } from '../../../context';
import { matchIds } from '../../../db/arrays';
import { createNotFoundError } from '../../../errors/api-error';
import type { OwnParticipant } from '../call-access';
import { updateParticipant } from '../call-rules';
import { changeCall } from '../call-transaction';
import { callParticipants } from '../calls.tables';
import { connectJanus, type JanusClient } from './janus-client';
import { ensureJanusRoom } from './janus-rooms';
import { JanusSubscriber } from './janus-subscriber';

type JanusSession = { client: JanusClient; publisher: VideoRoomHandle; subscriber: JanusSubscriber };

/**
 * The open Janus connections of this node, by participant id. They hold nothing that must survive:
 * a device that finds its session missing, as after moving to another node, publishes again.
 */
const getSessions = definePerServer(() => new Map<string, JanusSession>());

export function getSession(context: ServerContext, participantId: string): JanusSession {
  const session = getSessions(context).get(participantId);
  if (!session) throw createNotFoundError('Media session');
  return session;
}

async function closeSession(context: ServerContext, participantId: string): Promise<void> {
  const session = getSessions(context).get(participantId);
  getSessions(context).delete(participantId);
  await session?.client.close();
}

function announceFeed(context: ServerContext, participant: OwnParticipant, feedId: string): void {
  changeCall(context, participant.roomId, (call) =>
    updateParticipant(call, participant.id, { feedId }),
  ).catch((error: unknown) => context.logger.error({ err: error }, 'Janus feed announcement failed'));
}

/** Returns Janus's answer to `offerSdp`. */
export async function openSession(
  context: ServerContext,
  participant: OwnParticipant,
  offerSdp: string,
): Promise<{ sdp: string; feedId: string }> {
  const { id: participantId, callId } = participant;
  const feedId = randomUUID();
  const client = await connectJanus(context.config);
  try {
    const [publisher, subscriberHandle] = await Promise.all([client.attachHandle(), client.attachHandle()]);
    await ensureJanusRoom(context, publisher, callId);
    // Janus refuses subscriptions to a feed until its connection is up.
    publisher.once(Janode.EVENT.HANDLE_WEBRTCUP, () => announceFeed(context, participant, feedId));
    const jsep = { type: 'offer', sdp: offerSdp } as const;
    const joined = await publisher.joinConfigurePublisher({ room: callId, feed: feedId, jsep });
    const subscriber = new JanusSubscriber(subscriberHandle, callId, joined.private_id);
    void closeSession(context, participantId);
    getSessions(context).set(participantId, { client, publisher, subscriber });
    return { sdp: joined.jsep.sdp, feedId };
  } catch (error) {
    await client.close();
    throw error;
  }
}

/** Closes the sessions whose participants have left, through this node or any other. */
export async function closeOrphanedSessions(context: ServerContext): Promise<void> {
  const participantIds = [...getSessions(context).keys()];
  if (participantIds.length === 0) return;
  const rows = await context.db
    .select({ id: callParticipants.id })
    .from(callParticipants)
    .where(matchIds(callParticipants.id, participantIds));
  const currentIds = rows.map(({ id }) => id);
  await Promise.all(difference(participantIds, currentIds).map((id) => closeSession(context, id)));
}

export async function closeAllSessions(context: ServerContext): Promise<void> {
  await Promise.all([...getSessions(context).keys()].map((id) => closeSession(context, id)));
}
