import { uniq } from 'es-toolkit';
import type { Message } from '@/contract/messages';
import { matchIds } from '../../db/arrays';
import { getFirstRow, type Transaction } from '../../db/database';
import { messageColumns, messages } from './messages.tables';

/** The data that validates a batch of sends, read once under the room locks. */
export type SendChecks = {
  messageByKey: Map<string, Message>;
  /** Among the senders and the members of direct chats. */
  deactivatedIds: Set<string>;
};

export type SendIdentity = Pick<Message, 'roomId' | 'senderId' | 'clientId'>;

/** One index lookup per id: a join here would be planned as a table scan while the table is small. */
const READ_SEND_CHECKS = {
  name: 'read_send_checks',
  text: `
    select
      array(
        select id from unnest((select $1::uuid[])) as client(id)
        where (select true from messages where client_id = client.id order by room_id limit 1)
      ) as "storedClientIds",
      array(
        select id from (
          select unnest((select $2::uuid[]))
          union all
          select unnest(array(select member_id from room_members where room_id = room.id))
          from unnest((select $3::uuid[])) as room(id)
          where (select type from rooms where id = room.id) = 'direct'
        ) as member(id)
        where (select status from members where id = member.id) = 'deactivated'
      ) as "deactivatedIds"`,
};

export function getIdempotencyKey({ roomId, senderId, clientId }: SendIdentity): string {
  return `${roomId}:${senderId}:${clientId}`;
}

export async function readSendChecks(tx: Transaction, sends: SendIdentity[]): Promise<SendChecks> {
  const clientIds = sends.map(({ clientId }) => clientId);
  const senderIds = uniq(sends.map(({ senderId }) => senderId));
  const roomIds = uniq(sends.map(({ roomId }) => roomId));
  const { rows } = await tx.$client.query<{ storedClientIds: string[]; deactivatedIds: string[] }>({
    ...READ_SEND_CHECKS,
    values: [clientIds, senderIds, roomIds],
  });
  const { storedClientIds, deactivatedIds } = getFirstRow(rows);
  const storedMessages =
    storedClientIds.length === 0
      ? []
      : await tx.select(messageColumns).from(messages).where(matchIds(messages.clientId, storedClientIds));
  return {
    messageByKey: new Map(storedMessages.map((message) => [getIdempotencyKey(message), message])),
    deactivatedIds: new Set(deactivatedIds),
  };
}
