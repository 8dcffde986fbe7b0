import { and, inArray, lte } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { decideNotification } from '@/contract/notification-rule';
import type { ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { runTransaction } from '../../db/database';
import { members } from '../members/members.tables';
import { IS_REMINDER_PENDING, todos } from '../todos/todos.tables';
import { deliverNotifications, type Delivery } from './delivery';
import { listRecipients } from './recipients';

const MAX_TODOS_PER_RUN = 2000;

/** The update claims each due to-do for one node. A held one is counted in its member's summary. */
export function notifyOfDueTodos(context: ServerContext): Promise<void> {
  const now = context.clock.now().toISOString();
  return runTransaction(context.db, async (tx) => {
    const dueIds = tx
      .select({ id: todos.id })
      .from(todos)
      .where(and(IS_REMINDER_PENDING, lte(todos.dueAt, now)))
      .limit(MAX_TODOS_PER_RUN)
      .for('update', { skipLocked: true });
    const dueTodos = await tx
      .update(todos)
      .set({ remindedAt: now })
      .where(inArray(todos.id, dueIds))
      .returning();
    if (dueTodos.length === 0) return;

    const memberIds = dueTodos.map(({ memberId }) => memberId);
    const recipients = await listRecipients(tx, matchIds(members.id, memberIds));
    const recipientById = keyBy(recipients, ({ memberId }) => memberId);
    const deliveries = dueTodos.flatMap(({ id, memberId, title }): Delivery[] => {
      const recipient = recipientById[memberId];
      if (!recipient || decideNotification({ ...recipient, reason: 'dueTodo' }) !== 'notify') return [];
      return [{ recipient, notification: { type: 'dueTodo', todoId: id, preview: title } }];
    });
    tx.afterCommit(() => deliverNotifications(context, deliveries));
  });
}
