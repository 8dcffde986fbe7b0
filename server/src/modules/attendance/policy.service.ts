import { eq } from 'drizzle-orm';
import { ATTENDANCE_TOPIC, type AttendancePolicy, DEFAULT_ATTENDANCE_POLICY } from '@/contract/attendance';
import type { Actor, ServerContext } from '../../context';
import { type Executor, runTransaction } from '../../db/database';
import { publishChange } from '../../realtime/change-notices';
import { type AuditedFields, listAuditChanges, recordAuditEntry } from '../audit/audit.service';
import { attendancePolicies } from './attendance.tables';

export async function getPolicy(executor: Executor, workspaceId: string): Promise<AttendancePolicy> {
  const { weeklyLimitMinutes, dailyBreakMinutes } = attendancePolicies;
  const [policy] = await executor
    .select({ weeklyLimitMinutes, dailyBreakMinutes })
    .from(attendancePolicies)
    .where(eq(attendancePolicies.workspaceId, workspaceId));
  return policy ?? DEFAULT_ATTENDANCE_POLICY;
}

function getAuditedFields(policy: AttendancePolicy): AuditedFields {
  return { weeklyLimitMinutes: policy.weeklyLimitMinutes, breakMinutes: policy.dailyBreakMinutes };
}

export async function updatePolicy(
  context: ServerContext,
  actor: Actor,
  policy: AttendancePolicy,
): Promise<void> {
  const { workspaceId } = actor;
  await runTransaction(context.db, async (tx) => {
    const changes = listAuditChanges(
      getAuditedFields(await getPolicy(tx, workspaceId)),
      getAuditedFields(policy),
    );
    if (changes.length === 0) return;
    await tx
      .insert(attendancePolicies)
      .values({ workspaceId, ...policy })
      .onConflictDoUpdate({ target: attendancePolicies.workspaceId, set: policy });
    await recordAuditEntry(context, tx, actor, { action: 'attendance_rules_updated', values: {}, changes });
    tx.afterCommit(() => publishChange(context, 'workspace', workspaceId, ATTENDANCE_TOPIC));
  });
}
