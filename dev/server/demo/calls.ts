import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/src/context';
import { changeRoom } from '@/server/src/modules/rooms/room-transaction';
import { createRoom } from '@/server/src/modules/rooms/rooms.service';
import type { DemoCompany } from './company';

/** Only past calls: one in progress needs a connected device. */
export async function seedCalls(
  context: ServerContext,
  { actors: { jiwon, quang } }: DemoCompany,
): Promise<void> {
  const room = await createRoom(context, quang, {
    type: 'direct',
    isPublic: false,
    memberIds: [jiwon.memberId],
  });
  const missedCall = { callId: randomUUID(), mode: 'voice' } as const;
  const meeting = { callId: randomUUID(), mode: 'video' } as const;
  await changeRoom(context, room.id, async (writer) => {
    writer.addSystemMessage(quang.memberId, { type: 'call_started', ...missedCall });
    writer.addSystemMessage(quang.memberId, { type: 'call_missed', ...missedCall });
    writer.addSystemMessage(jiwon.memberId, { type: 'call_started', ...meeting });
    writer.addSystemMessage(jiwon.memberId, { type: 'call_ended', ...meeting, durationSeconds: 18 * 60 });
  });
}
