import type { Message } from '@/contract/messages';
import { matchIds } from '../../db/arrays';
import { getFirstRow, type Transaction } from '../../db/database';
import { messageColumns, messages } from './messages.tables';

/** What a batch of sends must know, read once under the room locks. */
export type SendChecks = { messageByKey: Map<string, Message>; deactivatedIds: Set<string> };

/** One index lookup per id: a join here would be planned as a table scan while the table is small. */
const READ_SEND_CHECKS = {
  name: 'read_send_checks',
  text: `
    select
      array(
        select id from unnest($1::uuid[]) as client(id)
        where (select true from messages where client_id = client.id order by room_id limit 1)
      ) as "storedClientIds",
      array(select id from members where id = any($2::uuid[]) and status = 'deactivated') as "deactivatedIds"`,
};

export function getIdempotencyKey({
  roomId,
  senderId,
  clientId,
}: Pick<Message, 'roomId' | 'senderId' | 'clientId'>): string {
  return `${roomId}:${senderId}:${clientId}`;
}

export async function readSendChecks(
  tx: Transaction,
  clientIds: string[],
  memberIds: string[],
): Promise<SendChecks> {
  const { rows } = await tx.$client.query<{ storedClientIds: string[]; deactivatedIds: string[] }>({
    ...READ_SEND_CHECKS,
    values: [clientIds, memberIds],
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
