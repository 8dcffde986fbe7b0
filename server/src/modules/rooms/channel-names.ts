import { and, eq, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { createFieldError } from '../../errors/api-error';
import { rooms } from './rooms.tables';

type NamedRoom = Pick<typeof rooms.$inferSelect, 'id' | 'workspaceId' | 'isPublic' | 'name'>;

/** Public channels have distinct names, in any letter case. Refusing a private channel's name would reveal it. */
export async function assertChannelNameFree(
  tx: Transaction,
  { id, workspaceId, isPublic, name }: NamedRoom,
): Promise<void> {
  if (!isPublic) return;
  // A lock instead of a unique index, because stored channels may already share a name.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${workspaceId}), hashtext(lower(${name})))`);
  const namesakeCount = await tx.$count(
    rooms,
    and(
      eq(rooms.workspaceId, workspaceId),
      rooms.isPublic,
      ne(rooms.id, id),
      sql`lower(${rooms.name}) = lower(${name})`,
    ),
  );
  if (namesakeCount > 0) throw createFieldError({ name: 'name_taken' });
}
