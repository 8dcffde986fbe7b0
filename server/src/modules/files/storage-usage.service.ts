import { eq, sql } from 'drizzle-orm';
import { type Executor, getFirstRow, type Transaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { workspaces } from '../workspaces/workspaces.tables';
import { storageUsage } from './files.tables';

export type StorageUsage = { usedBytes: number; limitBytes: number };

export async function getStorageUsage(executor: Executor, workspaceId: string): Promise<StorageUsage> {
  const { usedBytes, limitBytes } = await executor
    .select({ usedBytes: storageUsage.usedBytes, limitBytes: workspaces.storageLimitBytes })
    .from(workspaces)
    .leftJoin(storageUsage, eq(storageUsage.workspaceId, workspaces.id))
    .where(eq(workspaces.id, workspaceId))
    .then(getFirstRow);
  return { usedBytes: usedBytes ?? 0, limitBytes };
}

export function assertStorageAvailable({ usedBytes, limitBytes }: StorageUsage, addedBytes = 0): void {
  if (usedBytes + addedBytes > limitBytes) {
    throw new ApiError(
      'storage_limit_reached',
      `The file exceeds the workspace's storageLimitBytes (${limitBytes}).`,
    );
  }
}

/** Throws `storage_limit_reached`, and so rolls `tx` back, if the new total exceeds the limit. */
export async function addUsedBytes(tx: Transaction, workspaceId: string, sizeBytes: number): Promise<void> {
  await tx
    .insert(storageUsage)
    .values({ workspaceId, usedBytes: sizeBytes })
    .onConflictDoUpdate({
      target: storageUsage.workspaceId,
      set: { usedBytes: sql`${storageUsage.usedBytes} + ${sizeBytes}` },
    });
  assertStorageAvailable(await getStorageUsage(tx, workspaceId));
}

export async function subtractUsedBytes(
  tx: Transaction,
  workspaceId: string,
  sizeBytes: number,
): Promise<void> {
  await tx
    .update(storageUsage)
    .set({ usedBytes: sql`${storageUsage.usedBytes} - ${sizeBytes}` })
    .where(eq(storageUsage.workspaceId, workspaceId));
}
