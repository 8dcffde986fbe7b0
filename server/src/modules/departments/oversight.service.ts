import { type SQL, sql } from 'drizzle-orm';
import { departments, members } from '../members/members.tables';

/** A condition on `members`: the member is in a department that matches `rootCondition`, or in one below it. */
export function isInDepartmentSubtree(rootCondition: SQL): SQL {
  // Drizzle's builder has no recursive CTE.
  return sql`${members.departmentId} in (
    with recursive subtree as (
      select id from ${departments} where ${rootCondition}
      union
      select child.id from ${departments} child join subtree on child.parent_id = subtree.id
    )
    select id from subtree
  )`;
}

/** A condition on `members`: `headId` heads the member's department or one above it. */
export function isOverseenBy(headId: string): SQL {
  return isInDepartmentSubtree(sql`${departments.headId} = ${headId}`);
}
