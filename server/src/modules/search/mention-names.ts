import { keyBy } from 'es-toolkit';
import { EVERYONE, formatMentions, listMentionTargets } from '@/contract/mentions';
import { matchIds } from '../../db/arrays';
import type { Database } from '../../db/database';
import { members } from '../members/members.tables';

export function listMentionedIds(body: string): string[] {
  return listMentionTargets(body).filter((target) => target !== EVERYONE);
}

/** Adds each `body` with current names for its mention tokens. A member of another workspace has no name. */
export async function addNamedBodies<Item extends { workspaceId: string; body: string }>(
  db: Database,
  items: Item[],
): Promise<(Item & { namedBody: string })[]> {
  const memberIds = items.flatMap(({ body }) => listMentionedIds(body));
  const rows =
    memberIds.length === 0
      ? []
      : await db
          .select({ id: members.id, workspaceId: members.workspaceId, name: members.name })
          .from(members)
          .where(matchIds(members.id, memberIds));
  const memberById = keyBy(rows, ({ id }) => id);

  function getName(target: string, workspaceId: string): string {
    if (target === EVERYONE) return EVERYONE;
    const member = memberById[target];
    return member?.workspaceId === workspaceId ? member.name : '';
  }

  return items.map((item) => ({
    ...item,
    namedBody: formatMentions(item.body, (target) => getName(target, item.workspaceId)),
  }));
}
