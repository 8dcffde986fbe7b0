import { and, eq, ne, sql } from 'drizzle-orm';
import type { Actor, ServerContext } from '../../context';
import { runTransaction } from '../../db/database';
import { recordAuditEntry } from '../audit/audit.service';
import { lockDirectory } from '../members/directory.service';
import { departments, members } from '../members/members.tables';
import { getDepartment, loadDepartmentTree } from './department-tree.service';
import { isInDepartmentSubtree } from './oversight.service';

/** Returns how many members changed. A `null` time zone makes them follow the workspace's. */
export function setDepartmentTimeZone(
  context: ServerContext,
  actor: Actor,
  departmentId: string,
  timeZone: string | null,
): Promise<number> {
  return runTransaction(context.db, async (tx) => {
    const workspace = await lockDirectory(context, tx, actor.workspaceId);
    const { name } = getDepartment(await loadDepartmentTree(tx, workspace.id), departmentId);
    const updatedRows = await tx
      .update(members)
      .set({ timeZone, rev: workspace.directoryRev })
      .where(
        and(
          isInDepartmentSubtree(eq(departments.id, departmentId)),
          ne(members.status, 'deactivated'),
          sql`${members.timeZone} is distinct from ${timeZone}`,
        ),
      )
      .returning({ id: members.id });
    await recordAuditEntry(context, tx, actor, {
      action: 'department_time_zone_set',
      values: { name, memberCount: updatedRows.length },
      changes: [{ field: 'timeZone', from: null, to: timeZone ?? workspace.timeZone }],
    });
    return updatedRows.length;
  });
}
