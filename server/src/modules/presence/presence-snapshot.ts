import { and, eq, ne, sql } from 'drizzle-orm';
import type { AttendanceStatus } from '@/contract/attendance';
import type { presenceSnapshotEvent } from '@/contract/presence';
import type { EventResponse } from '@/contract/socket-event';
import { definePerServer, type ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import type { Database } from '../../db/database';
import { liveStatuses } from '../attendance/attendance.tables';
import { onlineMembers } from './presence.tables';

type PresenceRow = { memberId: string; state: AttendanceStatus | 'online' };
type SnapshotQuery = {
  execute: (values: { workspaceId: string; memberIds?: string[] }) => Promise<PresenceRow[]>;
};

/**
 * Built once, because every connect runs it. It has no name, so that PostgreSQL plans each run: a plan made
 * while nobody is online would scan all of `online_members` throughout a mass reconnect.
 */
function prepareSnapshotQuery(db: Database, hasMemberIds: boolean): SnapshotQuery {
  const [isOnline, hasStatus] = [onlineMembers, liveStatuses].map((table) =>
    and(
      eq(table.workspaceId, sql.placeholder('workspaceId')),
      matchIds(table.memberId, sql.placeholder('memberIds')).if(hasMemberIds),
    ),
  );
  const onlineRows = db
    .selectDistinct({ memberId: onlineMembers.memberId, state: sql<PresenceRow['state']>`'online'` })
    .from(onlineMembers)
    .where(isOnline);
  const statusRows = db
    .select({
      memberId: liveStatuses.memberId,
      state: sql<PresenceRow['state']>`${liveStatuses.status}::text`,
    })
    .from(liveStatuses)
    .where(and(hasStatus, ne(liveStatuses.status, 'off')));
  return onlineRows.unionAll(statusRows).prepare('');
}

const getMembersQuery = definePerServer(({ db }) => prepareSnapshotQuery(db, true));
const getWorkspaceQuery = definePerServer(({ db }) => prepareSnapshotQuery(db, false));

/** The presence of `memberIds`, or of the whole workspace. Who is online lags by one flush. */
export async function readPresenceSnapshot(
  context: ServerContext,
  workspaceId: string,
  memberIds?: string[],
): Promise<EventResponse<typeof presenceSnapshotEvent>> {
  const query = memberIds ? getMembersQuery(context) : getWorkspaceQuery(context);
  const onlineMemberIds: string[] = [];
  const attendanceStatuses: Record<string, AttendanceStatus> = {};
  for (const { memberId, state } of await query.execute({ workspaceId, memberIds })) {
    if (state === 'online') onlineMemberIds.push(memberId);
    else attendanceStatuses[memberId] = state;
  }
  return { onlineMemberIds, attendanceStatuses };
}
