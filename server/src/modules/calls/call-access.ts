import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';
import type { Call } from '@/contract/calls';
import type { SocketActor } from '../../context';
import { matchIds } from '../../db/arrays';
import { definePerConnection, type Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { matchMembership } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';
import { callParticipants, type CallRow, calls, type ParticipantRow } from './calls.tables';

export type StoredCall = CallRow & { participants: ParticipantRow[] };

export type OwnParticipant = ParticipantRow & Pick<CallRow, 'roomId' | 'transport'>;

/** One statement, so that each call's `rev` and participants come from the same snapshot. */
export async function listCallsInProgress(executor: Executor, condition?: SQL): Promise<StoredCall[]> {
  const rows = await executor
    .select({ call: calls, participant: callParticipants })
    .from(calls)
    .innerJoin(callParticipants, eq(callParticipants.callId, calls.id))
    .where(and(isNull(calls.endedAt), condition))
    .orderBy(callParticipants.joinedRev);
  const participantsByCallId = groupBy(
    rows.map(({ participant }) => participant),
    ({ callId }) => callId,
  );
  const callById = new Map(rows.map(({ call }) => [call.id, call]));
  return [...callById.values()].map((call) => ({
    ...call,
    participants: participantsByCallId[call.id] ?? [],
  }));
}

export async function findRoomCall(executor: Executor, roomId: string): Promise<StoredCall | undefined> {
  const [call] = await listCallsInProgress(executor, eq(calls.roomId, roomId));
  return call;
}

/** Prepared, because every connect runs it. */
const getMemberCallIdsQuery = definePerConnection((connection) =>
  connection
    .select({ id: calls.id })
    .from(calls)
    .innerJoin(roomMembers, matchMembership(sql.placeholder('memberId'), calls.roomId))
    .where(isNull(calls.endedAt))
    .prepare('list_member_call_ids'),
);

export async function listMemberCalls(executor: Executor, memberId: string): Promise<StoredCall[]> {
  const rows = await getMemberCallIdsQuery(executor.$client).execute({ memberId });
  const callIds = rows.map(({ id }) => id);
  return callIds.length === 0 ? [] : listCallsInProgress(executor, matchIds(calls.id, callIds));
}

/** Finds the participant only if the actor's session created it and the actor is still in the call's room. */
export async function findOwnParticipant(
  executor: Executor,
  actor: SocketActor,
  participantId: string,
): Promise<OwnParticipant | undefined> {
  const [participant] = await executor
    .select({ ...getTableColumns(callParticipants), roomId: calls.roomId, transport: calls.transport })
    .from(callParticipants)
    .innerJoin(calls, eq(calls.id, callParticipants.callId))
    .innerJoin(roomMembers, matchMembership(actor.memberId, calls.roomId))
    .where(and(eq(callParticipants.id, participantId), eq(callParticipants.sessionId, actor.sessionId)));
  return participant;
}

export async function getOwnParticipant(
  executor: Executor,
  actor: SocketActor,
  participantId: string,
): Promise<OwnParticipant> {
  const participant = await findOwnParticipant(executor, actor, participantId);
  if (!participant) throw createNotFoundError('Participant');
  return participant;
}

export function serializeCall({ attendeeIds, participants, ...call }: StoredCall): Call {
  return {
    ...call,
    participants: participants.map((participant) =>
      pick(participant, ['id', 'memberId', 'isMuted', 'isCameraOn', 'isSharingScreen', 'feedId']),
    ),
  };
}
